import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useRecordStore } from '../../storage/recordHooks.js';
import { createWaypoint } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createCacheWpt, createGpx, encodeText } from '../support/waypointFiles.js';

const GATE = createWaypoint({ name: 'Gate', lat: 47.6205, lon: -122.3493 });
const CACHE_FILE = { name: 'Caches.gpx', bytes: encodeText(createGpx(createCacheWpt())) };

async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

async function renderList(drivers) {
  const app = await renderApp({
    drivers,
    records: { waypoints: [GATE] },
    setUp: ({ controls }) => controls.setPosition({ lat: 47.61, lon: GATE.lon }),
  });
  await pressLabel('Waypoints');
  await screen.findByText('1.17 km');
  return app;
}

async function renderEditor(drivers) {
  const app = await renderList(drivers);
  fireEvent.press(screen.getByText('Gate'));
  await screen.findByText('Edit waypoint');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// An element's props are a new object each time its parent renders.

test('a GPS fix renders the distance and not the rest of the row', async () => {
  const { controls } = await renderList();
  const nameProps = screen.getByText('Gate').props;
  await act(async () => controls.setPosition({ lat: 47.6, lon: GATE.lon }));
  await screen.findByText('2.28 km');
  expect(screen.getByText('Gate').props).toBe(nameProps);
});

test('a heading update renders no text', async () => {
  const { controls } = await renderList();
  await act(async () => controls.setPosition(null));
  const distanceProps = screen.getByText('1.17 km').props;
  await act(async () => controls.setHeading({ headingDeg: 90 }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText('1.17 km').props).toBe(distanceProps);
});

describe('a failed save', () => {
  silenceWarnings();

  async function renderFailedSave() {
    const { drivers } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'North gate');
    jest.spyOn(drivers.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressLabel('Save');
  }

  test('names the cause', async () => {
    await renderFailedSave();
    expect(await screen.findByText('Not enough storage space')).toBeTruthy();
  });

  test('keeps the typed text', async () => {
    await renderFailedSave();
    await pressLabel('OK');
    expect(screen.getByLabelText('Name').props.value).toBe('North gate');
  });

  test('can be retried', async () => {
    await renderFailedSave();
    await pressLabel('OK');
    await pressLabel('Save');
    expect(await screen.findByText('North gate')).toBeTruthy();
  });
});

test('pressing Save and then "Save and navigate" at once adds one waypoint', async () => {
  await renderList();
  await pressLabel('Add waypoint');
  await pressLabel('Enter coordinates');
  fireEvent.changeText(await screen.findByLabelText('Latitude'), '47.5, 10.5');
  const buttons = ['Save', 'Save and navigate'].map((label) => screen.getByLabelText(label));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  expect(await screen.findAllByText('Waypoint 1')).toHaveLength(1);
});

describe('when the open waypoint is deleted elsewhere', () => {
  /** Returns the function that deletes the waypoint, through the store that the map receives. */
  async function renderDeletableEditor() {
    const onRender = jest.fn();
    function StoreProbe() {
      onRender(useRecordStore());
      return null;
    }
    await renderEditor({ MapView: StoreProbe });
    const [recordStore] = onRender.mock.lastCall;
    return () => act(() => recordStore.commit(() => ({ remove: { waypointIds: [GATE.id] } })));
  }

  test('an untouched form closes', async () => {
    const deleteWaypoint = await renderDeletableEditor();
    await deleteWaypoint();
    await screen.findByText('Add your first waypoint');
    expect(screen.queryByText('Edit waypoint')).toBeNull();
  });

  test('a changed form stays, and saving adds the waypoint again', async () => {
    const deleteWaypoint = await renderDeletableEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'North gate');
    await deleteWaypoint();
    await screen.findByText('This waypoint was deleted');
    await pressLabel('Save');
    expect(await screen.findByText('North gate')).toBeTruthy();
  });
});

describe('cancelling an import', () => {
  /** Resolves to the file store and the URI of the picked file. */
  async function renderCancelledImport() {
    const { drivers, controls } = await renderList();
    const { fileStore } = drivers;
    const { openReader } = fileStore;
    let resumeImport;
    const resumePromise = new Promise((resolve) => {
      resumeImport = resolve;
    });
    // The first reader identifies the file, and the second imports it.
    const openSpy = jest
      .spyOn(fileStore, 'openReader')
      .mockImplementationOnce(openReader)
      .mockImplementationOnce((uri) => resumePromise.then(() => openReader(uri)));
    controls.queuePickedFile(CACHE_FILE);
    await pressLabel('Import file');
    await pressLabel('Cancel');
    await act(async () => resumeImport());
    return { fileStore, pickedUri: openSpy.mock.calls[1][0] };
  }

  test('stores nothing', async () => {
    await renderCancelledImport();
    expect(await screen.findByPlaceholderText('Search 1 waypoint')).toBeTruthy();
  });

  test('removes the picked file', async () => {
    const { fileStore, pickedUri } = await renderCancelledImport();
    await waitFor(async () => expect(await fileStore.getFileInfo(pickedUri)).toBeNull());
  });
});
