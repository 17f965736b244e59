import { storeInputFile } from './storeInputFile.js';

/**
 * Picks the next queued file, or else the one that `chooseFile(mimeTypeFilter)` resolves to.
 * @returns {import('../../drivers/driverTypes.js').FilePicker}
 */
export function createFakeFilePicker({ deviceState, fileStore, chooseFile }) {
  async function pickNextFile(mimeTypeFilter) {
    const { pickedFiles } = deviceState.getState();
    deviceState.setState({ pickedFiles: pickedFiles.slice(1) });
    const file = pickedFiles.length > 0 ? pickedFiles[0] : await chooseFile(mimeTypeFilter);
    return storeInputFile(fileStore, file);
  }

  return { pickFile: () => pickNextFile(''), pickPhoto: () => pickNextFile('image/*') };
}
