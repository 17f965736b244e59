import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, sizes, spacing } from '../../ui/theme.js';

/** A link when it has a `url`. */
export default function CreditRow({ text, url, onOpenUrl }) {
  const label = <AppText style={styles.text}>{text}</AppText>;
  if (!url) return <View style={styles.row}>{label}</View>;
  return (
    <PressableSurface role="link" label={text} onPress={() => onOpenUrl(url)} style={styles.row}>
      {label}
      <Icon name="open-outline" size={18} color={colors.link} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
});
