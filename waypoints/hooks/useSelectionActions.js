import { formatCount } from '../../formats/countText.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { selectWaypoints } from '../services/waypointChanges.js';
import { useWaypointActions } from './useWaypointActions.js';

/** Returns the handlers of SelectionBar. */
export function useSelectionActions({ selectedIds, endSelection }) {
  const recordStore = useRecordStore();
  const { chooseOption, confirm } = useDialogs();
  const actions = useWaypointActions();

  const bindToSelection = (action) => async () =>
    action(await selectWaypoints(recordStore.getState().waypoints, selectedIds));

  async function shareWaypoints(waypoints) {
    if (waypoints.length > 1) return actions.shareAsGpx(waypoints);
    const shareWaypoint = await chooseOption({
      title: waypoints[0].name,
      options: [
        {
          icon: 'chatbubble-outline',
          label: 'Send as text',
          subtitle: 'For someone without the app',
          value: () => actions.sendAsText(waypoints[0]),
        },
        {
          icon: 'document-outline',
          label: 'Share as GPX',
          subtitle: 'For Groundsheet and other GPS apps',
          value: () => actions.shareAsGpx(waypoints),
        },
      ],
    });
    return shareWaypoint?.();
  }

  async function moveWaypoints(waypoints) {
    if (await actions.moveToGroup(waypoints)) endSelection();
  }

  async function deleteWaypoints(waypoints) {
    // A search or a group filter can hide part of the selection, so the count is confirmed.
    const isConfirmed =
      waypoints.length === 1 ||
      (await confirm({
        title: `Delete ${formatCount(waypoints.length, 'waypoint')}?`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await actions.deleteWithUndo(waypoints);
    endSelection();
  }

  return {
    onShowOnMap: bindToSelection(actions.showOnMap),
    onShare: bindToSelection(shareWaypoints),
    onMove: bindToSelection(moveWaypoints),
    onDelete: bindToSelection(deleteWaypoints),
  };
}
