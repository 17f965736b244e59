import { useMemo } from 'react';

import { useRecords } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';

/** The waypoint with `id`, or null. It scans the list only when the list or the id changes. */
export function useWaypoint(id) {
  const waypoints = useRecords((state) => state.waypoints);
  return useMemo(() => findWaypoint({ waypoints }, id), [waypoints, id]);
}
