import { computeCrc32 } from '../../formats/zip/crc32.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { createImagePath, createTemporaryPath } from '../../storage/overlayPaths.js';
import { attemptCleanup, explainWriteFailure } from '../../storage/writeFailure.js';

/**
 * @typedef {{ uri: string, extension: string, widthPx: number, heightPx: number }} EncodedImage
 * @typedef {{ filePath: string, widthPx: number, heightPx: number, imageCrc32: number }} StoredImage
 *
 * @typedef {object} ImportWorkspace
 * @property {(extension: string) => string} createTemporaryUri
 * @property {(image: EncodedImage, taskOptions: object) => Promise<StoredImage>} storeImage Moves a
 *   complete temporary file to a new name in the documents directory.
 */

/**
 * Runs `task`, whose last step commits the overlays. Temporary files are always removed, and stored
 * images are removed when the task fails.
 * @template T
 * @param {(workspace: ImportWorkspace) => Promise<T>} task
 */
export async function withImportWorkspace({ fileStore, system }, task) {
  const workspaceId = system.createUuid();
  const storedUris = [];

  function createTemporaryUri(extension) {
    const fileName = `${system.createUuid()}.${extension}`;
    return fileStore.getCacheUri(createTemporaryPath(workspaceId, fileName));
  }

  async function storeImage({ uri, extension, widthPx, heightPx }, taskOptions) {
    const imageCrc32 = await withFileReader(fileStore, uri, (reader) =>
      computeCrc32(reader, taskOptions),
    );
    const filePath = createImagePath(system.createUuid(), extension);
    storedUris.push(fileStore.getDocumentUri(filePath));
    await fileStore.moveFile(uri, storedUris.at(-1));
    return { filePath, widthPx, heightPx, imageCrc32 };
  }

  try {
    return await task({ createTemporaryUri, storeImage });
  } catch (error) {
    await attemptCleanup(() => Promise.all(storedUris.map((uri) => fileStore.remove(uri))));
    throw explainWriteFailure(error);
  } finally {
    const directoryUri = fileStore.getCacheUri(createTemporaryPath(workspaceId));
    await attemptCleanup(() => fileStore.remove(directoryUri));
  }
}
