import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import { colors, spacing } from './theme.js';

/** Fills its parent with an `illustration` or `icon`, an explanation, and buttons as children. */
export default function EmptyState({ illustration, icon, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View aria-hidden style={styles.illustration}>
        {illustration ?? <Icon name={icon} size={48} color={colors.textMuted} />}
      </View>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  illustration: { marginBottom: spacing.medium },
  message: { maxWidth: 320 },
  actions: { width: 240, marginTop: spacing.page, marginBottom: spacing.large, gap: spacing.small },
});
