// An exported file stays until the next start, because the receiving app can read it long after
// the share sheet has closed.

import { createSafeFileName } from '../../formats/fileName.js';
import { writeKmz } from '../../formats/kml/writeKmz.js';
import { createZipWriter } from '../../formats/zip/createZipWriter.js';
import { writeArchiveFile } from '../../storage/archiveFiles.js';
import { withFileReader, withFileWriter } from '../../storage/fileHandles.js';
import { createTemporaryPath } from '../../storage/overlayPaths.js';
import {
  attemptCleanup,
  explainWriteFailure,
  requireFreeSpace,
} from '../../storage/writeFailure.js';

function createExportUri({ fileStore, system }, overlay, extension) {
  const fileName = createSafeFileName(overlay.name, extension);
  return fileStore.getCacheUri(createTemporaryPath(system.createUuid(), fileName));
}

/** @returns {Promise<{ uri: string, mimeType: string }>} */
export async function exportPackage({ drivers, recordStore }, overlay, taskOptions) {
  const uri = createExportUri(drivers, overlay, 'zip');
  const records = { overlays: [overlay], controlPoints: recordStore.getState().controlPoints };
  await writeArchiveFile(
    { fileStore: drivers.fileStore, kind: 'overlayPackage', records, destinationUri: uri },
    taskOptions,
  );
  return { uri, mimeType: 'application/zip' };
}

/** As exportPackage, for an aligned overlay. */
export async function exportKmz({ drivers }, overlay, taskOptions) {
  const { fileStore } = drivers;
  const uri = createExportUri(drivers, overlay, 'kmz');

  async function writeFile(imageSource) {
    await requireFreeSpace(fileStore, imageSource.size);
    await withFileWriter(fileStore, uri, (writer) => {
      const zipWriter = createZipWriter((bytes) => writer.write(bytes));
      return writeKmz(zipWriter, { overlay, imageSource }, taskOptions);
    });
  }

  try {
    await withFileReader(fileStore, fileStore.getDocumentUri(overlay.filePath), writeFile);
  } catch (error) {
    await attemptCleanup(() => fileStore.remove(uri));
    throw explainWriteFailure(error);
  }
  return { uri, mimeType: 'application/vnd.google-earth.kmz' };
}
