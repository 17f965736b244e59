import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import { colors } from '../ui/theme.js';
import { useTextWidth } from '../ui/useTextWidth.js';

// Below this width, three values such as "317° NW" fit side by side only in smaller type.
const MIN_LARGE_VALUE_WIDTH = 300;

/** A live value above its label. `value` is null while it is unknown. */
export default function Reading({ label, value }) {
  const valueVariant = useTextWidth() >= MIN_LARGE_VALUE_WIDTH ? 'section' : 'button';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'unknown'}`}
      style={styles.reading}
    >
      <AppText
        variant={valueVariant}
        color={value ? colors.text : colors.textMuted}
        isTabular
        isCentered
      >
        {value ?? '–'}
      </AppText>
      <AppText variant="label" color={colors.textMuted} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flex: 1, gap: 3 },
});
