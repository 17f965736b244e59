import { Dimensions } from 'react-native';

import { addAppDrivers } from '../../shell/addAppDrivers.js';
import { createPreviewDrivers } from './createPreviewDrivers.js';
import { startFileServiceWorker } from './startFileServiceWorker.js';

/** Switches the layouts that depend on the text size. Call it before the app mounts. */
function setFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
}

/** Resolves to the app's drivers, after publishing them for the panel and the end-to-end tests. */
export async function startPreview() {
  const {
    drivers: platformDrivers,
    controls: deviceControls,
    deviceState,
  } = createPreviewDrivers();
  await startFileServiceWorker();
  const drivers = addAppDrivers(platformDrivers);

  /** `tileSource` is 'sample', 'live' or a URL template with {z}, {x} and {y}. */
  async function setTileSource(tileSource) {
    deviceState.setState({ tileSource });
    await drivers.tileCache.clear();
  }

  const controls = { ...deviceControls, setTileSource, setFontScale };
  Object.assign(window, { previewDrivers: drivers, previewControls: controls });
  window.parent.dispatchEvent(
    new CustomEvent('previewstart', { detail: { controls, deviceState } }),
  );
  await window.beforePreviewStart?.();
  return drivers;
}
