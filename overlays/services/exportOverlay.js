import { writeKmz } from '../../formats/kml/writeKmz.js';
import { createZipWriter } from '../../formats/zip/createZipWriter.js';
import { writeArchiveFile } from '../../storage/archiveFiles.js';
import { createExportUri } from '../../storage/exportFiles.js';
import { withFileReader, withFileWriter } from '../../storage/fileHandles.js';
import { requireFreeSpace, writeOrRemove } from '../../storage/writeFailure.js';

/** @returns {Promise<{ uri: string, mimeType: string }>} */
export async function exportPackage({ drivers, recordStore }, overlay, taskOptions) {
  const uri = createExportUri(drivers, overlay.name, 'zip');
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
  const uri = createExportUri(drivers, overlay.name, 'kmz');

  async function writeFile(imageSource) {
    await requireFreeSpace(fileStore, imageSource.size);
    await withFileWriter(fileStore, uri, (writer) => {
      const zipWriter = createZipWriter((bytes) => writer.write(bytes));
      return writeKmz(zipWriter, { overlay, imageSource }, taskOptions);
    });
  }

  await writeOrRemove(fileStore, uri, () =>
    withFileReader(fileStore, fileStore.getDocumentUri(overlay.filePath), writeFile),
  );
  return { uri, mimeType: 'application/vnd.google-earth.kmz' };
}
