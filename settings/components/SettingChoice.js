import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import { colors, spacing } from '../../ui/theme.js';

export default function SettingChoice({ label, hint, ...controlProps }) {
  return (
    <View style={styles.choice}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      <SegmentedControl label={label} {...controlProps} />
      {Boolean(hint) && (
        <AppText variant="label" color={colors.textMuted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.page, paddingVertical: spacing.small, gap: 6 },
});
