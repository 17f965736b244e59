import { useNavigation } from '@react-navigation/native';

import { usePositionCapture } from '../../location/usePositionCapture.js';
import { useDialogs } from '../../ui/useDialogs.js';

/** The ways to add a waypoint. One added while a `group` is filtered starts in that group. */
export function useAddWaypoint({ group, pickImportFile }) {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const capturePosition = usePositionCapture();

  async function markPosition() {
    const position = await capturePosition({ title: 'Mark my position' });
    if (!position) return;
    const { accuracyM, ...coordinate } = position;
    navigation.navigate('WaypointEdit', { coordinate, accuracyM, group });
  }

  async function chooseSource() {
    const addWaypoint = await chooseOption({
      title: 'Add waypoint',
      options: [
        {
          icon: 'locate-outline',
          label: 'Mark my position',
          subtitle: 'Where you stand now, averaged for accuracy',
          value: markPosition,
        },
        {
          icon: 'create-outline',
          label: 'Enter coordinates',
          subtitle: 'Type or paste them in any format',
          value: () => navigation.navigate('WaypointEdit', { group }),
        },
        {
          icon: 'navigate-outline',
          label: 'Project a waypoint',
          subtitle: 'By distance and bearing from a known spot',
          value: () => navigation.navigate('ProjectWaypoint', { group }),
        },
        {
          icon: 'download-outline',
          label: 'Import a file',
          subtitle: 'GPX, LOC or a zipped pocket query',
          value: pickImportFile,
        },
      ],
    });
    await addWaypoint?.();
  }

  return { markPosition, chooseSource };
}
