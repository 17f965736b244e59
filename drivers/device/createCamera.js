import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { readPickedPhoto } from './readPickedPhoto.js';

/** @returns {import('../driverTypes.js').Camera} */
export function createCamera() {
  return {
    requestAccess: async () =>
      (await requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
    takePhoto: async () =>
      readPickedPhoto(await launchCameraAsync({ mediaTypes: ['images'], quality: 1 })),
    async takePendingPhoto() {
      const result = await getPendingResultAsync();
      return result ? readPickedPhoto(result) : null;
    },
  };
}
