import { createCamera } from './createCamera.js';
import { createClipboard } from './createClipboard.js';
import { createFilePicker } from './createFilePicker.js';
import { createFileStore } from './createFileStore.js';
import { createHaptics } from './createHaptics.js';
import { createImageProcessor } from './createImageProcessor.js';
import { createIncomingFiles } from './createIncomingFiles.js';
import { createKeyValueStore } from './createKeyValueStore.js';
import { createLocationProvider } from './createLocationProvider.js';
import { createNetworkMonitor } from './createNetworkMonitor.js';
import { createShareSheet } from './createShareSheet.js';
import { createSystem } from './createSystem.js';
import { createTileDownloader } from './createTileDownloader.js';
import { createWakeLock } from './createWakeLock.js';
import { createWebViewHost } from './createWebViewHost.js';

/** @returns {import('../driverTypes.js').PlatformDrivers} */
export function createDeviceDrivers() {
  const fileStore = createFileStore();
  const system = createSystem();
  return {
    keyValueStore: createKeyValueStore(),
    fileStore,
    filePicker: createFilePicker(),
    incomingFiles: createIncomingFiles({ fileStore, system }),
    camera: createCamera(),
    imageProcessor: createImageProcessor({ fileStore }),
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    tileDownloader: createTileDownloader(),
    shareSheet: createShareSheet(),
    clipboard: createClipboard(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    system,
    WebViewHost: createWebViewHost({ fileStore }),
  };
}
