import { createDeviceControls } from './createDeviceControls.js';
import { createDeviceState } from './createDeviceState.js';
import { createFakeCamera } from './createFakeCamera.js';
import { createFakeClipboard } from './createFakeClipboard.js';
import { createFakeFilePicker } from './createFakeFilePicker.js';
import { createFakeFileStore } from './createFakeFileStore.js';
import { createFakeHaptics } from './createFakeHaptics.js';
import { createFakeImageProcessor } from './createFakeImageProcessor.js';
import { createFakeIncomingFiles } from './createFakeIncomingFiles.js';
import { createFakeKeyValueStore } from './createFakeKeyValueStore.js';
import { createFakeLocationProvider } from './createFakeLocationProvider.js';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor.js';
import { createFakeShareSheet } from './createFakeShareSheet.js';
import { createFakeSystem } from './createFakeSystem.js';
import { createFakeTileDownloader } from './createFakeTileDownloader.js';
import { createFakeWakeLock } from './createFakeWakeLock.js';
import { createMemoryTable } from './createMemoryTable.js';
import { createFakeImageBytes } from './fakeImageFormat.js';

export { createFakeImageBytes };

async function serveFakeTile() {
  const bytes = createFakeImageBytes({ widthPx: 256, heightPx: 256 });
  return { status: 200, contentType: 'image/png', cacheControl: null, bytes };
}

/**
 * Creates every platform driver except WebViewHost. The defaults keep everything in memory; the
 * preview passes the browser's storage, file chooser and tile renderer.
 */
export function createFakeDrivers({
  rootUri = 'file:///groundsheet',
  openTable = createMemoryTable,
  chooseFile = async () => null,
  serveTile = serveFakeTile,
} = {}) {
  const deviceState = createDeviceState();
  const fileStore = createFakeFileStore({
    deviceState,
    rootUri,
    infoTable: openTable('fileInfo'),
    contentTable: openTable('fileContent'),
  });
  const filePicker = createFakeFilePicker({ deviceState, fileStore, chooseFile });

  const drivers = {
    keyValueStore: createFakeKeyValueStore({ deviceState, table: openTable('keyValue') }),
    fileStore,
    filePicker,
    incomingFiles: createFakeIncomingFiles({ deviceState, fileStore }),
    camera: createFakeCamera({ deviceState, fileStore, filePicker }),
    imageProcessor: createFakeImageProcessor({ deviceState, fileStore }),
    locationProvider: createFakeLocationProvider({ deviceState }),
    networkMonitor: createFakeNetworkMonitor({ deviceState }),
    tileDownloader: createFakeTileDownloader({ deviceState, serveTile }),
    shareSheet: createFakeShareSheet({ deviceState, fileStore }),
    clipboard: createFakeClipboard({ deviceState }),
    haptics: createFakeHaptics({ deviceState }),
    wakeLock: createFakeWakeLock({ deviceState }),
    system: createFakeSystem({ deviceState }),
  };
  return { drivers, controls: createDeviceControls(deviceState), deviceState };
}
