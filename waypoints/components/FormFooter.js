import { StyleSheet } from 'react-native';

import Button from '../../ui/Button.js';

/** A waypoint that is not stored yet has no `onDelete`. */
export default function FormFooter({ onNavigate, onDelete }) {
  return (
    <>
      {onDelete && (
        <Button variant="destructive" icon="trash-outline" label="Delete" onPress={onDelete} />
      )}
      <Button
        icon="compass-outline"
        label={onDelete ? 'Navigate' : 'Save and navigate'}
        onPress={onNavigate}
        style={styles.navigate}
      />
    </>
  );
}

const styles = StyleSheet.create({ navigate: { flex: 1 } });
