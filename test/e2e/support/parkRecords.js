import { LANDMARKS, PAPER_MAP } from '../../../dev/sample/samplePark.js';
import { createAlignedOverlay, createWaypoint } from '../../support/records.js';

/** Returns `{ overlay, controlPoints }` for the sample park's paper map, aligned without error. */
export function createParkOverlay(fields = {}) {
  const { widthPx, heightPx } = PAPER_MAP;
  const points = [LANDMARKS.oldOak, LANDMARKS.picnicMeadow].map(({ imgX, imgY, lat, lon }) => ({
    imgX,
    imgY,
    lat,
    lon,
  }));
  return createAlignedOverlay({ name: 'Alder Lake Park', widthPx, heightPx, ...fields }, points);
}

export function createLandmarkWaypoint(landmarkKey, fields = {}) {
  const { name, lat, lon } = LANDMARKS[landmarkKey];
  return createWaypoint({ name, lat, lon, ...fields });
}

/** The aligned paper map as the active overlay, and three waypoints on it. */
export function createParkRecords(overlayFields) {
  const { overlay, controlPoints } = createParkOverlay(overlayFields);
  return {
    overlays: [overlay],
    controlPoints,
    waypoints: [
      createLandmarkWaypoint('carPark', { symbol: 'parking' }),
      createLandmarkWaypoint('heronHide', { symbol: 'cache', group: 'Lake caches' }),
      createLandmarkWaypoint('oldOak', { symbol: 'flag' }),
    ],
    settings: { activeOverlayId: overlay.id },
  };
}
