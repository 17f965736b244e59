import { overlaySchema, parseRecord, RECORD_LIMITS } from '../formats/records.js';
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

/** Returns an unaligned overlay for each readable image that none of `knownOverlays` refers to. */
export async function recoverImages(drivers, knownOverlays) {
  const firstSortOrder = getNextSortOrder(knownOverlays);
  const overlays = [];
  const filePaths = await listOrphanedPaths(drivers.fileStore, knownOverlays, IMAGE_DIRECTORY);
  for (const filePath of filePaths) {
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
