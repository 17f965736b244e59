import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from './AppText.js';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from './theme.js';

/** A labelled input with its `error`, or else its `hint`, below. Other props go to TextInput. */
export default function TextField({ label, error, hint, style, onFocus, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const footnote = error || hint;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {Boolean(footnote) && (
        <AppText aria-live="polite" variant="label" color={error ? colors.error : colors.textMuted}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...typography.input,
    minHeight: sizes.button,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.medium,
    color: colors.text,
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});
