import { StyleSheet } from 'react-native';

import Button from '../../ui/Button.js';
import HelpButton from '../../ui/HelpButton.js';
import IconButton from '../../ui/IconButton.js';
import { colors } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';

// Below these widths the title would be truncated. The Add sheet also offers the import.
const MIN_ADD_LABEL_WIDTH = 345;
const MIN_IMPORT_BUTTON_WIDTH = 260;

export default function ListHeaderActions({ isEmpty, onImport, onSelect, onAdd }) {
  const textWidth = useTextWidth();
  return (
    <>
      {isEmpty && <HelpButton page="waypoints" color={colors.textMuted} />}
      {!isEmpty && textWidth >= MIN_IMPORT_BUTTON_WIDTH && (
        <IconButton icon="download-outline" label="Import file" onPress={onImport} />
      )}
      {!isEmpty && <IconButton icon="checkmark-circle-outline" label="Select" onPress={onSelect} />}
      {textWidth >= MIN_ADD_LABEL_WIDTH ? (
        <Button
          variant="outline"
          isCompact
          icon="add"
          label="Add"
          accessibilityLabel="Add waypoint"
          onPress={onAdd}
          style={styles.addButton}
        />
      ) : (
        <IconButton
          icon="add"
          size={28}
          label="Add waypoint"
          onPress={onAdd}
          style={styles.addIcon}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginLeft: 4 },
  // In line with the help button below it.
  addIcon: { marginRight: -10 },
});
