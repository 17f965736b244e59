import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import { colors, spacing } from '../../ui/theme.js';

/** The instruction of a step. With `stepCount` it also shows the progress through the steps. */
export default function StepHeader({ title, advice, isError = false, stepIndex, stepCount = 0 }) {
  return (
    <View aria-live="polite" style={styles.header}>
      {stepCount > 0 && (
        <View aria-hidden style={styles.progress}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
          ))}
        </View>
      )}
      <AppText role="heading" variant="rowTitle">
        {title}
      </AppText>
      <AppText variant="label" color={isError ? colors.error : colors.textMuted}>
        {stepCount > 0 ? `Step ${stepIndex + 1} of ${stepCount} · ${advice}` : advice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingBottom: 10, gap: 2 },
  progress: { marginBottom: 10, flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
