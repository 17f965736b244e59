import { setUpFileMaps } from './support/openFileMap.js';
import { computeExpectedScreenPoint, expectNearPoint } from './support/referenceProjection.js';
import { createTouchscreen } from './support/touchscreen.js';
import { waitUntil } from './support/waitUntil.js';

const { openFileMap } = setUpFileMaps();

const CAMERA = { center: { lat: -33.86, lon: 151.21 }, zoom: 18.4, azimuthDeg: 37 };
const SPOT = { lat: -33.8597, lon: 151.2099 };
const SPOT_MARKER = { id: 'spot', kind: 'vertex', point: SPOT };
const SPOT_ON_SCREEN = computeExpectedScreenPoint(CAMERA, SPOT);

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
  await map.tap(SPOT_ON_SCREEN);
  const [point] = await waitForEvent(map, 'onTap');
  expectNearPoint(computeExpectedScreenPoint(CAMERA, point), SPOT_ON_SCREEN);
});

test('a long press reports its coordinate and no tap', async () => {
  const map = await openRotatedMap();
  await map.longPress(SPOT_ON_SCREEN);
  const [point] = await waitForEvent(map, 'onLongPress');
  expectNearPoint(computeExpectedScreenPoint(CAMERA, point), SPOT_ON_SCREEN);
  expect(map.events.onTap).toEqual([]);
});

test('a double tap zooms in around the finger and reports no tap', async () => {
  const map = await openRotatedMap();
  await (await createTouchscreen(map.frame)).tap(SPOT_ON_SCREEN, 2);
  const camera = await map.getCamera();
  expect(camera.zoom).toBeCloseTo(19.4, 6);
  expectNearPoint(computeExpectedScreenPoint(camera, SPOT), SPOT_ON_SCREEN);
  expect(map.events.onTap).toEqual([]);
});

test('a drag carries the map with the finger and reports one pan', async () => {
  const map = await openRotatedMap();
  await map.drag(SPOT_ON_SCREEN, { x: 300, y: 450 });
  expectNearPoint(computeExpectedScreenPoint(await map.getCamera(), SPOT), { x: 300, y: 450 });
  expect(map.events.onUserPan).toHaveLength(1);
});

test('a pinch with a slight twist zooms around the fingers and does not turn the map', async () => {
  const map = await openRotatedMap();
  await map.pinch(SPOT_ON_SCREEN, { scale: 2, angleDeg: 12 });
  const camera = await map.getCamera();
  expect(camera).toMatchObject({ zoom: expect.closeTo(19.4, 4), azimuthDeg: 37 });
  expectNearPoint(computeExpectedScreenPoint(camera, SPOT), SPOT_ON_SCREEN);
});

test('a twist turns the map around the fingers and reports the bearing', async () => {
  const map = await openRotatedMap();
  await map.pinch(SPOT_ON_SCREEN, { angleDeg: -70 });
  const camera = await map.getCamera();
  expect(camera.azimuthDeg).toBeGreaterThan(60);
  expect(await waitForEvent(map, 'onBearingChange')).toEqual([camera.azimuthDeg]);
  expectNearPoint(computeExpectedScreenPoint(camera, SPOT), SPOT_ON_SCREEN);
});

test('a twist does nothing while rotation is disabled', async () => {
  const map = await openRotatedMap({ isRotationEnabled: false });
  await map.pinch(SPOT_ON_SCREEN, { angleDeg: -70 });
  expect((await map.getCamera()).azimuthDeg).toBe(37);
});

test('a marker that is grabbed off centre moves by the drag and the map stays', async () => {
  const map = await openRotatedMap({ markers: [{ ...SPOT_MARKER, isDraggable: true }] });
  const { x, y } = SPOT_ON_SCREEN;
  await map.drag({ x: x + 10, y }, { x: x + 70, y: y + 90 });
  await waitUntil(() => expect(map.events.onMarkerDrag.at(-1)[2]).toEqual({ isFinal: true }));
  expectNearPoint(computeExpectedScreenPoint(CAMERA, map.events.onMarkerDrag.at(-1)[1]), {
    x: x + 60,
    y: y + 90,
  });
  expect(map.events.onUserPan).toEqual([]);
});

test('a tap on a marker presses it and not the map', async () => {
  const map = await openRotatedMap({ markers: [SPOT_MARKER] });
  await map.tap(SPOT_ON_SCREEN);
  expect(await waitForEvent(map, 'onMarkerPress')).toEqual(['spot']);
  expect(map.events.onTap).toEqual([]);
});

test('a marker without a press handler lets a tap through', async () => {
  const map = await openRotatedMap({ markers: [SPOT_MARKER], onMarkerPress: undefined });
  await map.tap(SPOT_ON_SCREEN);
  expect(await waitForEvent(map, 'onTap')).toHaveLength(1);
});

test('the viewport corners are the coordinates at the corners of the view', async () => {
  const { viewportCorners } = await (await openRotatedMap()).getCamera();
  expectNearPoint(computeExpectedScreenPoint(CAMERA, viewportCorners[0]), { x: 0, y: 0 });
  expectNearPoint(computeExpectedScreenPoint(CAMERA, viewportCorners[2]), { x: 390, y: 600 });
});

test('getCamera completes an animated move', async () => {
  const map = await openRotatedMap();
  map.setProps({ cameraRequest: { center: SPOT, isAnimated: true } });
  const { center } = await map.bridge.getCamera();
  expect(center).toEqual({ lat: expect.closeTo(SPOT.lat, 10), lon: expect.closeTo(SPOT.lon, 10) });
});

test('a request centres between the paddings', async () => {
  const map = await openRotatedMap({ markers: [SPOT_MARKER], padding: { top: 100, bottom: 301 } });
  await map.setProps({ cameraRequest: { center: SPOT, isAnimated: true } });
  expectNearPoint(await map.locateMarker('spot'), { x: 195, y: 199.5 });
});

test('a change of padding moves no content', async () => {
  const map = await openRotatedMap({ markers: [SPOT_MARKER] });
  await map.setProps({ padding: { bottom: 200 } });
  expectNearPoint(await map.locateMarker('spot'), SPOT_ON_SCREEN);
});

test('a reloaded page returns to the view that the user left', async () => {
  const map = await openRotatedMap({ markers: [SPOT_MARKER] });
  await map.drag({ x: 100, y: 500 }, { x: 150, y: 540 });
  const pointBeforeReload = await map.locateMarker('spot');
  await map.page.reload();
  expectNearPoint(await map.locateMarker('spot'), pointBeforeReload);
});
