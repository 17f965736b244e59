import { createStore } from 'zustand/vanilla';

import { isCoordinateInView } from './viewportGeometry.js';

/**
 * @typedef {object} CameraState
 * @property {object} cameraRequest For MapView, which applies each new object once.
 * @property {number} bearingDeg The compass direction that is up.
 * @property {'off' | 'firstFix' | 'position' | 'heading'} followMode 'firstFix' centres once, on
 *   the next fix. 'heading' also turns the map.
 */

const WORLD_VIEW = { lat: 20, lon: 0, zoom: 1 };
export const STREET_ZOOM = 16;
const APPROXIMATE_POSITION_ZOOM = 12;
const MAX_FIT_ZOOM = 18;
// Locating keeps the user's own zoom unless it is this many levels too wide to walk by.
const ZOOM_TOLERANCE = 2;

export function isFollowing({ followMode }) {
  return followMode === 'position' || followMode === 'heading';
}

function createViewRequest({ lat, lon, zoom }) {
  return { center: { lat, lon }, zoom };
}

/** The camera of the Map tab. It lives outside React so that a heading re-renders little. */
export function createCameraStore(lastMapView) {
  const openingView = lastMapView ?? WORLD_VIEW;
  const store = createStore(() => ({
    cameraRequest: createViewRequest(openingView),
    bearingDeg: 0,
    followMode: 'firstFix',
  }));
  const { getState, setState } = store;
  let view = openingView;
  let restingCamera = null;
  let position = null;
  let isZoomPending = true;

  function centerOnPosition({ isAnimated }) {
    if (!position) return;
    const idealZoom = position.isApproximate ? APPROXIMATE_POSITION_ZOOM : STREET_ZOOM;
    const zoom = isZoomPending && view.zoom < idealZoom - ZOOM_TOLERANCE ? idealZoom : undefined;
    isZoomPending = false;
    setState({ cameraRequest: { ...createViewRequest({ ...position, zoom }), isAnimated } });
  }

  function startFollowing(followMode) {
    isZoomPending = true;
    setState({ followMode });
    centerOnPosition({ isAnimated: true });
  }

  function stopFollowing() {
    setState({ followMode: 'off' });
  }

  function showCoordinate({ lat, lon }, zoom) {
    requestCamera(createViewRequest({ lat, lon, zoom }));
  }

  function requestCamera(request) {
    restingCamera = null;
    setState({ followMode: 'off', cameraRequest: { ...request, isAnimated: true } });
  }

  return {
    ...store,
    stopFollowing,
    followPosition: () => startFollowing('position'),
    followHeading: () => setState({ followMode: 'heading' }),
    showCoordinate,
    showPoints: (fitPoints) => requestCamera({ fitPoints, maxZoom: MAX_FIT_ZOOM }),

    /** Centres on `coordinate` only when the view hides it. A movement under way has priority. */
    revealCoordinate(coordinate, coveredFraction) {
      if (restingCamera && !isCoordinateInView(restingCamera, coordinate, coveredFraction)) {
        showCoordinate(coordinate);
      }
    },

    /** Keeps the opening view from moving once the user has begun to work with it. */
    cancelFirstFix() {
      if (getState().followMode === 'firstFix') stopFollowing();
    },

    /** Turns the map by hand, which ends heading-up. */
    setBearing(bearingDeg) {
      const followMode = isFollowing(getState()) ? 'position' : 'off';
      setState({ bearingDeg, followMode });
    },

    /** @param {{ lat: number, lon: number, isApproximate?: boolean } | null} nextPosition */
    receivePosition(nextPosition) {
      position = nextPosition;
      const { followMode } = getState();
      if (!position && followMode === 'heading') setState({ followMode: 'position' });
      if (!position || followMode === 'off') return;
      centerOnPosition({ isAnimated: followMode !== 'firstFix' });
      if (followMode === 'firstFix') stopFollowing();
    },

    receiveHeading(headingDeg) {
      if (headingDeg !== null && getState().followMode === 'heading') {
        setState({ bearingDeg: headingDeg });
      }
    },

    /** Records where MapView came to rest. */
    receiveCamera(mapCamera) {
      restingCamera = mapCamera;
      view = { ...mapCamera.center, zoom: mapCamera.zoom };
    },

    /** @returns {{ lat: number, lon: number, zoom: number }} */
    getView: () => view,
  };
}
