import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../formats/countText.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import HelpButton from '../../ui/HelpButton.js';
import SearchField from '../../ui/SearchField.js';
import { colors, spacing } from '../../ui/theme.js';
import { setGroupsHidden } from '../services/waypointChanges.js';
import FilterChips from './FilterChips.js';
import GroupVisibilityBar from './GroupVisibilityBar.js';

/** Everything between the title and the rows. `view` is the result of `useListView`. */
export default function ListControls({ view, waypointCount }) {
  const recordStore = useRecordStore();
  const hiddenGroups = useSetting('hiddenGroups');
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search waypoints"
          placeholder={`Search ${formatCount(waypointCount, 'waypoint')}`}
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
