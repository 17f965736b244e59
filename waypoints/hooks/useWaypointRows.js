import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { createTouchGate } from '../services/touchGate.js';
import { filterWaypoints, sortWaypoints } from '../services/waypointRows.js';
import { useTaskResult } from './useTaskResult.js';

/**
 * Sorts and filters in time slices while the screen is focused. `rows` is null until the first
 * result. The list takes `touchHandlers`, so that a GPS fix never moves a row under a finger.
 *
 * @param {object} view
 * @param {'distance' | 'name'} view.sortMode Without an `origin`, both sort by name.
 */
export function useWaypointRows(waypoints, { sortMode, origin, group, query }) {
  const isFocused = useIsFocused();
  const [touchGate] = useState(createTouchGate);
  const shownSortRef = useRef(null);
  const sortOrigin = sortMode === 'distance' ? origin : null;

  useEffect(() => (isFocused ? touchGate.reset : undefined), [isFocused, touchGate]);

  const sortTask = useCallback(
    async (signal) => {
      const sortedWaypoints = await sortWaypoints(waypoints, sortOrigin, signal);
      const shownSort = shownSortRef.current;
      const isOnlyMovement = shownSort?.waypoints === waypoints && shownSort.sortMode === sortMode;
      if (isOnlyMovement) await touchGate.waitUntilIdle();
      if (!signal.aborted) shownSortRef.current = { waypoints, sortMode };
      return sortedWaypoints;
    },
    [waypoints, sortMode, sortOrigin, touchGate],
  );
  const sortedWaypoints = useTaskResult(isFocused ? sortTask : null);

  const filterTask = useCallback(
    (signal) => filterWaypoints(sortedWaypoints, { group, query }, signal),
    [sortedWaypoints, group, query],
  );
  const rows = useTaskResult(sortedWaypoints && filterTask);

  return { rows, touchHandlers: touchGate.handlers };
}
