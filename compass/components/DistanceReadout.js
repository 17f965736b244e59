import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { colors } from '../../ui/theme.js';

const COMPACT_WINDOW_HEIGHT = 700;

/** `distanceM` is null while the position is unknown. */
export default function DistanceReadout({ distanceM, color }) {
  const { describeLength, formatLength } = useFormatters();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isKnown = distanceM !== null;
  const { value, unit } = isKnown ? describeLength(distanceM) : { value: '–', unit: '' };

  return (
    <View
      accessible
      role="group"
      aria-label={`Distance: ${isKnown ? formatLength(distanceM) : 'unknown'}`}
      style={styles.row}
    >
      <AppText
        variant="display"
        color={color}
        isTabular
        maxFontSizeMultiplier={1}
        style={[styles.value, isCompact && styles.compactValue]}
      >
        {value}
      </AppText>
      <AppText variant="value" color={colors.textMuted} maxFontSizeMultiplier={1}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 4 },
  value: { letterSpacing: -1.5 },
  compactValue: { fontSize: 44, lineHeight: 48 },
});
