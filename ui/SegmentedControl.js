import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import PressableSurface from './PressableSurface.js';
import { colors, radii, sizes, spacing } from './theme.js';

/** @param {{ options: { value: string, label: string }[] }} props */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <PressableSurface
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText variant="chip" isCentered>
            {option.label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.small },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.small,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.primary },
});
