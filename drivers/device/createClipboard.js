import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** @returns {import('../driverTypes.js').Clipboard} */
export function createClipboard() {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
