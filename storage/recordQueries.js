// Every find function returns null when there is no such record.

export function findWaypoint(state, id) {
  return id ? (state.waypoints.find((waypoint) => waypoint.id === id) ?? null) : null;
}

export function findOverlay(state, id) {
  return state.overlays.find((overlay) => overlay.id === id) ?? null;
}

/** Returns a new array, in index order: memoise it before passing it to `useRecords`. */
export function listControlPoints(state, overlayId) {
  return state.controlPoints
    .filter((point) => point.overlayId === overlayId)
    .sort((first, second) => first.index - second.index);
}

/** Returns the distinct group names in alphabetical order. */
export function listGroups(waypoints) {
  const groups = new Set();
  for (const { group } of waypoints) groups.add(group);
  return [...groups].sort(new Intl.Collator(undefined, { numeric: true }).compare);
}

/** Returns a new array in list order: the overlay that is drawn on top comes first. */
export function sortOverlays(overlays) {
  return [...overlays].sort((first, second) => first.sortOrder - second.sortOrder).reverse();
}

/** The overlay that the opacity slider controls: the chosen one if it is drawn, else the top one. */
export function getActiveOverlay({ overlays, settings }) {
  const drawnOverlays = sortOverlays(overlays).filter(
    ({ state, visible }) => state === 'aligned' && visible,
  );
  return (
    drawnOverlays.find(({ id }) => id === settings.activeOverlayId) ?? drawnOverlays[0] ?? null
  );
}

/** The `sortOrder` that puts a new overlay on top. */
export function getNextSortOrder(overlays) {
  return overlays.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);
}
