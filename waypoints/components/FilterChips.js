import { FlatList, StyleSheet, View } from 'react-native';

import Chip from '../../ui/Chip.js';
import { spacing } from '../../ui/theme.js';

/** The sort order, "All", and one chip for each group. `selectedGroup` is null for all. */
export default function FilterChips({
  isSortedByDistance,
  groups,
  hiddenGroups,
  selectedGroup,
  onToggleSort,
  onSelectGroup,
}) {
  function renderGroup({ item: group }) {
    const isHidden = hiddenGroups.includes(group);
    return (
      <Chip
        label={group}
        icon={isHidden ? 'eye-off-outline' : undefined}
        accessibilityHint={isHidden ? 'Hidden on the map' : undefined}
        isSelected={group === selectedGroup}
        onPress={() => onSelectGroup(group === selectedGroup ? null : group)}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={groups}
      keyExtractor={String}
      renderItem={renderGroup}
      ListHeaderComponent={
        <View style={styles.leadingChips}>
          <Chip
            icon="swap-vertical"
            label={isSortedByDistance ? 'Nearest' : 'Name'}
            accessibilityLabel={isSortedByDistance ? 'Sorted by nearest' : 'Sorted by name'}
            accessibilityHint="Changes the order"
            onPress={onToggleSort}
          />
          <Chip
            label="All"
            isSelected={selectedGroup === null}
            onPress={() => onSelectGroup(null)}
          />
        </View>
      }
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.small, gap: spacing.small },
  leadingChips: { flexDirection: 'row', gap: spacing.small },
});
