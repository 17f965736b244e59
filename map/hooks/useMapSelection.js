import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { findNearest } from '../../geodesy/nearest.js';
import { useLocationService } from '../../location/locationHooks.js';
import { useRecords } from '../../storage/recordHooks.js';
import { useWaypoint } from './useWaypoint.js';

const NO_SELECTION = { spot: null, waypointId: null };

/** Saving a spot appends a waypoint at its exact coordinates, whose pin then replaces the marker. */
function findWaypointSavedAt(spot, waypoints) {
  const newestWaypoint = waypoints.at(-1);
  return spot && newestWaypoint?.lat === spot.lat && newestWaypoint.lon === spot.lon
    ? newestWaypoint
    : null;
}

/**
 * The spot (a tapped or found point, `{ lat, lon, name? }`) or the waypoint whose sheet is open.
 * Without a position, a spot is measured to `referenceWaypoint`: the one that the user chose, else
 * the navigation target, else the nearest.
 */
export function useMapSelection(navigationTarget) {
  const [selection, setSelection] = useState(NO_SELECTION);
  const [chosenReferenceId, setChosenReferenceId] = useState(null);
  const waypoints = useRecords((state) => state.waypoints);
  const { spot } = selection;
  const waypoint = useWaypoint(selection.waypointId);
  const chosenReference = useWaypoint(chosenReferenceId);
  const isPositionKnown = useStore(useLocationService().store, (state) => state.position !== null);

  const selectWaypoint = (id) => setSelection({ ...NO_SELECTION, waypointId: id });

  // React renders again at once after a state change during render, so no frame shows both.
  const savedWaypoint = findWaypointSavedAt(spot, waypoints);
  if (savedWaypoint) selectWaypoint(savedWaypoint.id);

  const referenceWaypoint = useMemo(() => {
    if (!spot || isPositionKnown) return null;
    return chosenReference ?? navigationTarget ?? findNearest(spot, waypoints);
  }, [spot, isPositionKnown, chosenReference, navigationTarget, waypoints]);

  return {
    spot,
    waypoint,
    referenceWaypoint,
    selectSpot: (nextSpot) => setSelection({ ...NO_SELECTION, spot: nextSpot }),
    selectWaypoint,
    chooseReference: setChosenReferenceId,
    clearSelection() {
      setSelection(NO_SELECTION);
      setChosenReferenceId(null);
    },
  };
}
