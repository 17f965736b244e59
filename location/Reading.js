import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import { colors } from '../ui/theme.js';

/** A live value above its label. `value` is null while it is unknown. */
export default function Reading({ label, value }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'unknown'}`}
      style={styles.reading}
    >
      <AppText
        variant="section"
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
