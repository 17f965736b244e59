import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

const FILE = { name: 'Trail map 50%.jpg', bytes: Uint8Array.of(1, 2, 3) };

async function loadInputFile({ fileStore }, { uri, name }) {
  expect(uri.startsWith(fileStore.getCacheUri(''))).toBe(true);
  return { name, bytes: await fileStore.readBytes(uri) };
}

describe.each(DRIVER_IMPLEMENTATIONS)('%s pickers', (_name, createDrivers) => {
  describe.each([
    ['filePicker', 'pickFile'],
    ['filePicker', 'pickPhoto'],
    ['camera', 'takePhoto'],
  ])('%s.%s', (driverName, functionName) => {
    test('gives a copy in the cache directory and the original name', async () => {
      const { drivers, controls } = createDrivers();
      controls.queuePickedFile(FILE);
      const inputFile = await drivers[driverName][functionName]();
      expect(await loadInputFile(drivers, inputFile)).toEqual(FILE);
    });

    test('resolves to null when the user cancels', async () => {
      const { drivers, controls } = createDrivers();
      controls.queuePickedFile(null);
      expect(await drivers[driverName][functionName]()).toBeNull();
    });

    test('rejects when the system fails', async () => {
      const { drivers, controls } = createDrivers();
      controls.queuePickedFile({ errorMessage: 'The provider is offline' });
      await expect(drivers[driverName][functionName]()).rejects.toThrow('The provider is offline');
    });
  });

  test.each(['granted', 'denied'])('camera access reports %s', async (access) => {
    const { drivers, controls } = createDrivers();
    controls.setCameraAccess(access);
    expect(await drivers.camera.requestAccess()).toBe(access);
  });

  test('a pending photo is returned once', async () => {
    const { drivers, controls } = createDrivers();
    controls.setPendingPhoto(FILE);
    expect(await loadInputFile(drivers, await drivers.camera.takePendingPhoto())).toEqual(FILE);
    expect(await drivers.camera.takePendingPhoto()).toBeNull();
  });
});

describe.each(DRIVER_IMPLEMENTATIONS)('%s incomingFiles', (_name, createDrivers) => {
  function receiveFile({ incomingFiles }) {
    let unsubscribe;
    return new Promise((resolve, reject) => {
      unsubscribe = incomingFiles.subscribe(resolve, reject);
    }).finally(() => unsubscribe());
  }

  test('the file that launched the app is reported', async () => {
    const { drivers, controls } = createDrivers();
    controls.sendIncomingFile(FILE);
    expect(await loadInputFile(drivers, await receiveFile(drivers))).toEqual(FILE);
  });

  test('a file that arrives while the app runs is reported', async () => {
    const { drivers, controls } = createDrivers();
    const filePromise = receiveFile(drivers);
    controls.sendIncomingFile(FILE);
    expect(await loadInputFile(drivers, await filePromise)).toEqual(FILE);
  });

  test('a later subscription does not receive the same file again', async () => {
    const { drivers, controls } = createDrivers();
    controls.sendIncomingFile(FILE);
    await receiveFile(drivers);
    const filePromise = receiveFile(drivers);
    controls.sendIncomingFile({ ...FILE, name: 'second.gpx' });
    expect((await filePromise).name).toBe('second.gpx');
  });
});
