import { computeCorners } from '../../geodesy/transform.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { findOverlay, findWaypoint } from '../../storage/recordQueries.js';
import { useRouteParam } from '../../ui/navigation.js';
import { getSearchResultZoom, STREET_ZOOM } from '../services/cameraStore.js';

/**
 * Shows what the route parameter `focus` names, after calling `onFocus`. Returns the function that
 * shows a search result.
 */
export function useMapFocus({ camera, selection, onFocus }) {
  const recordStore = useRecordStore();

  function showWaypoint(waypointId) {
    const waypoint = findWaypoint(recordStore.getState(), waypointId);
    if (!waypoint) return;
    selection.selectWaypoint(waypointId);
    camera.showCoordinate(waypoint, Math.max(STREET_ZOOM, camera.getView().zoom));
  }

  async function showOverlay(overlayId) {
    const overlay = findOverlay(recordStore.getState(), overlayId);
    if (!overlay?.transform) return;
    camera.showPoints(computeCorners(overlay.transform, overlay));
    await recordStore.commit(({ settings }) =>
      settings.activeOverlayId === overlayId ? null : { settings: { activeOverlayId: overlayId } },
    );
  }

  useRouteParam('focus', async ({ overlayId, waypointId, points }) => {
    onFocus();
    selection.clearSelection();
    if (overlayId) await showOverlay(overlayId);
    else if (waypointId) showWaypoint(waypointId);
    else camera.showPoints(points);
  });

  /** @param {import('../components/PlaceSearchPanel.js').SearchResult} result */
  return function showSearchResult({ name, lat, lon, kind, waypointId }) {
    if (waypointId) {
      showWaypoint(waypointId);
      return;
    }
    selection.selectSpot({ lat, lon, name: kind === 'coordinate' ? undefined : name });
    camera.showCoordinate({ lat, lon }, getSearchResultZoom({ kind }));
  };
}
