import { storeInputFile } from './storeInputFile.js';

/** @returns {import('../../drivers/driverTypes.js').Camera} */
export function createFakeCamera({ deviceState, fileStore, filePicker }) {
  return {
    requestAccess: async () => deviceState.getState().cameraAccess,
    async takePhoto() {
      if (deviceState.getState().cameraAccess !== 'granted') {
        throw new Error('The camera permission is not granted.');
      }
      return filePicker.pickPhoto();
    },
    async takePendingPhoto() {
      const { pendingPhoto } = deviceState.getState();
      deviceState.setState({ pendingPhoto: null });
      return storeInputFile(fileStore, pendingPhoto);
    },
  };
}
