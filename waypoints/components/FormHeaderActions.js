import Button from '../../ui/Button.js';
import HelpButton from '../../ui/HelpButton.js';
import { colors } from '../../ui/theme.js';

export default function FormHeaderActions({ helpPage, onSave }) {
  return (
    <>
      <HelpButton page={helpPage} color={colors.textMuted} />
      <Button variant="link" isCompact label="Save" onPress={onSave} />
    </>
  );
}
