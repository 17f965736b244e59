import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { parseCoordinates } from '../../geodesy/coordinateText.js';
import { usePositionCapture } from '../../location/usePositionCapture.js';
import { useWaypointPicker } from '../../location/useWaypointPicker.js';
import Chip from '../../ui/Chip.js';
import { spacing } from '../../ui/theme.js';
import { useDialogs } from '../../ui/useDialogs.js';

export const CHIP_ROW_HEIGHT = 56;
const MIN_WIDTH_FOR_ICONS = 360;

/** The ways to set the map side of a point without a base map. `onPick` gets the coordinate. */
export default function CoordinateSourceChips({ pointLabel, onPick }) {
  const { promptText } = useDialogs();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const capturePosition = usePositionCapture();
  const pickWaypoint = useWaypointPicker();

  async function promptCoordinates() {
    const text = await promptText({
      title: `Coordinates of point\u00a0${pointLabel}`,
      label: 'Coordinates',
      hint: 'Latitude and longitude, UTM or MGRS',
      placeholder: 'N 47° 29.700 E 10° 35.100',
      autoCapitalize: 'characters',
      autoCorrect: false,
      confirmLabel: `Set point\u00a0${pointLabel}`,
      validate: (value) => parseCoordinates(value).error ?? null,
    });
    return text === null ? null : parseCoordinates(text);
  }

  const sources = [
    {
      label: 'My position',
      icon: 'locate',
      requestCoordinate: () => capturePosition({ title: `Stand at point\u00a0${pointLabel}` }),
    },
    { label: 'Type', icon: 'keypad', requestCoordinate: promptCoordinates },
    {
      label: 'Waypoint',
      icon: 'location-outline',
      requestCoordinate: () => pickWaypoint({ title: `Waypoint at point\u00a0${pointLabel}` }),
    },
  ];

  async function handlePress(requestCoordinate) {
    const coordinate = await requestCoordinate();
    if (coordinate) await onPick(coordinate);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {sources.map(({ label, icon, requestCoordinate }) => (
        <Chip
          key={label}
          isOnMap
          label={label}
          icon={hasIcons ? icon : undefined}
          onPress={() => handlePress(requestCoordinate)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, bottom: 0, height: CHIP_ROW_HEIGHT },
  content: { paddingHorizontal: spacing.mapEdge, alignItems: 'center', gap: spacing.small },
});
