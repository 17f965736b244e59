import { StyleSheet, View } from 'react-native';

import { SYMBOLS } from '../../formats/records.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, radii, spacing, symbolStyles } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';

// Below this, "Parking" does not fit a sixth of the screen.
const MIN_ONE_ROW_WIDTH = 360;

export default function SymbolPicker({ value, onChange }) {
  const flexBasis = useTextWidth() >= MIN_ONE_ROW_WIDTH ? 0 : '30%';
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.textMuted}>
        Symbol
      </AppText>
      <View role="radiogroup" aria-label="Symbol" style={styles.options}>
        {SYMBOLS.map((symbol) => {
          const { label, icon, color } = symbolStyles[symbol];
          return (
            <PressableSurface
              key={symbol}
              role="radio"
              label={label}
              aria-checked={symbol === value}
              onPress={() => onChange(symbol)}
              style={[styles.option, { flexBasis }, symbol === value && styles.selected]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="badge" numberOfLines={1}>
                {label}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.primary },
});
