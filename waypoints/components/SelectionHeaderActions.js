import { StyleSheet } from 'react-native';

import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import { useTextWidth } from '../../ui/useTextWidth.js';

// Below this width, text buttons would truncate the count in the title.
const MIN_TEXT_BUTTON_WIDTH = 310;

export default function SelectionHeaderActions({ isAllSelected, onSelectAll, onClear, onDone }) {
  const textWidth = useTextWidth();
  const { icon, label, onPress } = isAllSelected
    ? { icon: 'remove-circle-outline', label: 'Clear', onPress: onClear }
    : { icon: 'checkmark-done', label: 'Select all', onPress: onSelectAll };

  if (textWidth < MIN_TEXT_BUTTON_WIDTH) {
    return (
      <>
        <IconButton icon={icon} label={label} onPress={onPress} />
        <IconButton icon="close" size={28} label="Done" onPress={onDone} style={styles.doneIcon} />
      </>
    );
  }
  return (
    <>
      <Button variant="link" isCompact label={label} onPress={onPress} />
      <Button variant="outline" isCompact label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  // In line with the help button below it.
  doneIcon: { marginRight: -10 },
});
