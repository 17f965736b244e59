/**
 * @typedef {object} DraftPoint A control point of which either side can still be missing.
 * @property {number} [imgX]
 * @property {number} [imgY]
 * @property {number} [lat]
 * @property {number} [lon]
 * @property {number} [accuracyM]
 */

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z, then A2 to Z2, and so on. */
export function getPointLabel(index) {
  const cycle = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (cycle > 0 ? cycle + 1 : '');
}

/** @param {'image' | 'map'} side */
export function hasSide(point, side) {
  const values = side === 'image' ? [point?.imgX, point?.imgY] : [point?.lat, point?.lon];
  return values.every(Number.isFinite);
}

export function clampToImage({ imgX, imgY }, { widthPx, heightPx }) {
  return {
    imgX: Math.min(widthPx, Math.max(0, imgX)),
    imgY: Math.min(heightPx, Math.max(0, imgY)),
  };
}

export function measurePixelDistance(from, to) {
  return Math.hypot(to.imgX - from.imgX, to.imgY - from.imgY);
}

/** Returns MapView markers for the points whose `side` is set, except the one at `hiddenIndex`. */
export function createPointMarkers(points, side, { hiddenIndex, warningIndex } = {}) {
  return points.flatMap((point, index) => {
    if (index === hiddenIndex || !hasSide(point, side)) return [];
    return {
      id: String(index),
      kind: 'controlPoint',
      point:
        side === 'image'
          ? { imgX: point.imgX, imgY: point.imgY }
          : { lat: point.lat, lon: point.lon },
      label: getPointLabel(index),
      isWarning: index === warningIndex,
    };
  });
}
