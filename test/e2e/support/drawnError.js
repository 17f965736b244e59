import { findMap } from './mapProbe.js';

const EQUATOR_LENGTH_M = 40_075_016.686;
const TILE_SIZE_PX = 256;

/**
 * Returns the largest ground distance between where the topmost map draws a pixel of the overlay
 * and where it has that pixel's true coordinate. `points` are `{ imgX, imgY, lat, lon }`.
 */
export async function measureDrawnError(app, points) {
  const map = await findMap(app.page);
  const drawnPoints = await map.locateOverlayPoints(undefined, points);
  const { zoom, center } = await map.getCamera();
  const metresPerPixel =
    (EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180)) / (TILE_SIZE_PX * 2 ** zoom);

  const errorsM = [];
  for (const [index, { lat, lon }] of points.entries()) {
    const { x, y } = await map.locatePoint({ lat, lon });
    errorsM.push(Math.hypot(drawnPoints[index].x - x, drawnPoints[index].y - y) * metresPerPixel);
  }
  return Math.max(...errorsM);
}
