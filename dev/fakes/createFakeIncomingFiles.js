import { subscribeToField } from './createDeviceState.js';
import { storeInputFile } from './storeInputFile.js';

/**
 * A file that is sent before the first subscription stands for the file that launched the app.
 * @returns {import('../../drivers/driverTypes.js').IncomingFiles}
 */
export function createFakeIncomingFiles({ deviceState, fileStore }) {
  return {
    subscribe(onFile, onError) {
      function deliverFiles(files) {
        if (files.length === 0) return;
        deviceState.setState({ incomingFiles: [] });
        files.forEach((file) => storeInputFile(fileStore, file).then(onFile, onError));
      }
      deliverFiles(deviceState.getState().incomingFiles);
      return subscribeToField(deviceState, 'incomingFiles', deliverFiles);
    },
  };
}
