import { subscribeToField } from '../fakes/createDeviceState.js';
import { createFakeDrivers } from '../fakes/createFakeDrivers.js';
import { createSampleFile } from '../sample/createSampleFile.js';
import { chooseBrowserFile } from './chooseBrowserFile.js';
import { createCanvasImageProcessor } from './createCanvasImageProcessor.js';
import { createIframeHost } from './createIframeHost.js';
import { downloadFile } from './downloadFile.js';
import { openIndexedDbTable } from './openIndexedDbTable.js';
import { persistDeviceState } from './persistDeviceState.js';
import { servePreviewTile } from './servePreviewTile.js';
import { FILES_ROOT_URI } from './startFileServiceWorker.js';

function restartApp() {
  window.location.reload();
}

/** The fake drivers, backed by the browser's storage, file chooser, canvas and iframe. */
export function createPreviewDrivers() {
  const { drivers, controls, deviceState } = createFakeDrivers({
    rootUri: FILES_ROOT_URI,
    openTable: openIndexedDbTable,
    chooseFile: chooseBrowserFile,
    serveTile: (url, options) => servePreviewTile(url, deviceState.getState().tileSource, options),
  });
  const { fileStore, keyValueStore } = drivers;

  deviceState.setState({ tileSource: 'sample' });
  persistDeviceState(deviceState);
  subscribeToField(deviceState, 'sharedItems', (items) => {
    if (items.at(-1).bytes) downloadFile(items.at(-1));
  });

  async function reset() {
    await keyValueStore.removeItems(await keyValueStore.listKeys());
    await fileStore.remove(FILES_ROOT_URI);
    localStorage.clear();
    restartApp();
  }

  return {
    deviceState,
    drivers: {
      ...drivers,
      imageProcessor: createCanvasImageProcessor({ fileStore }),
      WebViewHost: createIframeHost({ deviceState }),
    },
    controls: {
      ...controls,
      getSampleFile: createSampleFile,
      restartApp,
      reset,
    },
  };
}
