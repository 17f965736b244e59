import { useNavigation } from '@react-navigation/native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { useDiscardGuard } from '../../ui/useDiscardGuard.js';
import { addWaypoint, editWaypoint } from '../services/waypointChanges.js';
import { pickChangedFields } from '../services/waypointForm.js';
import { useWaypointActions } from './useWaypointActions.js';

/**
 * The handlers of Waypoint Edit. Those that leave the screen save the form first, and those that
 * share send what the form shows. `openedWaypoint` is null for a new waypoint.
 */
export function useEditActions(form, openedWaypoint) {
  const navigation = useNavigation();
  const { system } = useDrivers();
  const recordStore = useRecordStore();
  const actions = useWaypointActions();
  // A marked GPS position is unsaved work before anything is typed.
  const isNewlyMarked = !openedWaypoint && form.accuracyM !== null;
  const finishWith = useDiscardGuard(form.hasChanges || isNewlyMarked);

  async function saveFields(fields) {
    if (!openedWaypoint) return addWaypoint({ recordStore, system }, fields);
    if (form.hasChanges) {
      await editWaypoint(recordStore, openedWaypoint, pickChangedFields(openedWaypoint, fields));
    }
    return { ...openedWaypoint, ...fields };
  }

  const bindToFields = (action) => async () => {
    const fields = form.submitForm();
    if (fields) await action(fields);
  };
  const saveAndLeave = (leaveScreen) =>
    bindToFields((fields) => finishWith(async () => leaveScreen(await saveFields(fields))));

  return {
    onSave: saveAndLeave(() => navigation.goBack()),
    onNavigate: saveAndLeave(({ id }) => navigation.popTo('Compass', { waypointId: id })),
    onShowOnMap: saveAndLeave((waypoint) => actions.showOnMap([waypoint])),
    onProject: saveAndLeave(({ id }) =>
      navigation.replace('ProjectWaypoint', { originWaypointId: id }),
    ),
    onSendAsText: bindToFields((fields) => actions.sendAsText({ ...openedWaypoint, ...fields })),
    onShareAsGpx: bindToFields((fields) => actions.shareAsGpx([{ ...openedWaypoint, ...fields }])),
    onDelete: () =>
      finishWith(async () => {
        await actions.deleteWithUndo([openedWaypoint]);
        navigation.goBack();
      }),
    closeUnsaved: () => finishWith(() => navigation.goBack()),
  };
}
