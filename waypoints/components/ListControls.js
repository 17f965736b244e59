import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../formats/countText.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import HelpButton from '../../ui/HelpButton.js';
import SearchField from '../../ui/SearchField.js';
import { colors, spacing } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';
import { setGroupsHidden } from '../services/waypointChanges.js';
import FilterChips from './FilterChips.js';
import GroupVisibilityBar from './GroupVisibilityBar.js';

// Below this width, the search field would truncate a placeholder that has the count.
const MIN_COUNT_PLACEHOLDER_WIDTH = 300;

/** Everything between the title and the rows. `view` is the result of `useListView`. */
export default function ListControls({ view, waypointCount }) {
  const recordStore = useRecordStore();
  const hiddenGroups = useSetting('hiddenGroups');
  const hasCount = useTextWidth() >= MIN_COUNT_PLACEHOLDER_WIDTH;
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search waypoints"
          placeholder={hasCount ? `Search ${formatCount(waypointCount, 'waypoint')}` : 'Search'}
          value={view.query}
          onChangeText={view.setQuery}
          style={styles.search}
        />
        <HelpButton page="waypoints" color={colors.textMuted} />
      </View>
      <FilterChips
        isSortedByDistance={view.isSortedByDistance}
        groups={view.groups}
        hiddenGroups={hiddenGroups}
        selectedGroup={view.group}
        onToggleSort={view.toggleSortMode}
        onSelectGroup={view.setGroup}
      />
      {view.group !== null && (
        <GroupVisibilityBar
          isHidden={hiddenGroups.includes(view.group)}
          onChange={(isHidden) => setGroupsHidden(recordStore, new Set([view.group]), isHidden)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { borderBottomWidth: 1, borderColor: colors.border },
  searchRow: { paddingLeft: spacing.page, paddingRight: 6, flexDirection: 'row', gap: 2 },
  search: { flex: 1 },
});
