import { overlaySchema, parseRecord, RECORD_LIMITS } from '../formats/records.js';
import { flattenChunks } from './chunks.js';
import { listOrphanedPaths } from './orphans.js';
import { IMAGE_DIRECTORY } from './overlayPaths.js';
import { getNextSortOrder } from './recordQueries.js';

async function recoverImage({ fileStore, imageProcessor, system }, filePath, fields) {
  const image = await imageProcessor.decodeImage(fileStore.getDocumentUri(filePath), {
    maxSidePx: RECORD_LIMITS.imageSidePx,
  });
  const { widthPx, heightPx } = image;
  image.release();
  const timestamp = new Date().toISOString();
  return parseRecord(overlaySchema, {
    ...fields,
    id: system.createUuid(),
    sourceKind: 'image',
    filePath,
    widthPx,
    heightPx,
    state: 'unaligned',
    visible: true,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Returns an unaligned overlay for each readable image that has lost its record. */
export async function recoverImages(drivers, snapshot) {
  const firstSortOrder = getNextSortOrder(flattenChunks(snapshot.chunks.overlays));
  const overlays = [];
  for (const filePath of await listOrphanedPaths(drivers.fileStore, snapshot, IMAGE_DIRECTORY)) {
    const fields = {
      name: `Recovered map ${overlays.length + 1}`,
      sortOrder: firstSortOrder + overlays.length,
    };
    try {
      overlays.push(await recoverImage(drivers, filePath, fields));
    } catch (error) {
      console.warn(`${filePath} is not a readable image and was not recovered.`, error);
    }
  }
  return overlays;
}
