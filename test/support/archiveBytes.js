import { writeArchiveFile } from '../../storage/archiveFiles.js';
import { createDevice } from './storedData.js';

/** The bytes of a backup or an overlay package of `records`, written on another phone. */
export async function createArchiveBytes(records, kind = 'backup') {
  const { drivers, recordStore } = await createDevice(records);
  const { fileStore } = drivers;
  const destinationUri = fileStore.getCacheUri('archive.zip');
  await writeArchiveFile({ fileStore, kind, records: recordStore.getState(), destinationUri });
  return fileStore.readBytes(destinationUri);
}
