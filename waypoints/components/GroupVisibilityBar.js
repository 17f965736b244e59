import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { colors, spacing } from '../../ui/theme.js';

/** Shows and toggles the visibility of the filtered group's pins on the map. */
export default function GroupVisibilityBar({ isHidden, onChange }) {
  return (
    <View style={styles.bar}>
      <AppText variant="label" color={colors.textMuted} style={styles.text}>
        {isHidden ? 'Hidden from the map' : 'Shown on the map'}
      </AppText>
      <Button
        variant="link"
        isCompact
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={isHidden ? 'Show group' : 'Hide group'}
        onPress={() => onChange(!isHidden)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.page,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  text: { flex: 1, paddingVertical: 6 },
});
