import { readArchive } from '../../formats/archive.js';
import { openZip } from '../../formats/zip/openZip.js';
import { extractArchiveImages } from '../../storage/archiveFiles.js';
import { withFileReader } from '../../storage/fileHandles.js';

/**
 * Checks the version and the records of the backup at `uri`, and changes nothing.
 * @returns {Promise<{ uri: string, archive: import('../../formats/archive.js').Archive }>}
 */
export function readBackup({ fileStore }, uri, taskOptions) {
  return withFileReader(fileStore, uri, async (reader) => ({
    uri,
    archive: await readArchive(await openZip(reader), taskOptions),
  }));
}

/** Replaces all data with the result of `readBackup`. When it rejects, nothing has changed. */
export function restoreBackup(drivers, recordStore, { uri, archive }, taskOptions = {}) {
  const { fileStore, system } = drivers;

  function commitOverlays(overlays) {
    const settings = {
      ...archive.records.settings,
      lastBackupAt: archive.createdAt,
      tileUrlOverrides: recordStore.getState().settings.tileUrlOverrides,
    };
    return recordStore.replaceAllRecords({ ...archive.records, overlays, settings }, taskOptions);
  }

  return withFileReader(fileStore, uri, async (reader) => {
    const zip = await openZip(reader);
    const request = { fileStore, createUuid: system.createUuid, zip, archive };
    await extractArchiveImages(request, commitOverlays, taskOptions);
  });
}
