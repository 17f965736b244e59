import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, radii, sizes, spacing } from '../../ui/theme.js';

/** Looks like a TextField, and opens a list of choices. */
export default function ChoiceField({ label, value, error, onPress }) {
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      <PressableSurface
        label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <AppText variant="input" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.textMuted} />
      </PressableSurface>
      {Boolean(error) && (
        <AppText aria-live="polite" variant="label" color={colors.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
});
