import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** @returns {import('../driverTypes.js').ShareSheet} */
export function createShareSheet() {
  return {
    async shareFile({ uri, mimeType, title }) {
      await shareAsync(uri, { mimeType, dialogTitle: title });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
