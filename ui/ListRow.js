import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import PressableSurface from './PressableSurface.js';
import { colors, spacing } from './theme.js';

/** A flat pressable row. `leading` replaces the icon, and `trailing` replaces the chevron. */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  valueColor = colors.textMuted,
  trailing = <Icon name="chevron-forward" size={18} color={colors.textMuted} />,
  isDestructive = false,
  style,
  ...surfaceProps
}) {
  return (
    <PressableSurface
      label={title}
      accessibilityHint={[subtitle, value].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...surfaceProps}
    >
      {leading}
      {icon && <Icon name={icon} size={24} color={isDestructive ? colors.error : colors.link} />}
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? colors.error : colors.text}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color={colors.textMuted} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText color={valueColor} isTabular style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
