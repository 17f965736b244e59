import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { formatWaypointText } from '../../formats/waypoints/waypointText.js';
import { useSetting } from '../../storage/recordHooks.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { mapColors, spacing } from '../../ui/theme.js';
import CopyCoordinatesButton from '../components/CopyCoordinatesButton.js';
import MapSheet from '../components/MapSheet.js';
import MeasurementReadout from '../components/MeasurementReadout.js';
import WaypointHeading from '../components/WaypointHeading.js';
import { useMapPosition } from '../hooks/useMapPosition.js';

/** The info bar of a pin. The note is last, so that a small phone shows the actions unscrolled. */
export default function WaypointSheet({ waypoint, camera, ...sheetProps }) {
  const navigation = useNavigation();
  const { shareSheet } = useDrivers();
  const coordinateFormat = useSetting('coordinateFormat');
  const position = useMapPosition();

  return (
    <MapSheet
      label="Waypoint details"
      header={<WaypointHeading waypoint={waypoint} />}
      {...sheetProps}
    >
      <View style={styles.details}>
        {position && <MeasurementReadout from={position} to={waypoint} camera={camera} />}
      </View>
      <CopyCoordinatesButton prefix={position?.originLabel} coordinate={waypoint} />
      <View style={styles.actions}>
        <Button
          label="Edit"
          variant="secondary"
          onPress={() => navigation.navigate('WaypointEdit', { waypointId: waypoint.id })}
          style={styles.action}
        />
        <Button
          label="Send"
          accessibilityLabel="Send as text"
          variant="secondary"
          onPress={() => shareSheet.shareText(formatWaypointText(waypoint, coordinateFormat))}
          style={styles.action}
        />
        <Button
          label="Navigate"
          icon="compass-outline"
          onPress={() => navigation.navigate('Compass', { waypointId: waypoint.id })}
          style={styles.action}
        />
      </View>
      {waypoint.note !== '' && (
        <AppText color={mapColors.text} numberOfLines={2} style={styles.note}>
          {waypoint.note}
        </AppText>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: spacing.small, marginBottom: 4 },
  actions: { marginTop: 4, flexDirection: 'row', gap: spacing.small },
  action: { flexGrow: 1, paddingHorizontal: spacing.small },
  note: { marginTop: spacing.medium },
});
