import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import { BASE_VIEW_OPTIONS } from '../../ui/baseViewOptions.js';
import MapButton from '../../ui/MapButton.js';
import { useDialogs } from '../../ui/useDialogs.js';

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
