import { createStore } from 'zustand/vanilla';

import { isCoordinateInView } from './viewportGeometry.js';

/**
 * @typedef {object} CameraState
 * @property {object} cameraRequest For MapView, which applies each new object once.
 * @property {number} azimuthDeg The compass direction that is up.
 * @property {'off' | 'firstFix' | 'position' | 'heading'} followMode 'firstFix' centres once, on
 *   the next fix. 'heading' also turns the map.
 */

// The widest whole zoom at which the world fills the height of a phone.
export const WORLD_VIEW = { lat: 15, lon: -25, zoom: 2 };
export const STREET_ZOOM = 16;
const APPROXIMATE_POSITION_ZOOM = 12;
const PLACE_ZOOMS = { town: 13, park: 10, lake: 10, peak: 13, landmark: 15 };
const MAX_FIT_ZOOM = 18;
// Locating keeps the user's own zoom unless it is more than this many levels below the default.
const ZOOM_TOLERANCE = 2;

export function getSearchResultZoom({ kind }) {
  return PLACE_ZOOMS[kind] ?? STREET_ZOOM;
}

export function isLockedToPosition({ followMode }) {
  return followMode === 'position' || followMode === 'heading';
}

function createViewRequest({ lat, lon, zoom }) {
  return { center: { lat, lon }, zoom };
}

function choosePositionZoom({ isApproximate }, currentZoom) {
  const defaultZoom = isApproximate ? APPROXIMATE_POSITION_ZOOM : STREET_ZOOM;
  return currentZoom < defaultZoom - ZOOM_TOLERANCE ? defaultZoom : currentZoom;
}

/** The camera of the Map tab. It lives outside React so that a heading re-renders little. */
export function createCameraStore(lastMapView) {
  const initialView = lastMapView ?? WORLD_VIEW;
  const store = createStore(() => ({
    cameraRequest: createViewRequest(initialView),
    azimuthDeg: 0,
    followMode: 'firstFix',
  }));
  const { getState, setState } = store;
  let view = initialView;
  let idleCamera = null;
  let position = null;
  let isZoomPending = true;
  let canRepeatRequest = false;

  function centerOnPosition({ isAnimated }) {
    if (!position) return;
    const zoom = isZoomPending ? choosePositionZoom(position, view.zoom) : undefined;
    isZoomPending = false;
    setState({ cameraRequest: { ...createViewRequest({ ...position, zoom }), isAnimated } });
  }

  function followPosition() {
    isZoomPending = true;
    canRepeatRequest = false;
    setState({ followMode: 'position' });
    centerOnPosition({ isAnimated: true });
  }

  function stopFollowing() {
    canRepeatRequest = false;
    setState({ followMode: 'off' });
  }

  /** The user has begun to work with this view: only following may still move it. */
  function keepView() {
    canRepeatRequest = false;
    if (getState().followMode === 'firstFix') stopFollowing();
  }

  function showCoordinate({ lat, lon }, zoom) {
    requestCamera(createViewRequest({ lat, lon, zoom }));
  }

  function requestCamera(request) {
    idleCamera = null;
    canRepeatRequest = true;
    setState({ followMode: 'off', cameraRequest: { ...request, isAnimated: true } });
  }

  return {
    ...store,
    stopFollowing,
    keepView,
    followPosition,
    followHeading: () => setState({ followMode: 'heading' }),
    showCoordinate,
    showPoints: (fitPoints) => requestCamera({ fitPoints, maxZoom: MAX_FIT_ZOOM }),

    /** Repeats the last request, which was made before the padding was measured. */
    repeatRequest() {
      if (canRepeatRequest) requestCamera(getState().cameraRequest);
    },

    /** Centres on `coordinate` only when the view hides it. A movement under way has priority. */
    revealCoordinate(coordinate, coveredFraction) {
      if (idleCamera && !isCoordinateInView(idleCamera, coordinate, coveredFraction)) {
        showCoordinate(coordinate);
      }
    },

    /** Sets the user's own rotation, which ends heading-up. */
    setAzimuth(azimuthDeg) {
      const followMode = isLockedToPosition(getState()) ? 'position' : 'off';
      setState({ azimuthDeg, followMode });
    },

    /** @param {{ lat: number, lon: number, isApproximate?: boolean } | null} nextPosition */
    receivePosition(nextPosition) {
      position = nextPosition;
      const { followMode } = getState();
      if (!position && followMode === 'heading') setState({ followMode: 'position' });
      if (!position || followMode === 'off') return;
      centerOnPosition({ isAnimated: followMode !== 'firstFix' });
      keepView();
    },

    receiveHeading(headingDeg) {
      if (headingDeg !== null && getState().followMode === 'heading') {
        setState({ azimuthDeg: headingDeg });
      }
    },

    /** Records MapView's camera at the end of a movement. */
    receiveCamera(mapCamera) {
      // A pinch in place is not reported as a pan.
      if (idleCamera && idleCamera.zoom !== mapCamera.zoom) keepView();
      idleCamera = mapCamera;
      view = { ...mapCamera.center, zoom: mapCamera.zoom };
    },

    /** @returns {{ lat: number, lon: number, zoom: number }} */
    getView: () => view,
  };
}
