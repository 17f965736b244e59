import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import SymbolBadge from '../../ui/SymbolBadge.js';
import { spacing } from '../../ui/theme.js';

export default function NoWaypoints({ onMarkPosition, onImport }) {
  return (
    <EmptyState
      illustration={
        <View style={styles.symbols}>
          <SymbolBadge symbol="cache" size={52} />
          <SymbolBadge symbol="pin" size={84} />
          <SymbolBadge symbol="flag" size={52} />
        </View>
      }
      title="Add your first waypoint"
      message="Mark where you stand, press and hold the map, or import a GPX or LOC file."
    >
      <Button icon="locate" label="Mark my position" onPress={onMarkPosition} />
      <Button variant="outline" icon="download-outline" label="Import file" onPress={onImport} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
