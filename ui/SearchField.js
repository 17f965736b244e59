import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from './theme.js';

/** A search input with a clear button. `leading` replaces the magnifier. */
export default function SearchField({ label, value, onChangeText, leading, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      {leading ?? <Icon name="search" size={20} color={colors.textMuted} style={styles.icon} />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color={colors.textMuted}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  icon: { marginHorizontal: spacing.medium },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
