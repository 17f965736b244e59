import { useNavigation } from '@react-navigation/native';

import { usePositionCapture } from '../../location/usePositionCapture.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { getActiveOverlay } from '../../storage/recordQueries.js';
import MapButton from '../../ui/MapButton.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { usePositionMarking } from '../hooks/usePositionMarking.js';

function listTools(activeOverlay) {
  return [
    {
      value: 'ruler',
      label: 'Ruler and area',
      subtitle: 'Measure a route or a field',
      icon: 'analytics-outline',
    },
    {
      value: 'project',
      label: 'Project a waypoint',
      subtitle: 'From a distance and a bearing',
      icon: 'navigate-outline',
    },
    {
      value: 'average',
      label: 'Mark an averaged position',
      subtitle: 'Stand still for a steadier fix',
      icon: 'disc-outline',
    },
    {
      value: 'correct',
      label: 'I am here',
      subtitle: activeOverlay ? `Correct ${activeOverlay.name}` : 'Needs an overlay on the map',
      icon: 'walk-outline',
      isDisabled: !activeOverlay,
    },
  ];
}

/** The one entry point of the field tools. A projection starts from the selected waypoint. */
export default function ToolsButton({ selectedWaypointId, onOpenRuler }) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const { chooseOption } = useDialogs();
  const capturePosition = usePositionCapture();
  const markAveragedPosition = usePositionMarking(() =>
    capturePosition({ title: 'Average my position' }),
  );

  async function handlePress() {
    const activeOverlay = getActiveOverlay(recordStore.getState());
    const actions = {
      ruler: onOpenRuler,
      project: () =>
        navigation.navigate('ProjectWaypoint', { originWaypointId: selectedWaypointId }),
      average: markAveragedPosition,
      correct: () => navigation.navigate('CorrectAlignment', { overlayId: activeOverlay.id }),
    };
    const tool = await chooseOption({ title: 'Tools', options: listTools(activeOverlay) });
    if (tool) await actions[tool]();
  }

  return <MapButton icon="construct-outline" label="Tools" size={22} onPress={handlePress} />;
}
