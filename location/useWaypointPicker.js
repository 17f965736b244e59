import { useRecordStore } from '../storage/recordHooks.js';
import { useDialogs } from '../ui/useDialogs.js';
import { useLocationService } from './locationHooks.js';
import WaypointPicker from './WaypointPicker.js';

/** `pickWaypoint` resolves to the chosen waypoint, or to null. `origin` defaults to the position. */
export function useWaypointPicker() {
  const recordStore = useRecordStore();
  const { getPosition } = useLocationService();
  const { showDialog, showMessage } = useDialogs();

  return async function pickWaypoint({ title, origin }) {
    if (recordStore.getState().waypoints.length === 0) {
      await showMessage({
        title: 'No waypoints yet',
        message: 'Save a spot on the map, or import a file on the Waypoints tab.',
      });
      return null;
    }
    const sortOrigin = origin ?? getPosition();
    return showDialog(({ close }) => (
      <WaypointPicker title={title} origin={sortOrigin} onClose={close} />
    ));
  };
}
