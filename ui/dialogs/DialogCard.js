import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../AppText.js';
import Icon from '../Icon.js';
import { colors, radii, spacing, toneStyles } from '../theme.js';

/**
 * The card of a centred dialog. The text and children scroll; `actions` are stacked buttons, the
 * main one first. `tone`, a key of `toneStyles`, adds an icon.
 */
export default function DialogCard({ tone, title, message, actions, children }) {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.card}>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {tone && <Icon name={toneStyles[tone].icon} size={32} color={toneStyles[tone].color} />}
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {Boolean(message) && <AppText color={colors.textMuted}>{message}</AppText>}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '100%',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  scroll: { flexGrow: 0 },
  content: { padding: 20, gap: spacing.small },
  actions: { paddingHorizontal: 20, paddingBottom: spacing.page, gap: spacing.small },
});
