import { DEFAULT_GROUP } from '../../formats/records.js';
import { validateGroupName } from '../../formats/textValidation.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { listGroups } from '../../storage/recordQueries.js';
import { useDialogs } from '../../ui/useDialogs.js';

const NEW_GROUP = Symbol('new group');

/** `pickGroup` resolves to the name of an existing or a new group, or to null. */
export function useGroupPicker() {
  const recordStore = useRecordStore();
  const { chooseOption, promptText } = useDialogs();

  return async function pickGroup({ title, selectedGroup }) {
    const savedGroups = listGroups(recordStore.getState().waypoints);
    const groups = [...new Set([DEFAULT_GROUP, ...savedGroups, selectedGroup ?? DEFAULT_GROUP])];
    const choice = await chooseOption({
      title,
      options: [
        { value: NEW_GROUP, label: 'New group', icon: 'add' },
        ...groups.map((group) => ({
          value: group,
          label: group,
          icon: 'folder-outline',
          isSelected: group === selectedGroup,
        })),
      ],
    });
    if (choice !== NEW_GROUP) return choice;

    const name = await promptText({
      title: 'New group',
      label: 'Group name',
      confirmLabel: 'Create group',
      validate: validateGroupName,
    });
    if (name === null) return null;
    return groups.find((group) => group.toLowerCase() === name.toLowerCase()) ?? name;
  };
}
