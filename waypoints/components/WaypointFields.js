import { useDrivers } from '../../drivers/DriversContext.js';
import { parseCoordinates } from '../../geodesy/coordinateText.js';
import { usePositionCapture } from '../../location/usePositionCapture.js';
import TextField from '../../ui/TextField.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { useGroupPicker } from '../hooks/useGroupPicker.js';
import ChoiceField from './ChoiceField.js';
import PositionFields from './PositionFields.js';
import SymbolPicker from './SymbolPicker.js';

/** The fields of Waypoint Edit. `form` is the result of `useWaypointForm`. */
export default function WaypointFields({ form, isNew }) {
  const { clipboard } = useDrivers();
  const { showMessage } = useDialogs();
  const capturePosition = usePositionCapture();
  const pickGroup = useGroupPicker();
  const { values, errors } = form;

  async function handleUsePosition() {
    const position = await capturePosition({ title: 'My position' });
    if (position) form.setPosition(position);
  }

  async function handlePaste() {
    const text = await clipboard.getText();
    const result = text.trim()
      ? parseCoordinates(text)
      : { error: 'Copy the coordinates first, then paste them here.' };
    if (result.error) {
      await showMessage({ title: 'No coordinates to paste', message: result.error });
    } else {
      form.setPosition(result);
    }
  }

  async function handlePickGroup() {
    const group = await pickGroup({ title: 'Group', selectedGroup: values.group });
    if (group !== null) form.updateValues({ group });
  }

  return (
    <>
      <TextField
        ref={form.registerInput('name')}
        label="Name"
        value={values.name}
        error={errors.name}
        selectTextOnFocus={isNew}
        enterKeyHint="done"
        onChangeText={(text) => form.setText('name', text)}
      />
      <PositionFields form={form} onUsePosition={handleUsePosition} onPaste={handlePaste} />
      <SymbolPicker value={values.symbol} onChange={(symbol) => form.updateValues({ symbol })} />
      <ChoiceField label="Group" value={values.group} onPress={handlePickGroup} />
      <TextField
        ref={form.registerInput('note')}
        label="Note"
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(text) => form.setText('note', text)}
      />
    </>
  );
}
