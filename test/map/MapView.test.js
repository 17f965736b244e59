import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { DriversContext } from '../../drivers/DriversContext.js';
import MapView from '../../map/MapView.js';
import { createTileCache } from '../../map/services/tileCache.js';
import { RecordStoreContext } from '../../storage/recordHooks.js';
import { openRecordStore } from '../../storage/recordStore.js';
import DialogProvider from '../../ui/dialogs/DialogProvider.js';
import { createWaypoint } from '../support/records.js';

const CENTER = { lat: 47.5, lon: 10.5 };
const CAMERA = { center: { lat: 48, lon: 11 }, zoom: 15.5, azimuthDeg: 0, viewportCorners: [] };

async function renderMapView(initialProps = {}, setUp) {
  const { drivers: platformDrivers, controls } = createFakeDrivers();
  const recordStore = await openRecordStore(platformDrivers);
  const messages = [];
  function WebViewHost({ ref, ...hostProps }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => messages.push(JSON.parse(text)) }));
    return <View {...hostProps} />;
  }
  const drivers = { ...platformDrivers, WebViewHost, tileCache: createTileCache(platformDrivers) };
  const createTree = (props) => (
    <DriversContext value={drivers}>
      <RecordStoreContext value={recordStore}>
        <DialogProvider>
          <MapView accessibilityLabel="Map" {...initialProps} {...props} />
        </DialogProvider>
      </RecordStoreContext>
    </DriversContext>
  );
  setUp?.(controls);
  render(createTree());
  await act(async () => {});
  return {
    controls,
    takeMessages: () => messages.splice(0),
    setProps: (props) => screen.rerender(createTree(props)),
  };
}

async function firePageEvent(name, message) {
  const host = await screen.findByLabelText('Map');
  await act(async () => fireEvent(host, name, JSON.stringify(message)));
}

const startPage = () => firePageEvent('message', { type: 'ready' });
const terminatePage = () => firePageEvent('terminate');

afterEach(() => jest.restoreAllMocks());

test('sends nothing before the page is ready', async () => {
  const map = await renderMapView({ cameraRequest: { center: CENTER } });
  map.setProps({ units: 'imperial' });
  expect(map.takeMessages()).toEqual([]);
});

test('sends its latest state when the page is ready', async () => {
  const map = await renderMapView({ cameraRequest: { center: CENTER } });
  map.setProps({ units: 'imperial' });
  await startPage();
  expect(map.takeMessages()).toMatchObject([
    { props: { units: 'imperial' }, cameraRequest: { center: CENTER } },
  ]);
});

test('sends only the props whose values changed', async () => {
  const map = await renderMapView({ padding: { top: 10 }, cameraRequest: { center: CENTER } });
  await startPage();
  map.takeMessages();
  map.setProps({ padding: { top: 10 }, headingDeg: 90 });
  expect(map.takeMessages()).toEqual([{ type: 'update', props: { headingDeg: 90 } }]);
});

test('sends an equal camera request again when its identity changes', async () => {
  const map = await renderMapView({ cameraRequest: { center: CENTER } });
  await startPage();
  map.takeMessages();
  map.setProps({ cameraRequest: { center: CENTER } });
  expect(map.takeMessages()).toMatchObject([{ cameraRequest: { center: CENTER } }]);
});

test('replays its state and the last camera after the page is killed', async () => {
  const waypoint = createWaypoint();
  const map = await renderMapView({
    waypoints: [waypoint],
    headingDeg: 90,
    cameraRequest: { center: CENTER },
  });
  await startPage();
  await firePageEvent('message', { type: 'cameraChange', camera: CAMERA });
  await terminatePage();
  map.takeMessages();
  await startPage();
  const [update, waypointBatch] = map.takeMessages();
  expect(update).toMatchObject({
    props: { headingDeg: 90 },
    cameraRequest: { center: CAMERA.center, zoom: 15.5 },
  });
  expect(waypointBatch.rows[0][0]).toBe(waypoint.id);
});

test('answers getCamera from the page that replaces a killed one', async () => {
  const ref = createRef();
  const map = await renderMapView({ ref });
  await startPage();
  const camera = ref.current.getCamera();
  await terminatePage();
  map.takeMessages();
  await startPage();
  expect(map.takeMessages().at(-1)).toEqual({ type: 'getCamera' });
  await firePageEvent('message', { type: 'cameraResponse', camera: CAMERA });
  expect(await camera).toEqual(CAMERA);
});

describe('after four terminations in a minute', () => {
  async function renderFailedMapView(props) {
    await renderMapView(props);
    for (let count = 0; count < 4; count += 1) await terminatePage();
  }

  test('shows a failure instead of restarting', async () => {
    await renderFailedMapView();
    expect(screen.getByText('The map could not be shown')).toBeOnTheScreen();
  });

  test('rejects getCamera', async () => {
    const ref = createRef();
    await renderFailedMapView({ ref });
    await expect(ref.current.getCamera()).rejects.toMatchObject({ code: 'mapUnavailable' });
  });
});

test('keeps restarting after terminations that are far apart', async () => {
  await renderMapView();
  for (let count = 0; count < 6; count += 1) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    await terminatePage();
  }
  expect(await screen.findByLabelText('Map')).toBeOnTheScreen();
});

test('names a full disk that prevents installing the page', async () => {
  await renderMapView({}, (controls) => controls.setFreeByteCount(0));
  expect(await screen.findByText(/Free some storage space/)).toBeOnTheScreen();
});

test('tells the page to retry its tiles when the connection returns', async () => {
  const map = await renderMapView({}, (controls) => controls.setConnected(false));
  await startPage();
  map.takeMessages();
  map.controls.setConnected(true);
  expect(map.takeMessages()).toEqual([{ type: 'retryTiles' }]);
});
