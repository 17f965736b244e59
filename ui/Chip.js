import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import PressableSurface from './PressableSurface.js';
import { colors, mapColors, mapShadow, radii, sizes, spacing } from './theme.js';

/** An outlined chip on dark surfaces, or a white one with `isOnMap`. */
export default function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  isOnMap = false,
  style,
  ...surfaceProps
}) {
  const color = isOnMap ? mapColors.text : colors.text;
  return (
    <PressableSurface
      label={accessibilityLabel}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...surfaceProps}
    >
      <View style={[styles.chip, isSelected && styles.selected, isOnMap && styles.onMap]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    maxWidth: 220,
    paddingHorizontal: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.primary },
  onMap: {
    minHeight: 40,
    borderWidth: 0,
    borderRadius: radii.chip,
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
  label: { flexShrink: 1 },
});
