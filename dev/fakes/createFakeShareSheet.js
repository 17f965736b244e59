import { appendToField } from './createDeviceState.js';

/** @returns {import('../../drivers/driverTypes.js').ShareSheet} */
export function createFakeShareSheet({ deviceState, fileStore }) {
  return {
    async shareFile({ uri, mimeType, title }) {
      const name = decodeURIComponent(uri.split('/').pop());
      const bytes = await fileStore.readBytes(uri);
      appendToField(deviceState, 'sharedItems', { name, mimeType, title, bytes });
    },
    shareText: async (text) => appendToField(deviceState, 'sharedItems', { text }),
  };
}
