import { StyleSheet, View } from 'react-native';

import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import { colors, radii, spacing } from '../theme.js';

/**
 * @typedef {object} Option
 * @property {unknown} value
 * @property {string} label
 * @property {string} [subtitle]
 * @property {string} [icon]
 * @property {import('react').ReactNode} [leading] Replaces the icon, for example with a thumbnail.
 * @property {boolean} [isSelected]
 * @property {boolean} [isDestructive]
 * @property {boolean} [isDisabled]
 */

/** @param {{ options: Option[] }} props */
export default function OptionList({ title, message, options, onSelect }) {
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(message) && <AppText color={colors.textMuted}>{message}</AppText>}
      </View>
      {options.map(({ value, label, isSelected, ...rowProps }, index) => (
        <ListRow
          key={index}
          title={label}
          aria-selected={isSelected}
          trailing={isSelected ? <Icon name="checkmark" color={colors.link} /> : null}
          onPress={() => onSelect(value)}
          style={[styles.option, isSelected && styles.selected]}
          {...rowProps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginBottom: 2 },
  option: {
    gap: spacing.page,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.primary },
});
