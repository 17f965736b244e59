import { createCamera } from '../../../map/page/camera.js';
import { MAP_SPACE } from '../../../map/page/spaces.js';

const CENTER = { lat: 47.5, lon: 10.5 };

function setUpCamera(azimuthDeg = 0) {
  const size = { width: 390, height: 844 };
  const camera = createCamera({
    space: MAP_SPACE,
    size,
    padding: {},
    azimuthDeg,
    onChange: () => {},
  });
  camera.applyRequest({ center: CENTER, zoom: 15 });
  return camera;
}

function advanceTime(camera, durationMs) {
  jest.advanceTimersByTime(durationMs);
  camera.advance();
  return camera.getViewport();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request without a zoom keeps the zoom that a running move is heading for', () => {
  const camera = setUpCamera();
  camera.applyRequest({ center: CENTER, zoom: 18, isAnimated: true });
  advanceTime(camera, 50);
  camera.applyRequest({ center: CENTER, isAnimated: true });
  expect(advanceTime(camera, 1000).zoom).toBe(18);
});

test('an animated zoom keeps its anchor still on the way', () => {
  const camera = setUpCamera(37);
  const anchor = camera.getViewport().unprojectPoint({ x: 40, y: 700 });
  camera.zoomAround({ x: 40, y: 700 }, 1, { isAnimated: true });
  expect(advanceTime(camera, 90).projectPoint(anchor)).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(700),
  });
});

test('a turn takes the short way across north', () => {
  const camera = setUpCamera(350);
  camera.turnTo(10);
  expect(advanceTime(camera, 125).azimuthDeg).toBeLessThan(10);
});

test('inertia carries the map along the finger on a rotated map', () => {
  const camera = setUpCamera(37);
  camera.endGesture({ x: 1, y: 0 });
  const { x, y } = advanceTime(camera, 1000).projectPoint(CENTER);
  expect(x).toBeGreaterThan(300);
  expect(y).toBeCloseTo(422);
});

test('finishing motions stops inertia where it is', () => {
  const camera = setUpCamera();
  camera.endGesture({ x: 1, y: 0 });
  const { center } = advanceTime(camera, 100);
  camera.finishMotions();
  expect(advanceTime(camera, 1000).center).toEqual(center);
});
