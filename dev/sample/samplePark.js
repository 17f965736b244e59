// Alder Lake Park is fictional. Its features are defined in pixels of its paper map.

import { convertToRadians } from '../../geodesy/angles.js';
import { applyHomography, computeHomography } from '../../geodesy/homography.js';
import { projectToMercator, unprojectFromMercator } from '../../geodesy/mercator.js';
import { listRectangleCorners } from '../../geodesy/rectangles.js';

export const PARK_CENTER = { lat: 50.92, lon: -114.62 };

const PAPER_SIZE = { widthPx: 1800, heightPx: 2400 };
const GROUND_METRES_PER_PIXEL = 0.5;
const PAPER_ROTATION_DEG = 14;

const PAPER_CORNER_PIXELS = listRectangleCorners({
  width: PAPER_SIZE.widthPx,
  height: PAPER_SIZE.heightPx,
});
const PHOTO_CORNER_PIXELS = [
  { x: 370, y: 210 },
  { x: 1490, y: 290 },
  { x: 1710, y: 2230 },
  { x: 110, y: 2130 },
];
const paperToPhotoMatrix = computeHomography(PAPER_CORNER_PIXELS, PHOTO_CORNER_PIXELS);

export function projectPaperPixelToMercator({ imgX, imgY }) {
  const center = projectToMercator(PARK_CENTER);
  const scale = GROUND_METRES_PER_PIXEL / Math.cos(convertToRadians(PARK_CENTER.lat));
  const rotationRad = convertToRadians(PAPER_ROTATION_DEG);
  const right = (imgX - PAPER_SIZE.widthPx / 2) * scale;
  const up = (PAPER_SIZE.heightPx / 2 - imgY) * scale;
  return {
    x: center.x + right * Math.cos(rotationRad) - up * Math.sin(rotationRad),
    y: center.y + right * Math.sin(rotationRad) + up * Math.cos(rotationRad),
  };
}

/** The true coordinate of a pixel of the paper map. */
export function locatePaperPixel(pixel) {
  return unprojectFromMercator(projectPaperPixelToMercator(pixel));
}

const mercatorToPaperMatrix = computeHomography(
  PAPER_CORNER_PIXELS.map(({ x, y }) => projectPaperPixelToMercator({ imgX: x, imgY: y })),
  PAPER_CORNER_PIXELS,
);

/** The inverse of `locatePaperPixel`. */
export function findPaperPixel(coordinate) {
  const { x, y } = applyHomography(mercatorToPaperMatrix, projectToMercator(coordinate));
  return { imgX: x, imgY: y };
}

function createLandmark(name, imgX, imgY) {
  return { name, imgX, imgY, ...locatePaperPixel({ imgX, imgY }) };
}

function projectLandmarkToPhoto(landmark) {
  const { x, y } = applyHomography(paperToPhotoMatrix, { x: landmark.imgX, y: landmark.imgY });
  return { ...landmark, imgX: x, imgY: y };
}

/** Each is `{ name, imgX, imgY, lat, lon }`. */
export const LANDMARKS = {
  oldOak: createLandmark('Old Oak', 400, 640),
  lookoutTower: createLandmark('Lookout Tower', 1380, 580),
  heronHide: createLandmark('Heron Hide', 1370, 1200),
  boathouse: createLandmark('Boathouse', 620, 1330),
  stoneBridge: createLandmark('Stone Bridge', 1130, 1690),
  picnicMeadow: createLandmark('Picnic Meadow', 1440, 1900),
  visitorCentre: createLandmark('Visitor Centre', 560, 1880),
  carPark: createLandmark('Car Park', 380, 2040),
};

/** `corners` run top left, top right, bottom right, bottom left. */
export const PAPER_MAP = {
  ...PAPER_SIZE,
  rotationDeg: PAPER_ROTATION_DEG,
  groundMetresPerPixel: GROUND_METRES_PER_PIXEL,
  corners: PAPER_CORNER_PIXELS.map(({ x, y }) => locatePaperPixel({ imgX: x, imgY: y })),
};

/** The paper map, photographed at an angle. `sheetCorners` and `landmarks` are in its pixels. */
export const TILTED_PHOTO = {
  widthPx: 1800,
  heightPx: 2400,
  paperToPhotoMatrix,
  sheetCorners: PHOTO_CORNER_PIXELS.map(({ x, y }) => ({ imgX: x, imgY: y })),
  landmarks: Object.fromEntries(
    Object.entries(LANDMARKS).map(([key, landmark]) => [key, projectLandmarkToPhoto(landmark)]),
  ),
};

/** The default position of the fake location provider, on the Lake Loop trail. */
export const START_COORDINATE = locatePaperPixel({ imgX: 760, imgY: 1600 });
