import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { colors, mapColors, mapShadow, radii, sizes, spacing, typography } from './theme.js';

/** A search input with a clear button. `leading` replaces the magnifier. */
export default function SearchField({
  label,
  value,
  onChangeText,
  isOnMap = false,
  leading,
  style,
  ...inputProps
}) {
  const palette = isOnMap ? mapColors : colors;
  return (
    <View style={[styles.field, isOnMap ? styles.onMap : styles.onDark, style]}>
      {leading ?? <Icon name="search" size={20} color={palette.textMuted} style={styles.icon} />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isOnMap ? 'light' : 'dark'}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: palette.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color={palette.textMuted}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  onDark: {
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  onMap: {
    minHeight: sizes.button,
    backgroundColor: mapColors.surface,
    borderRadius: radii.card,
    ...mapShadow,
  },
  icon: { marginHorizontal: spacing.medium },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
