import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import { toneStyles } from './theme.js';

/** `tone` is a key of `toneStyles`. */
export default function StatusBadge({ label, tone }) {
  const { color, surface } = toneStyles[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 8 },
});
