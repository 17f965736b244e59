import { createSafeFileName } from '../../formats/fileName.js';
import { writeArchiveFile } from '../../storage/archiveFiles.js';
import { createTemporaryPath } from '../../storage/overlayPaths.js';

/** The file stays until the next start, because the receiving app reads it after the sheet closes. */
export function createExportUri({ fileStore, system }, overlay, extension) {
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
