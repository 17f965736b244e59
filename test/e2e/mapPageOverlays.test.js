import { projectToMercator } from '../../geodesy/mercator.js';
import { fitTransform, listImageCorners, projectImagePoint } from '../../geodesy/transform.js';
import { computeUnwrappedCorners } from '../../map/services/overlayCorners.js';
import { setUpFileMaps } from './support/openFileMap.js';
import { computeExpectedScreenPoint, expectNearPoint } from './support/referenceProjection.js';
import { createTouchscreen } from './support/touchscreen.js';

const { openFileMap, createImage } = setUpFileMaps();

const SIZE = { widthPx: 2101, heightPx: 1503 };
const ORIGIN = { lat: 47.5, lon: 10.5 };
const BACKGROUND = [232, 230, 225];
const BLACK = [0, 0, 0];
const WHOLE_IMAGE_PATH = 'M0 0H2101V1503H0z';
let blackImage, translucentImage, lineImage;

beforeAll(async () => {
  const createShapeImage = (name, extension, shape) =>
    createImage(name, { ...SIZE, extension, shapes: [shape] });
  blackImage = await createShapeImage('black', 'jpg', { svgPath: WHOLE_IMAGE_PATH, fill: 'black' });
  translucentImage = await createShapeImage('translucent', 'png', {
    svgPath: WHOLE_IMAGE_PATH,
    fill: '#0008',
  });
  lineImage = await createShapeImage('line', 'png', {
    svgPath: 'M0 750H2101V752H0z',
    fill: 'black',
  });
});

/** 0.15 m per pixel on the ground. */
function createTransform(origin = ORIGIN, rotationRad = 0.4) {
  const { x, y } = projectToMercator(origin);
  const scale = 0.15 / Math.cos((origin.lat * Math.PI) / 180);
  return { scale, rotationRad, originMercX: x, originMercY: y };
}

async function openOverlay(
  mapImage,
  { transform = createTransform(), imageCenter, zoom, azimuthDeg, ...fields },
  options,
) {
  const camera = { center: projectImagePoint(transform, imageCenter), zoom, azimuthDeg };
  const corners = computeUnwrappedCorners(transform, SIZE);
  const overlays = [{ id: 'overlay', ...mapImage, corners, opacity: 1, ...fields }];
  const map = await openFileMap({ overlays, cameraRequest: camera, azimuthDeg }, options);
  await map.waitForOverlay('overlay');
  const locateImagePoint = (point) =>
    computeExpectedScreenPoint(camera, projectImagePoint(transform, point));
  return { map, camera, locateImagePoint };
}

function listRedValues(getPixel) {
  return Array.from(
    { length: 390 * 500 },
    (_, index) => getPixel({ x: index % 390, y: Math.floor(index / 390) })[0],
  );
}

function measureSpread(values) {
  const distinctValues = [...new Set(values)];
  return Math.max(...distinctValues) - Math.min(...distinctValues);
}

test.each([0, 37])(
  'draws each corner within 0.5 px at zoom 21 and bearing %d',
  async (azimuthDeg) => {
    for (const corner of listImageCorners(SIZE)) {
      const { map, locateImagePoint } = await openOverlay(
        blackImage,
        { imageCenter: corner, zoom: 21, azimuthDeg },
        { deviceScaleFactor: 3 },
      );
      const getPixel = await map.capturePixels();
      const inward = { x: corner.imgX ? -1 : 1, y: corner.imgY ? -1 : 1 };
      // One image pixel is 2.97 CSS pixels, so 0.168 of one is 0.5 px.
      const isDark = (across, down) =>
        getPixel(
          locateImagePoint({
            imgX: corner.imgX + inward.x * across,
            imgY: corner.imgY + inward.y * down,
          }),
        )[0] <
        BACKGROUND[0] / 2;

      expect([isDark(0.168, 3), isDark(3, 0.168)]).toEqual([true, true]);
      expect([isDark(-0.168, 3), isDark(3, -0.168)]).toEqual([false, false]);
      await map.page.close();
    }
  },
);

test('draws a projective alignment through its control points', async () => {
  const controlPoints = [
    { imgX: 100, imgY: 100, lat: 47.503, lon: 10.497 },
    { imgX: 2000, imgY: 100, lat: 47.5032, lon: 10.5035 },
    { imgX: 2000, imgY: 1400, lat: 47.5, lon: 10.5025 },
    { imgX: 100, imgY: 1400, lat: 47.5001, lon: 10.498 },
  ].map((point, index) => ({ ...point, index, accuracyM: 0 }));
  const { transform } = fitTransform(controlPoints, SIZE);
  const view = { transform, imageCenter: { imgX: 1000, imgY: 700 }, zoom: 16, azimuthDeg: 37 };
  const { map, camera } = await openOverlay(blackImage, view);

  const drawnPoints = await map.locateOverlayPoints('overlay', controlPoints);

  controlPoints.forEach((point, index) =>
    expectNearPoint(drawnPoints[index], computeExpectedScreenPoint(camera, point)),
  );
});

test('draws an overlay whole across the antimeridian', async () => {
  const transform = createTransform({ lat: -16.8, lon: 179.999 }, 0);
  const { map } = await openOverlay(blackImage, {
    transform,
    imageCenter: { imgX: 1050, imgY: 750 },
    zoom: 17,
  });

  const [topLeft, topRight] = await map.locateOverlayPoints('overlay', listImageCorners(SIZE));

  // 2101 px × 0.15 m, at 1.1433 m per CSS pixel.
  expect(topRight.x - topLeft.x).toBeCloseTo(275.6, 0);
  expect((topLeft.x + topRight.x) / 2).toBeCloseTo(195, 0);
});

describe.each([
  ['JPEG at half opacity', () => blackImage, 0.5],
  ['translucent PNG', () => translucentImage, 1],
])('a %s shows no seam between its tiles', (_name, getImage, opacity) => {
  const view = { imageCenter: { imgX: 1024, imgY: 600 }, zoom: 19.7, opacity };

  test.each([
    ['at first', () => {}],
    ['after a pan', (map) => map.drag({ x: 300, y: 400 }, { x: 130, y: 270 })],
    ['after a pinch', (map) => map.pinch({ x: 195, y: 300 }, { scale: 3 })],
  ])('%s', async (_title, performGesture) => {
    const { map } = await openOverlay(getImage(), view);

    await performGesture(map);
    await map.waitForOverlay('overlay');

    expect(measureSpread(listRedValues(await map.capturePixels()))).toBeLessThanOrEqual(4);
  });
});

test('a pan moves the pixels of a transparent image and leaves no copy', async () => {
  const view = {
    transform: createTransform(ORIGIN, 0),
    imageCenter: { imgX: 900, imgY: 751 },
    zoom: 21,
  };
  const { map } = await openOverlay(lineImage, view);

  await map.drag({ x: 100, y: 300 }, { x: 100, y: 440 });
  await map.waitForOverlay('overlay');

  const getPixel = await map.capturePixels();
  const darkRows = [...Array(500).keys()].filter((y) => getPixel({ x: 195, y })[0] < 116);
  // The line is 2 image pixels of 2.97 CSS pixels each.
  expect(darkRows).toEqual([437, 438, 439, 440, 441, 442]);
});

test('shows no seam between the tiles of a translucent PNG that is not rotated', async () => {
  const view = {
    transform: createTransform(ORIGIN, 0),
    imageCenter: { imgX: 1024, imgY: 600 },
    zoom: 19.7,
  };
  const { map } = await openOverlay(translucentImage, view);

  expect(measureSpread(listRedValues(await map.capturePixels()))).toBeLessThanOrEqual(4);
});

test('leaves nothing of the overview behind transparent pixels', async () => {
  const { map, locateImagePoint } = await openOverlay(lineImage, {
    imageCenter: { imgX: 900, imgY: 751 },
    zoom: 22,
  });

  const getPixel = await map.capturePixels();

  expect(getPixel(locateImagePoint({ imgX: 900, imgY: 751 }))).toEqual(BLACK);
  expect(getPixel(locateImagePoint({ imgX: 900, imgY: 748.5 }))).toEqual(BACKGROUND);
});

test('hides what is outside the crop polygon', async () => {
  const cropPolygon = [
    [900, 600],
    [1300, 600],
    [1300, 900],
    [700, 900],
  ].map(([imgX, imgY]) => ({ imgX, imgY }));
  const view = { imageCenter: { imgX: 850, imgY: 750 }, zoom: 19, azimuthDeg: 37, cropPolygon };
  const { map, locateImagePoint } = await openOverlay(blackImage, view);

  const getPixel = await map.capturePixels();

  expect(getPixel(locateImagePoint({ imgX: 805, imgY: 750 }))).toEqual(BLACK);
  expect(getPixel(locateImagePoint({ imgX: 795, imgY: 750 }))).toEqual(BACKGROUND);
});

test('keeps the overlay under the fingers in the middle of a pinch', async () => {
  const imagePoint = { imgX: 300, imgY: 200 };
  const { map } = await openOverlay(blackImage, {
    imageCenter: imagePoint,
    zoom: 18,
    azimuthDeg: 37,
  });
  const touchscreen = await createTouchscreen(map.frame);

  await touchscreen.press([
    { x: 155, y: 300 },
    { x: 235, y: 300 },
  ]);
  await touchscreen.move([
    { x: 160, y: 350 },
    { x: 280, y: 350 },
  ]);

  const [drawnPoint] = await map.locateOverlayPoints('overlay', [imagePoint], { isMoving: true });
  expectNearPoint(drawnPoint, { x: 220, y: 350 });
});

test('requests no tile of a level that is still being built', async () => {
  const image = { ...blackImage.image, finestReadyLevel: 1 };
  const map = await openFileMap({ mode: 'image', image: SIZE });
  const fileNames = new Set();
  map.page.on('request', (request) => fileNames.add(request.url().split('/').at(-1)));

  await map.setProps({
    image: { ...SIZE, image },
    cameraRequest: { center: { imgX: 10, imgY: 10 }, zoom: 2 },
  });
  await map.waitForOverlay();

  expect([...fileNames]).toEqual(['overview.jpg', '1_0_0.jpg']);
});

describe('image mode', () => {
  test('shows the whole image at first', async () => {
    const map = await openFileMap({ mode: 'image', image: blackImage });

    const [topLeft, , bottomRight] = await map.locateOverlayPoints(
      undefined,
      listImageCorners(SIZE),
    );

    expect([topLeft.x, bottomRight.x].map(Math.round)).toEqual([24, 366]);
  });

  test('lets a drag bring a corner to the centre, and no further', async () => {
    const map = await openFileMap({ mode: 'image', image: blackImage });

    await map.drag({ x: 30, y: 100 }, { x: 380, y: 500 });

    expect((await map.getCamera()).center).toEqual({ imgX: 0, imgY: 0 });
  });

  test('centres a fractional pixel exactly', async () => {
    const center = { imgX: 1234.567, imgY: 89.012 };
    const map = await openFileMap({
      mode: 'image',
      image: blackImage,
      cameraRequest: { center, zoom: 3.3 },
    });

    expectNearPoint((await map.locateOverlayPoints(undefined, [center]))[0], { x: 195, y: 300 });
  });

  test('shows no paper at the seams of a PNG', async () => {
    const cameraRequest = { center: { imgX: 1024, imgY: 600 }, zoom: 0.3 };
    const map = await openFileMap({ mode: 'image', image: translucentImage, cameraRequest });
    await map.waitForOverlay();

    expect(measureSpread(listRedValues(await map.capturePixels()))).toBeLessThanOrEqual(4);
  });

  test('shows paper behind transparent pixels', async () => {
    const map = await openFileMap({ mode: 'image', image: lineImage });
    await map.waitForOverlay();

    expect((await map.capturePixels())({ x: 195, y: 250 })).toEqual([255, 255, 255]);
  });
});
