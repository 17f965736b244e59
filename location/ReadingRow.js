import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../ui/theme.js';

/** A card that holds Reading components side by side. */
export default function ReadingRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.medium,
    paddingHorizontal: 4,
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
