import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import MapButton from '../../ui/MapButton.js';
import { useDialogs } from '../../ui/useDialogs.js';

const BASE_VIEW_OPTIONS = [
  { value: 'road', label: 'Road', subtitle: 'Streets, paths and names', icon: 'map-outline' },
  { value: 'satellite', label: 'Satellite', subtitle: 'Seen from above', icon: 'earth-outline' },
  { value: 'terrain', label: 'Terrain', subtitle: 'Contours and hills', icon: 'triangle-outline' },
  { value: 'hybrid', label: 'Hybrid', subtitle: 'Satellite with roads', icon: 'layers-outline' },
];

export default function BaseViewButton({ style }) {
  const recordStore = useRecordStore();
  const baseView = useSetting('baseView');
  const { chooseOption } = useDialogs();

  async function handlePress() {
    const chosenView = await chooseOption({
      title: 'Base map',
      options: BASE_VIEW_OPTIONS.map((option) => ({
        ...option,
        isSelected: option.value === baseView,
      })),
    });
    if (chosenView) await recordStore.updateSettings({ baseView: chosenView });
  }

  return <MapButton icon="earth" label="Base map" onPress={handlePress} style={style} />;
}
