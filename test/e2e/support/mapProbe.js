// Reads what the map page has drawn, and touches it as a finger would. A point is { lat, lon }, or
// { imgX, imgY } in image mode. A screen point is { x, y } in CSS pixels of the map view.
import { computeAngleDifference, unwrapLongitude } from '../../../geodesy/angles.js';
import { applyHomography, computeHomography } from '../../../geodesy/homography.js';
import { projectToMercator } from '../../../geodesy/mercator.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { rotatePoint } from '../../../map/page/planeGeometry.js';
import { createTouchscreen } from './touchscreen.js';

const FINGER_OFFSET_PX = 50;
// Longer than the page waits for the second tap of a double tap.
const TAP_DELAY_MS = 300;
const LONG_PRESS_MS = 600;
// A finger that rests this long before it lifts leaves no inertia.
const RELEASE_DELAY_MS = 150;

// Runs in the page: asks for the camera as the app does, and intercepts the answer.
function queryCamera() {
  const channel = window.ReactNativeWebView;
  let camera;
  const { postMessage } = channel;
  channel.postMessage = (text) => ({ camera } = JSON.parse(text));
  window.dispatchEvent(new MessageEvent('message', { data: '{"type":"getCamera"}' }));
  channel.postMessage = postMessage;
  return { ...camera, width: window.innerWidth, height: window.innerHeight };
}

// Runs in the page. Returns null until the overlay has drawn all its tiles.
function readOverlayCanvas({ id, isMoving }) {
  const selector = id ? `[data-overlay-id="${id}"]` : '.overlay';
  const canvas = document.querySelector(
    isMoving ? `${selector} canvas` : `[aria-busy="false"] ${selector}[aria-busy="false"] canvas`,
  );
  if (!canvas) return null;
  const matrix = canvas.computedStyleMap().get('transform').toMatrix();
  const { offsetWidth: width, offsetHeight: height } = canvas;
  const screenCorners = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ]
    .map(([x, y]) => matrix.transformPoint({ x, y }))
    .map(({ x, y, w }) => ({ x: x / w, y: y / w }));
  const opacity = Number(getComputedStyle(canvas).opacity);
  return { imageCorners: JSON.parse(canvas.dataset.imageCorners), screenCorners, opacity };
}

function locateAnchor(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: element.matches('.pin') ? y + height : y + height / 2 };
}

function projectThroughCamera(camera, point) {
  const convertToPlane = ({ lat, lon, imgX, imgY }) =>
    'lat' in camera.center
      ? projectToMercator({ lat, lon: unwrapLongitude(lon, camera.center.lon) })
      : { x: imgX, y: imgY };
  const origin = convertToPlane(camera.center);
  const convertToOffset = (value) => {
    const { x, y } = convertToPlane(value);
    return { x: x - origin.x, y: y - origin.y };
  };
  const corners = camera.viewportCorners.map(convertToOffset);
  const homography = computeHomography(corners, listRectangleCorners(camera));
  return applyHomography(homography, convertToOffset(point));
}

function listFingerPoints(midpoint, { scale = 1, angleDeg = 0 } = {}) {
  const offset = rotatePoint({ x: FINGER_OFFSET_PX * scale, y: 0 }, angleDeg);
  return [-1, 1].map((sign) => ({
    x: midpoint.x + sign * offset.x,
    y: midpoint.y + sign * offset.y,
  }));
}

function createReaders(frame) {
  const waitForIdle = () => frame.locator('.scene[aria-busy="false"]').waitFor();

  async function getCamera() {
    await waitForIdle();
    return frame.evaluate(queryCamera);
  }

  async function locateElement(selector) {
    await frame.locator(selector).waitFor();
    await waitForIdle();
    return frame.locator(selector).evaluate(locateAnchor);
  }

  /** Waits until the overlay, or with no `id` the only image, has drawn all its visible tiles. */
  async function waitForOverlay(id, { isMoving } = {}) {
    return (await frame.waitForFunction(readOverlayCanvas, { id, isMoving })).jsonValue();
  }

  return {
    waitForIdle,
    waitForOverlay,
    /** Resolves to the MapCamera plus the view's `width` and `height`. */
    getCamera,
    /** Where `point` is according to the camera. A screen point is returned as it is. */
    locatePoint: async (point) =>
      'x' in point ? point : projectThroughCamera(await getCamera(), point),
    /** Where the overlay draws each of `imagePoints`, such as its corners. */
    async locateOverlayPoints(id, imagePoints, options) {
      const { imageCorners, screenCorners } = await waitForOverlay(id, options);
      const imageToScreen = computeHomography(imageCorners, screenCorners);
      return imagePoints.map(({ imgX, imgY }) =>
        applyHomography(imageToScreen, { x: imgX, y: imgY }),
      );
    },
    getOverlayOpacity: async (id) => (await waitForOverlay(id)).opacity,
    /** Bottom first. */
    listOverlayIds: () =>
      frame
        .locator('[data-overlay-id]')
        .evaluateAll((elements) =>
          elements
            .sort((a, b) => a.style.zIndex - b.style.zIndex)
            .map((each) => each.dataset.overlayId),
        ),
    locatePositionDot: () => locateElement('.position-dot'),
    locateMarker: (id) => locateElement(`[data-marker-id="${id}"]`),
    locatePin: (id) => locateElement(`[data-waypoint-id="${id}"]`),
    countPins: () => frame.locator('.pin, .cluster').count(),
    countBaseTiles: () => frame.locator('.leaflet-tile-loaded').count(),
    /** The kind of each line. */
    listLineKinds: () =>
      frame
        .locator('[data-line-id]')
        .evaluateAll((lines) => lines.map((line) => line.classList[0])),
  };
}

function createGestures(frame, { locatePoint, getCamera, waitForIdle }) {
  const locateMiddle = async () => locatePoint((await getCamera()).center);

  // The page's own timers keep their order with this one, however busy the computer is.
  const waitInPage = (durationMs) =>
    frame.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), durationMs);

  async function runTouches(performTouches) {
    const touchscreen = await createTouchscreen(frame);
    await performTouches(touchscreen);
    await touchscreen.release();
  }

  return {
    async tap(point) {
      const screenPoint = await locatePoint(point);
      await (await createTouchscreen(frame)).tap(screenPoint);
      await waitInPage(TAP_DELAY_MS);
    },

    longPress: (point) =>
      runTouches(async (touchscreen) => {
        await touchscreen.press([await locatePoint(point)]);
        await waitInPage(LONG_PRESS_MS);
      }),

    /** Pans the map, or moves the draggable marker at `from`. It leaves no inertia. */
    async drag(from, to) {
      const [start, end] = [await locatePoint(from), await locatePoint(to)];
      await runTouches(async (touchscreen) => {
        // Queued together, so that a busy computer cannot turn the press into a long press.
        await Promise.all([touchscreen.press([start]), touchscreen.move([end])]);
        await waitInPage(RELEASE_DELAY_MS);
      });
      await waitForIdle();
    },

    /** Spreads two fingers by `scale` and twists them clockwise by `angleDeg` around `point`. */
    async pinch(point, { scale, angleDeg }) {
      const midpoint = await locatePoint(point);
      await runTouches(async (touchscreen) => {
        await touchscreen.press(listFingerPoints(midpoint));
        await touchscreen.move(listFingerPoints(midpoint, { scale, angleDeg }));
      });
      await waitForIdle();
    },

    /** Sets the bearing with the two-finger gesture, about the middle of the map. */
    async rotateTo(azimuthDeg) {
      const midpoint = await locateMiddle();
      await runTouches(async (touchscreen) => {
        let angleDeg = 0;
        async function twistBy(changeDeg) {
          angleDeg += changeDeg;
          await touchscreen.move(listFingerPoints(midpoint, { angleDeg }), { stepCount: 1 });
        }
        await touchscreen.press(listFingerPoints(midpoint));
        for (let step = 0; step < 5; step += 1) await twistBy(8);
        const currentDeg = (await frame.evaluate(queryCamera)).azimuthDeg;
        const remainingDeg = computeAngleDifference(azimuthDeg, currentDeg);
        for (let step = 0; step < 4; step += 1) await twistBy(remainingDeg / 4);
      });
      await waitForIdle();
    },
  };
}

/** `frame` is the Playwright frame that runs the map page. */
export function createMapProbe(frame) {
  const readers = createReaders(frame);
  return { frame, ...readers, ...createGestures(frame, readers) };
}

/** Returns the probe of the topmost visible MapView, or of the one with this accessibility label. */
export async function findMap(page, accessibilityLabel) {
  const selector = accessibilityLabel ? `[title="${accessibilityLabel}"]` : '[src*="map-page"]';
  const iframe = page.locator(`iframe${selector}`).filter({ visible: true }).last();
  const probe = createMapProbe(await (await iframe.elementHandle()).contentFrame());
  await probe.waitForIdle();
  return probe;
}
