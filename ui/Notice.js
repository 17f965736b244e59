import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import { colors, radii, spacing, toneStyles } from './theme.js';
import { useTextWidth } from './useTextWidth.js';

// Below this window width, divided by the text scale, a long word does not fit beside the action.
const MIN_WIDTH_FOR_ONE_ROW = 320;

function useIsActionBelow(message) {
  const textWidth = useTextWidth();
  return Boolean(message) || textWidth < MIN_WIDTH_FOR_ONE_ROW;
}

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
  const isActionBelow = useIsActionBelow(message);
  const action = Boolean(actionLabel) && (
    <Button
      variant="link"
      isCompact
      label={actionLabel}
      onPress={onAction}
      style={isActionBelow ? styles.actionBelow : styles.actionBeside}
    />
  );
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
        {isActionBelow && action}
      </View>
      {!isActionBelow && action}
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
  actionBeside: { maxWidth: '50%', paddingHorizontal: 4 },
  actionBelow: { alignSelf: 'flex-start', marginBottom: -spacing.small, paddingHorizontal: 0 },
});
