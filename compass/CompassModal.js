import { StyleSheet } from 'react-native';
import { useLocationService, useLocationTracking } from '../location/locationHooks.js';
import Button from '../ui/Button.js';
import HelpButton from '../ui/HelpButton.js';
import IconButton from '../ui/IconButton.js';
import ModalScreen from '../ui/ModalScreen.js';
import { openTab } from '../ui/navigation.js';
import { spacing } from '../ui/theme.js';
import { useWakeLock } from '../ui/useWakeLock.js';
import CompassGuide from './components/CompassGuide.js';
import { useCompassTarget } from './hooks/useCompassTarget.js';

/** Route parameters: `{ waypointId }`, or `{ coordinate }` for an unsaved point. */
export default function CompassModal({ navigation, route }) {
  const { getPosition } = useLocationService();
  const { target, stopNavigating } = useCompassTarget(route.params);
  useLocationTracking({ hasHeading: true });
  useWakeLock(true);

  function handleShowOnMap() {
    const points = [target, getPosition()].filter(Boolean).map(({ lat, lon }) => ({ lat, lon }));
    openTab(navigation, 'Map', { focus: { points } });
  }

  return (
    <ModalScreen
      title="Compass"
      actions={
        <>
          <HelpButton page="compass" />
          <IconButton icon="map-outline" label="Show on map" onPress={handleShowOnMap} />
        </>
      }
    >
      {target && (
        <>
          <CompassGuide key={target.id} target={target} />
          <Button
            label="Stop navigating"
            variant="outline"
            onPress={stopNavigating}
            style={styles.stopButton}
          />
        </>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  stopButton: { marginHorizontal: spacing.page, marginVertical: spacing.small },
});
