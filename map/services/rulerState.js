import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';

/**
 * @typedef {object} Ruler Immutable.
 * @property {Array<{ lat: number, lon: number }>} points
 * @property {boolean} isClosed
 * @property {Ruler | null} previous The state that Undo returns to.
 * @property {boolean} isDragging A whole drag is one step of Undo.
 */

export const MIN_OUTLINE_POINT_COUNT = 3;

/** @type {Ruler} */
export const EMPTY_RULER = { points: [], isClosed: false, previous: null, isDragging: false };

function createStep(ruler, fields) {
  return { ...ruler, ...fields, previous: ruler };
}

/** Ignores a repeat of the last point, which a double tap would add. */
export function addRulerPoint(ruler, { lat, lon }) {
  const lastPoint = ruler.points.at(-1);
  if (lastPoint?.lat === lat && lastPoint.lon === lon) return ruler;
  return createStep(ruler, { points: [...ruler.points, { lat, lon }] });
}

export function moveRulerPoint(ruler, index, { lat, lon }, { isFinal }) {
  return {
    ...ruler,
    points: ruler.points.map((point, pointIndex) => (pointIndex === index ? { lat, lon } : point)),
    previous: ruler.isDragging ? ruler.previous : ruler,
    isDragging: !isFinal,
  };
}

export function setRulerClosed(ruler, isClosed) {
  const canChange = ruler.isClosed !== isClosed && ruler.points.length >= MIN_OUTLINE_POINT_COUNT;
  return canChange ? createStep(ruler, { isClosed }) : ruler;
}

export function undoRulerStep(ruler) {
  return ruler.previous ?? ruler;
}

/** Each leg names its ends by the numbers that the map shows, from 1. */
export function measureRulerLegs({ points, isClosed }) {
  const startPoints = isClosed ? points : points.slice(0, -1);
  const legs = startPoints.map((start, index) => {
    const endIndex = (index + 1) % points.length;
    return {
      startNumber: index + 1,
      endNumber: endIndex + 1,
      start,
      distanceM: computeDistance(start, points[endIndex]),
      azimuthDeg: computeBearing(start, points[endIndex]),
    };
  });
  return { legs, totalM: legs.reduce((sum, leg) => sum + leg.distanceM, 0) };
}
