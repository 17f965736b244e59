import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import { colors, radii, spacing, toneStyles } from './theme.js';

/** A status message on a dark surface. `tone` is a key of `toneStyles`. */
export default function Notice({
  tone = 'warning',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isFlat = false,
  style,
}) {
  const toneStyle = toneStyles[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, !isFlat && { backgroundColor: toneStyle.surface }, style]}
    >
      <Icon name={icon ?? toneStyle.icon} size={26} color={toneStyle.color} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(message) && (
          <AppText variant="label" color={colors.textMuted}>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Button
          variant="link"
          isCompact
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
  action: { maxWidth: '40%', paddingHorizontal: 4 },
});
