import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import { colors } from '../../ui/theme.js';

export default function MapFailure({ failure, padding, onReload }) {
  return (
    <View style={[styles.panel, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
      <EmptyState icon="map-outline" title={failure.message} message={failure.detail}>
        <Button label="Reload map" icon="refresh" onPress={onReload} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.page },
});
