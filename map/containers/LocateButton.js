import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useLocationService, useLocationStatus } from '../../location/locationHooks.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import MapButton from '../../ui/MapButton.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { useWakeLock } from '../../ui/useWakeLock.js';

const SIZE = 52;
const STATUSES_WITHOUT_ACCESS = ['undetermined', 'denied', 'serviceOff'];

const IDLE_BUTTON_PROPS = { icon: 'locate', label: 'Locate me' };
const FOLLOW_BUTTON_PROPS = {
  position: { icon: 'navigate', label: 'Turn the map with my heading' },
  heading: { icon: 'compass', label: 'Stop turning the map' },
};

/** Follows the position; a second press also turns the map, and a third puts north up again. */
export default function LocateButton({ camera }) {
  const followMode = useStore(camera, (state) => state.followMode);
  const hasAccess = !STATUSES_WITHOUT_ACCESS.includes(useLocationStatus());
  const { getPosition, headingStore } = useLocationService();
  const resolveLocationProblem = useLocationProblemResolver();
  const { showToast } = useDialogs();
  useWakeLock(followMode === 'heading');

  function followHeading() {
    camera.followHeading();
    if (headingStore.getState().headingDeg === null) {
      showToast({ message: 'No compass reading. Walk to turn the map.' });
    }
  }

  async function handlePress() {
    if (!getPosition()) {
      camera.followPosition();
      await resolveLocationProblem();
    } else if (followMode === 'heading') {
      camera.setAzimuth(0);
    } else if (followMode === 'position') {
      followHeading();
    } else {
      camera.followPosition();
    }
  }

  const buttonProps = (hasAccess && FOLLOW_BUTTON_PROPS[followMode]) || IDLE_BUTTON_PROPS;
  return (
    <MapButton
      {...buttonProps}
      size={26}
      isActive={hasAccess}
      onPress={handlePress}
      style={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  round: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
});
