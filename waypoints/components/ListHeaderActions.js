import { StyleSheet } from 'react-native';

import Button from '../../ui/Button.js';
import HelpButton from '../../ui/HelpButton.js';
import IconButton from '../../ui/IconButton.js';

export default function ListHeaderActions({ isEmpty, onImport, onSelect, onAdd }) {
  return (
    <>
      {isEmpty ? (
        <HelpButton page="waypoints" />
      ) : (
        <>
          <IconButton icon="download-outline" label="Import file" onPress={onImport} />
          <IconButton icon="checkmark-circle-outline" label="Select" onPress={onSelect} />
        </>
      )}
      <Button
        variant="outline"
        isCompact
        icon="add"
        label="Add"
        accessibilityLabel="Add waypoint"
        onPress={onAdd}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({ add: { marginLeft: 4 } });
