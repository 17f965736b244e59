import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocationTracking } from '../../location/locationHooks.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import { colors } from '../../ui/theme.js';
import WaypointList from './WaypointList.js';

/** The list, or its loading or empty state while `rows` is null or empty. */
export default function WaypointListArea({ rows, isFiltered, onClearFilters, ...listProps }) {
  useLocationTracking({ hasHeading: true });
  if (rows?.length > 0) return <WaypointList rows={rows} {...listProps} />;
  if (rows === null || !isFiltered) {
    return (
      <ActivityIndicator aria-label="Sorting waypoints" color={colors.link} style={styles.fill} />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No waypoints found"
      message="Search looks at names, codes, groups and notes."
    >
      <Button variant="outline" label="Show all waypoints" onPress={onClearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
