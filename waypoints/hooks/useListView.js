import { useMemo, useState } from 'react';

import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import { listGroups } from '../../storage/recordQueries.js';
import { useSortOrigin } from './useSortOrigin.js';

/** The list's sort order, group filter and search text. */
export function useListView(waypoints, { isOrderFrozen }) {
  const resolveLocationProblem = useLocationProblemResolver();
  const origin = useSortOrigin(isOrderFrozen);
  const groups = useMemo(() => listGroups(waypoints), [waypoints]);
  const [sortMode, setSortMode] = useState('distance');
  const [group, setGroup] = useState(null);
  const [query, setQuery] = useState('');
  const isSortedByDistance = sortMode === 'distance' && origin !== null;

  // A group exists only while it has a waypoint.
  if (group !== null && !groups.includes(group)) setGroup(null);

  async function toggleSortMode() {
    setSortMode(isSortedByDistance ? 'name' : 'distance');
    if (origin === null) await resolveLocationProblem();
  }

  function clearFilters() {
    setGroup(null);
    setQuery('');
  }

  return {
    sortMode,
    origin,
    group,
    query,
    groups,
    isSortedByDistance,
    isFiltered: group !== null || query !== '',
    setGroup,
    setQuery,
    toggleSortMode,
    clearFilters,
  };
}
