import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWaypointPicker } from '../../location/useWaypointPicker.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { colors, mapColors, spacing } from '../../ui/theme.js';
import CopyCoordinatesButton from '../components/CopyCoordinatesButton.js';
import MapSheet from '../components/MapSheet.js';
import MeasurementReadout from '../components/MeasurementReadout.js';
import SheetDetailButton from '../components/SheetDetailButton.js';
import { useMapPosition } from '../hooks/useMapPosition.js';

// Below this width, the two labels fit on one line only without their icons.
const MIN_WIDTH_FOR_ICONS = 360;

function SpotHeader({ spot, measurement, camera }) {
  return (
    <>
      {(spot.name || !measurement) && (
        <AppText variant="section" color={mapColors.text} numberOfLines={2} style={styles.name}>
          {spot.name ?? 'Marked spot'}
        </AppText>
      )}
      {measurement ? (
        <MeasurementReadout {...measurement} camera={camera} />
      ) : (
        <AppText variant="label" color={mapColors.textMuted}>
          A distance needs your position or a waypoint.
        </AppText>
      )}
    </>
  );
}

/** The info bar of a tapped or found point. */
export default function SpotSheet({ selection, camera, ...sheetProps }) {
  const { spot, referenceWaypoint } = selection;
  const navigation = useNavigation();
  const position = useMapPosition();
  const pickWaypoint = useWaypointPicker();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const coordinate = { lat: spot.lat, lon: spot.lon };
  const measurement = position
    ? { from: position, to: spot }
    : referenceWaypoint && { from: spot, to: referenceWaypoint };

  async function handleChangeReference() {
    const waypoint = await pickWaypoint({ title: 'Measure to', origin: coordinate });
    if (waypoint) selection.chooseReference(waypoint.id);
  }

  function handleSave() {
    navigation.navigate('WaypointEdit', { coordinate, name: spot.name });
    selection.clearSelection();
  }

  return (
    <MapSheet
      label="Spot details"
      header={<SpotHeader spot={spot} measurement={measurement} camera={camera} />}
      {...sheetProps}
    >
      {referenceWaypoint && (
        <SheetDetailButton
          label="Change the waypoint to measure to"
          text={`To ${referenceWaypoint.name}`}
          icon="chevron-down"
          color={colors.primary}
          onPress={handleChangeReference}
        />
      )}
      <CopyCoordinatesButton prefix={position?.originLabel} coordinate={coordinate} />
      <View style={styles.actions}>
        <Button
          label="Save as waypoint"
          icon={hasIcons && 'bookmark-outline'}
          variant="secondary"
          onPress={handleSave}
          style={styles.action}
        />
        <Button
          label="Compass"
          icon={hasIcons && 'compass-outline'}
          onPress={() => navigation.navigate('Compass', { coordinate })}
          style={[styles.action, styles.mainAction]}
        />
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.small },
  actions: { marginTop: 4, flexDirection: 'row', gap: spacing.medium },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.small, gap: 6 },
  mainAction: { flexShrink: 0 },
});
