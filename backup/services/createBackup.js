import { createSafeFileName } from '../../formats/fileName.js';
import { planArchive, writeArchiveFile } from '../../storage/archiveFiles.js';
import { createTemporaryPath } from '../../storage/overlayPaths.js';

// One directory for every backup, so that a new one frees the space of the previous one.
const BACKUP_DIRECTORY_ID = 'backup';

// An overlay without its image would make the whole backup fail verification on restore.
async function selectRecords(fileStore, state) {
  const overlays = [];
  const omittedOverlays = [];
  for (const overlay of state.overlays) {
    const info = await fileStore.getFileInfo(fileStore.getDocumentUri(overlay.filePath));
    if (info?.size) overlays.push(overlay);
    else omittedOverlays.push(overlay);
  }
  const { controlPoints, waypoints, settings } = state;
  return { records: { overlays, controlPoints, waypoints, settings }, omittedOverlays };
}

function createBackupFileName(date) {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return createSafeFileName(`Groundsheet backup ${localDate.toISOString().slice(0, 10)}`, 'zip');
}

/** Describes the backup that `createBackupFile` would write now. */
export async function summarizeBackup({ fileStore }, state, taskOptions) {
  const { records, omittedOverlays } = await selectRecords(fileStore, state);
  const { byteCount } = await planArchive({ fileStore, kind: 'backup', records }, taskOptions);
  return { byteCount, omittedOverlayNames: omittedOverlays.map(({ name }) => name) };
}

/**
 * Writes a backup of `state` to the cache directory, where it stays until the next start: the app
 * that receives it may read it long after the share sheet has closed.
 * @returns {Promise<{ uri: string, createdAt: string, byteCount: number }>}
 */
export async function createBackupFile({ fileStore }, state, taskOptions) {
  await fileStore.remove(fileStore.getCacheUri(createTemporaryPath(BACKUP_DIRECTORY_ID)));
  const { records } = await selectRecords(fileStore, state);
  const fileName = createBackupFileName(new Date());
  const uri = fileStore.getCacheUri(createTemporaryPath(BACKUP_DIRECTORY_ID, fileName));
  const request = { fileStore, kind: 'backup', records, destinationUri: uri };
  return { uri, ...(await writeArchiveFile(request, taskOptions)) };
}
