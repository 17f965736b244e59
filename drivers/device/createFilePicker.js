import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { readPickedPhoto } from './readPickedPhoto.js';

/** @returns {import('../driverTypes.js').FilePicker} */
export function createFilePicker() {
  return {
    async pickFile() {
      // A MIME filter would make GPX and LOC files unselectable.
      const { canceled, assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: true,
      });
      return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
    },
    // At quality 1 both systems copy the file without decoding it. Neither needs a permission.
    pickPhoto: async () =>
      readPickedPhoto(await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })),
  };
}
