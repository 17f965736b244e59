import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useWaypointPicker } from '../../location/useWaypointPicker.js';
import AppText from '../../ui/AppText.js';
import { colors, mapColors, spacing } from '../../ui/theme.js';
import CopyCoordinatesButton from '../components/CopyCoordinatesButton.js';
import MapSheet from '../components/MapSheet.js';
import MeasurementReadout from '../components/MeasurementReadout.js';
import SheetDetailButton from '../components/SheetDetailButton.js';
import SpotActions from '../components/SpotActions.js';
import { useMapPosition } from '../hooks/useMapPosition.js';

function SpotTitle({ name = 'Selected spot', isMeasured }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="section" color={mapColors.text} numberOfLines={2}>
        {name}
      </AppText>
      {!isMeasured && (
        <AppText variant="label" color={mapColors.textMuted}>
          A distance needs your position or a waypoint.
        </AppText>
      )}
    </View>
  );
}

/** The info bar of a tapped or found point. */
export default function SpotSheet({ selection, camera, ...sheetProps }) {
  const { spot, referenceWaypoint } = selection;
  const navigation = useNavigation();
  const position = useMapPosition();
  const pickWaypoint = useWaypointPicker();
  const coordinate = { lat: spot.lat, lon: spot.lon };
  const measurement = position
    ? { from: position, to: spot }
    : referenceWaypoint && { from: spot, to: referenceWaypoint };
  const readout = measurement && <MeasurementReadout {...measurement} camera={camera} />;
  const hasTitle = Boolean(spot.name) || !readout;

  async function handleChangeReference() {
    const waypoint = await pickWaypoint({ title: 'Measure to', origin: coordinate });
    if (waypoint) selection.chooseReference(waypoint.id);
  }

  return (
    <MapSheet
      label="Spot details"
      header={hasTitle ? <SpotTitle name={spot.name} isMeasured={Boolean(readout)} /> : readout}
      {...sheetProps}
    >
      {hasTitle && readout}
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
      <SpotActions
        onSave={() => navigation.navigate('WaypointEdit', { coordinate, name: spot.name })}
        onOpenCompass={() => navigation.navigate('Compass', { coordinate })}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.small },
});
