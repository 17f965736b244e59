import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import PressableSurface from './PressableSurface.js';
import { colors, mapColors, radii, sizes, spacing } from './theme.js';

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.text },
  outline: { fill: colors.transparent, border: colors.border, text: colors.text },
  selected: { fill: colors.selected, border: colors.primary, text: colors.text },
  link: { fill: colors.transparent, border: colors.transparent, text: colors.link },
  destructive: { fill: colors.transparent, border: colors.border, text: colors.error },
  destructiveFilled: {
    fill: colors.destructiveFill,
    border: colors.destructiveFill,
    text: colors.text,
  },
  // For white surfaces over the map.
  secondary: { fill: mapColors.secondary, border: mapColors.secondary, text: mapColors.text },
};

export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...surfaceProps
}) {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <PressableSurface
      label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...surfaceProps}
    >
      {icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant="button" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.page,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.medium, gap: 6 },
  label: { flexShrink: 1 },
});
