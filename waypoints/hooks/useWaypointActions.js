import { useNavigation } from '@react-navigation/native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { formatCount } from '../../formats/countText.js';
import { formatWaypointText } from '../../formats/waypoints/waypointText.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { openTab } from '../../ui/navigation.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { createMapFocus } from '../services/mapFocus.js';
import {
  deleteWaypoints,
  moveWaypoints,
  setGroupsHidden,
  undoDeletion,
} from '../services/waypointChanges.js';
import { useGroupPicker } from './useGroupPicker.js';

// A shorter export ends before its progress dialog could be read.
const MIN_COUNT_WITH_PROGRESS = 200;

function describeWaypoints(waypoints) {
  return waypoints.length === 1
    ? `“${waypoints[0].name}”`
    : formatCount(waypoints.length, 'waypoint');
}

function collectIds(waypoints) {
  return new Set(waypoints.map(({ id }) => id));
}

/** The actions on one or more waypoints that the list, the form and the import result share. */
export function useWaypointActions() {
  const drivers = useDrivers();
  const recordStore = useRecordStore();
  const navigation = useNavigation();
  const { runWithProgress, showToast } = useDialogs();
  const pickGroup = useGroupPicker();

  async function showOnMap(waypoints) {
    await setGroupsHidden(recordStore, new Set(waypoints.map(({ group }) => group)), false);
    openTab(navigation, 'Map', { focus: createMapFocus(waypoints) });
  }

  async function shareAsGpx(waypoints) {
    const { writeGpxFile } = await import('../services/writeGpxFile.js');
    const writeFile = (taskOptions) => writeGpxFile(drivers, waypoints, taskOptions);
    const file = await (waypoints.length < MIN_COUNT_WITH_PROGRESS
      ? writeFile()
      : runWithProgress({ title: 'Preparing GPX file' }, writeFile));
    await drivers.shareSheet.shareFile(file);
  }

  function sendAsText(waypoint) {
    const { coordinateFormat } = recordStore.getState().settings;
    return drivers.shareSheet.shareText(formatWaypointText(waypoint, coordinateFormat));
  }

  /** Asks for the group. Resolves to false when the user cancels. */
  async function moveToGroup(waypoints) {
    const group = await pickGroup({ title: 'Move to group' });
    if (group === null) return false;
    await moveWaypoints(recordStore, collectIds(waypoints), group);
    showToast({
      message: `Moved ${describeWaypoints(waypoints)} to ${group}`,
      actionLabel: 'Show',
      onAction: () => showOnMap(waypoints.map((waypoint) => ({ ...waypoint, group }))),
    });
    return true;
  }

  async function deleteWithUndo(waypoints) {
    const deletion = await deleteWaypoints(recordStore, collectIds(waypoints));
    showToast({
      message: `Deleted ${describeWaypoints(waypoints)}`,
      actionLabel: 'Undo',
      onAction: () => undoDeletion(recordStore, deletion),
    });
  }

  return { showOnMap, shareAsGpx, sendAsText, moveToGroup, deleteWithUndo };
}
