// Ground truth for alignment tests. It uses its own Mercator and camera formulas, not the app's.
import { createSeededRandom } from '../../../dev/seededRandom.js';

const MERCATOR_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const A4_SHEET_M = { width: 0.297, height: 0.21 };
const CAMERA_DISTANCE_M = 0.35;
const PHOTO_SIZE = { widthPx: 4000, heightPx: 3000 };

/** Sheet positions, as fractions of its width and height from its centre. Diagonal pair first. */
export const NEAR_CORNERS = [
  [-0.4, 0.4],
  [0.4, -0.4],
  [0.4, 0.4],
  [-0.4, -0.4],
];

/** The corners of the sheet's lower left quarter. */
export const ONE_QUARTER = [
  [-0.45, 0],
  [0, -0.45],
  [0, 0],
  [-0.45, -0.45],
];

/** Returns uniform deviates, and normal ones by the Box-Muller transform. */
export function createRandom(seed) {
  const nextUniform = createSeededRandom(seed);
  const nextNormal = () =>
    Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
  return { nextUniform, nextNormal };
}

export function computeQuantile(values, fraction) {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)];
}

function offsetCoordinate({ lat, lon }, eastM, northM) {
  const radiusM = MERCATOR_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  const y = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) + northM / radiusM;
  const offsetLon = lon + eastM / radiusM / RADIANS_PER_DEGREE;
  return {
    lat: Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE,
    lon: ((offsetLon + 540) % 360) - 180,
  };
}

function rotatePoint([x, y], angleRad) {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** An A4 map seen by a pinhole camera from 35 cm. With `tiltDeg` 0 it is a flat scan. */
export function createSheet({
  tiltDeg = 0,
  tiltAxisRad = 0,
  northRad = 0.3,
  mapScale = 10_000,
  focalLengthPx = 3800,
  center = { lat: 47.5, lon: 10.6 },
} = {}) {
  const tiltRad = tiltDeg * RADIANS_PER_DEGREE;

  /** Returns the true pixel and coordinate of a sheet position. */
  function locatePoint([widthFraction, heightFraction]) {
    const paperPoint = [widthFraction * A4_SHEET_M.width, heightFraction * A4_SHEET_M.height];
    const [along, across] = rotatePoint(paperPoint, -tiltAxisRad);
    const depthM = CAMERA_DISTANCE_M + across * Math.sin(tiltRad);
    const [x, y] = rotatePoint([along, across * Math.cos(tiltRad)], tiltAxisRad);
    const [east, north] = rotatePoint(paperPoint, northRad);
    return {
      imgX: PHOTO_SIZE.widthPx / 2 + (focalLengthPx * x) / depthM,
      imgY: PHOTO_SIZE.heightPx / 2 - (focalLengthPx * y) / depthM,
      ...offsetCoordinate(center, east * mapScale, north * mapScale),
    };
  }

  const gridFractions = [-0.45, -0.225, 0, 0.225, 0.45];
  const checkPoints = gridFractions.flatMap((x) => gridFractions.map((y) => locatePoint([x, y])));
  return { size: PHOTO_SIZE, locatePoint, checkPoints };
}

export function displacePoint(point, eastM, northM) {
  return { ...point, ...offsetCoordinate(point, eastM, northM) };
}

/** Adds normal noise, given as a standard deviation per axis, to both sides of a point. */
export function addNoise(point, { sigmaPx, sigmaM }, { nextNormal }) {
  return {
    ...displacePoint(point, nextNormal() * sigmaM, nextNormal() * sigmaM),
    imgX: point.imgX + nextNormal() * sigmaPx,
    imgY: point.imgY + nextNormal() * sigmaPx,
  };
}
