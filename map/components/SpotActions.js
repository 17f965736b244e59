import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button.js';
import { spacing } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';

// Below this width, the two labels fit on one line only without their icons.
const MIN_WIDTH_FOR_ICONS = 360;

export default function SpotActions({ onSave, onOpenCompass }) {
  const hasIcons = useTextWidth() >= MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.actions}>
      <Button
        label="Save as waypoint"
        icon={hasIcons && 'bookmark-outline'}
        variant="secondary"
        onPress={onSave}
        style={styles.action}
      />
      <Button
        label="Compass"
        icon={hasIcons && 'compass-outline'}
        onPress={onOpenCompass}
        style={[styles.action, styles.mainAction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4, flexDirection: 'row', gap: spacing.medium },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.small, gap: 6 },
  mainAction: { flexShrink: 0 },
});
