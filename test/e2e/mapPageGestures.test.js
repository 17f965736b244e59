import { setUpFileMaps } from './support/openFileMap.js';
import { computeExpectedScreenPoint, expectNearPoint } from './support/referenceProjection.js';
import { createTouchscreen } from './support/touchscreen.js';
import { waitUntil } from './support/waitUntil.js';

const { openFileMap } = setUpFileMaps();

const CAMERA = { center: { lat: -33.86, lon: 151.21 }, zoom: 18.4, azimuthDeg: 37 };
const COORDINATE = { lat: -33.8597, lon: 151.2099 };
const MARKER = { id: 'marker', kind: 'vertex', point: COORDINATE };
const SCREEN_POINT = computeExpectedScreenPoint(CAMERA, COORDINATE);

function openRotatedMap(props) {
  const { azimuthDeg } = CAMERA;
  return openFileMap({ cameraRequest: CAMERA, azimuthDeg, isRotationEnabled: true, ...props });
}

const waitForEvent = (map, name) =>
  waitUntil(() => {
    expect(map.events[name]).not.toEqual([]);
    return map.events[name].at(-1);
  });

test('a tap reports the coordinate under the finger', async () => {
  const map = await openRotatedMap();
  await map.tap(SCREEN_POINT);
  const [point] = await waitForEvent(map, 'onTap');
  expectNearPoint(computeExpectedScreenPoint(CAMERA, point), SCREEN_POINT);
});

test('a long press reports its coordinate and no tap', async () => {
  const map = await openRotatedMap();
  await map.longPress(SCREEN_POINT);
  const [point] = await waitForEvent(map, 'onLongPress');
  expectNearPoint(computeExpectedScreenPoint(CAMERA, point), SCREEN_POINT);
  expect(map.events.onTap).toEqual([]);
});

test('a double tap zooms in around the finger and reports no tap', async () => {
  const map = await openRotatedMap();
  await (await createTouchscreen(map.frame)).tap(SCREEN_POINT, 2);
  const camera = await map.getCamera();
  expect(camera.zoom).toBeCloseTo(19.4, 6);
  expectNearPoint(computeExpectedScreenPoint(camera, COORDINATE), SCREEN_POINT);
  expect(map.events.onTap).toEqual([]);
});

test('a drag moves the map with the finger', async () => {
  const map = await openRotatedMap();
  await map.drag(SCREEN_POINT, { x: 300, y: 450 });
  expectNearPoint(computeExpectedScreenPoint(await map.getCamera(), COORDINATE), {
    x: 300,
    y: 450,
  });
});

test('a drag reports one pan', async () => {
  const map = await openRotatedMap();
  await map.drag(SCREEN_POINT, { x: 300, y: 450 });
  expect(map.events.onUserPan).toHaveLength(1);
});

test('a pinch with a slight twist zooms around the fingers and does not turn the map', async () => {
  const map = await openRotatedMap();
  await map.pinch(SCREEN_POINT, { scale: 2, angleDeg: 12 });
  const camera = await map.getCamera();
  expect(camera).toMatchObject({ zoom: expect.closeTo(19.4, 4), azimuthDeg: 37 });
  expectNearPoint(computeExpectedScreenPoint(camera, COORDINATE), SCREEN_POINT);
});

test('a twist turns the map around the fingers', async () => {
  const map = await openRotatedMap();
  await map.pinch(SCREEN_POINT, { angleDeg: -70 });
  const camera = await map.getCamera();
  expect(camera.azimuthDeg).toBeGreaterThan(60);
  expectNearPoint(computeExpectedScreenPoint(camera, COORDINATE), SCREEN_POINT);
});

test('a twist reports the bearing', async () => {
  const map = await openRotatedMap();
  await map.pinch(SCREEN_POINT, { angleDeg: -70 });
  const { azimuthDeg } = await map.getCamera();
  expect(await waitForEvent(map, 'onAzimuthChange')).toEqual([azimuthDeg]);
});

test('a twist does nothing while rotation is disabled', async () => {
  const map = await openRotatedMap({ isRotationEnabled: false });
  await map.pinch(SCREEN_POINT, { angleDeg: -70 });
  expect((await map.getCamera()).azimuthDeg).toBe(37);
});

test('a marker that is grabbed off centre moves by the drag and the map stays', async () => {
  const map = await openRotatedMap({ markers: [{ ...MARKER, isDraggable: true }] });
  const { x, y } = SCREEN_POINT;
  await map.drag({ x: x + 10, y }, { x: x + 70, y: y + 90 });
  await waitUntil(() => expect(map.events.onMarkerDrag.at(-1)[2]).toEqual({ isFinal: true }));
  expectNearPoint(computeExpectedScreenPoint(CAMERA, map.events.onMarkerDrag.at(-1)[1]), {
    x: x + 60,
    y: y + 90,
  });
  expect(map.events.onUserPan).toEqual([]);
});

test('a tap on a marker presses it and not the map', async () => {
  const map = await openRotatedMap({ markers: [MARKER] });
  await map.tap(SCREEN_POINT);
  expect(await waitForEvent(map, 'onMarkerPress')).toEqual(['marker']);
  expect(map.events.onTap).toEqual([]);
});

test('a marker without a press handler lets a tap through', async () => {
  const map = await openRotatedMap({ markers: [MARKER], onMarkerPress: undefined });
  await map.tap(SCREEN_POINT);
  expect(await waitForEvent(map, 'onTap')).toHaveLength(1);
});

test('the viewport corners are the coordinates at the corners of the view', async () => {
  const { viewportCorners } = await (await openRotatedMap()).getCamera();
  expectNearPoint(computeExpectedScreenPoint(CAMERA, viewportCorners[0]), { x: 0, y: 0 });
  expectNearPoint(computeExpectedScreenPoint(CAMERA, viewportCorners[2]), { x: 390, y: 600 });
});

test('getCamera completes an animated move', async () => {
  const map = await openRotatedMap();
  map.setProps({ cameraRequest: { center: COORDINATE, isAnimated: true } });
  const { center } = await map.bridge.getCamera();
  expect(center).toEqual({
    lat: expect.closeTo(COORDINATE.lat, 10),
    lon: expect.closeTo(COORDINATE.lon, 10),
  });
});

test('a request centres between the paddings', async () => {
  const map = await openRotatedMap({ markers: [MARKER], padding: { top: 100, bottom: 301 } });
  await map.setProps({ cameraRequest: { center: COORDINATE, isAnimated: true } });
  expectNearPoint(await map.locateMarker('marker'), { x: 195, y: 199.5 });
});

test('a change of padding moves no content', async () => {
  const map = await openRotatedMap({ markers: [MARKER] });
  await map.setProps({ padding: { bottom: 200 } });
  expectNearPoint(await map.locateMarker('marker'), SCREEN_POINT);
});

test('a reloaded page returns to the view that the user left', async () => {
  const map = await openRotatedMap({ markers: [MARKER] });
  await map.drag({ x: 100, y: 500 }, { x: 150, y: 540 });
  const pointBeforeReload = await map.locateMarker('marker');
  await map.page.reload();
  expectNearPoint(await map.locateMarker('marker'), pointBeforeReload);
});
