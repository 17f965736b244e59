// Behaviour of the native libraries that the fake drivers lack, so no contract test covers it.

import { Platform } from 'react-native';

import { createFakeImageBytes } from '../../../dev/fakes/fakeImageFormat.js';
import { createMockedDeviceDrivers } from '../driverImplementations.js';
import { deliverUrl } from '../mocks/expoLinking.js';
import { CACHE_PATH, DOCUMENT_PATH, mockPhone, putMockFile } from '../mocks/mockPhone.js';

let drivers;
let controls;

beforeEach(() => {
  ({ drivers, controls } = createMockedDeviceDrivers());
});

describe('location', () => {
  async function readHeading(nativeFields) {
    const onReading = jest.fn();
    await drivers.locationProvider.watchHeading(onReading, jest.fn());
    mockPhone.nativeOverrides = nativeFields;
    controls.setHeading({ headingDeg: 3, accuracy: 3 });
    return onReading.mock.lastCall[0];
  }

  test('a true heading that a westerly declination made negative is wrapped', async () => {
    expect((await readHeading({ trueHeading: -10 })).trueHeadingDeg).toBe(350);
  });

  test("Android's no-contact sensor status is the lowest accuracy", async () => {
    expect((await readHeading({ accuracy: -1 })).accuracy).toBe(0);
  });

  test("iOS's negative accuracy is unknown", async () => {
    const onFix = jest.fn();
    await drivers.locationProvider.watchPosition(onFix, jest.fn());
    controls.setPosition({ lat: 1, lon: 2, accuracyM: -1 });
    expect(onFix.mock.lastCall[0].accuracyM).toBeNull();
  });

  test("a fix is dated by the phone's clock, which only iOS does itself", async () => {
    const onFix = jest.fn();
    await drivers.locationProvider.watchPosition(onFix, jest.fn());
    const startMs = Date.now();
    controls.setPosition({ lat: 1, lon: 2, accuracyM: 4, ageMs: 3_600_000 });
    expect(onFix.mock.lastCall[0].timestamp >= startMs).toBe(Platform.OS === 'android');
  });

  test('the reason of a failed watch arrives as an Error', async () => {
    const onError = jest.fn();
    await drivers.locationProvider.watchPosition(jest.fn(), onError);
    mockPhone.reportLocationError('Location services are disabled');
    expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
  });

  test('the location switch opens the nearest settings page that the system links to', async () => {
    await drivers.system.openLocationSettings();
    const expectedPage = Platform.select({ android: 'location', ios: 'permission' });
    expect(controls.getCallLog().openedSettings).toEqual([expectedPage]);
  });
});

describe('incoming files', () => {
  function receiveUrl(url) {
    deliverUrl(url);
    return new Promise((resolve, reject) => drivers.incomingFiles.subscribe(resolve, reject));
  }

  test('an Inbox copy is deleted', async () => {
    const url = putMockFile(`${DOCUMENT_PATH}/Inbox/map.pdf`, Uint8Array.of(1));
    await receiveUrl(url);
    expect(await drivers.fileStore.getFileInfo(url)).toBeNull();
  });

  test('a file outside the Inbox is not moved', async () => {
    const url = putMockFile('/app/shared/map.pdf', Uint8Array.of(1));
    await receiveUrl(url);
    expect(await drivers.fileStore.getFileInfo(url)).toMatchObject({ size: 1 });
  });

  test('a display name never becomes part of the path of the copy', async () => {
    const url = 'content://mail/attachment/7';
    mockPhone.providedContent.set(url, Uint8Array.of(1));
    const { uri } = await receiveUrl(`${url}#displayName=..%2Fdocuments%2Fmap.pdf`);
    expect(uri).toMatch(/^file:\/\/\/app\/cache\/[\w-]+$/);
  });

  test.each([
    ['content://storage/document/primary%3ADownload%2FLake%20map.pdf', 'Lake map.pdf'],
    ['content://media/external/downloads/1000041', 'Imported file'],
  ])('without a display name, %s is named "%s"', async (url, expectedName) => {
    mockPhone.providedContent.set(url, Uint8Array.of(1));
    expect((await receiveUrl(url)).name).toBe(expectedName);
  });

  test('a content URI that cannot be read is reported as an error', async () => {
    await expect(receiveUrl('content://mail/attachment/7')).rejects.toThrow();
  });

  test("the development client's launch link is not a file", async () => {
    deliverUrl('exp+groundsheet://expo-development-client/');
    const filePromise = new Promise((resolve, reject) =>
      drivers.incomingFiles.subscribe(resolve, reject),
    );
    controls.sendIncomingFile({ name: 'map.pdf', bytes: Uint8Array.of(1) });
    expect((await filePromise).name).toBe('map.pdf');
  });
});

describe('images', () => {
  function decodeImage(size) {
    const uri = putMockFile(`${CACHE_PATH}/input`, createFakeImageBytes(size));
    return drivers.imageProcessor.decodeImage(uri, { maxSidePx: 8000 });
  }

  test('a large reduction goes in steps of at most a half', async () => {
    const image = await decodeImage({ widthPx: 8000, heightPx: 6000 });
    await image.resize({ widthPx: 1000, heightPx: 750 });
    expect(mockPhone.resizeSteps.map(({ width }) => width)).toEqual([4000, 2000, 1000]);
  });

  test("saving leaves no file in the manipulator's directory", async () => {
    const { fileStore } = drivers;
    const image = await decodeImage({ widthPx: 64, heightPx: 64 });
    await image.save(fileStore.getDocumentUri('tile.png'), { format: 'png' });
    expect(await fileStore.listDirectory(fileStore.getCacheUri('ImageManipulator'))).toEqual([]);
  });

  test('a camera photo without a file name gets one', async () => {
    controls.queuePickedFile({ name: null, bytes: Uint8Array.of(1) });
    expect((await drivers.camera.takePhoto()).name).toBe('Photo.jpg');
  });
});

describe('network', () => {
  test("a tile request's User-Agent names the app", async () => {
    await drivers.tileDownloader.downloadTile('https://tiles.example/0/0/0.png', {});
    expect(mockPhone.lastRequest.headers).toEqual({
      'User-Agent': 'Groundsheet/1.0.0 (org.example.app)',
    });
  });

  test('a tile request sends no cookie', async () => {
    await drivers.tileDownloader.downloadTile('https://tiles.example/0/0/0.png', {});
    expect(mockPhone.lastRequest.credentials).toBe('omit');
  });

  test('an unknown connection state counts as connected', () => {
    const onChange = jest.fn();
    controls.setConnected(null);
    drivers.networkMonitor.subscribe(onChange);
    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test("the library's reachability request is switched off", () => {
    expect(mockPhone.netInfoConfiguration.reachabilityShouldRun()).toBe(false);
  });
});
