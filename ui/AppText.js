import { StyleSheet, Text } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from './theme.js';

/** `variant` is a key of `typography`. `isTabular` keeps the width of a live number steady. */
export default function AppText({
  variant = 'body',
  color = colors.text,
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
