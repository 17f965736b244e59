import { imageDimensionsFromData } from 'image-dimensions';

import { overlaySchema, parseRecord, RECORD_LIMITS } from '../formats/records.js';
import { listOrphanedPaths } from './orphans.js';
import { IMAGE_DIRECTORY } from './overlayPaths.js';
import { getNextSortOrder } from './recordQueries.js';

function createRecoveredOverlay(fields) {
  const timestamp = new Date().toISOString();
  return parseRecord(overlaySchema, {
    ...fields,
    sourceKind: 'image',
    state: 'unaligned',
    visible: true,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/**
 * Returns an unaligned overlay for each image that none of `knownOverlays` refers to. The images
 * are not decoded: a decoder can fail for lack of memory, and a file left out here is removed.
 */
export async function recoverImages({ fileStore, system }, knownOverlays) {
  const firstSortOrder = getNextSortOrder(knownOverlays);
  const overlays = [];
  for (const filePath of await listOrphanedPaths(fileStore, knownOverlays, IMAGE_DIRECTORY)) {
    const bytes = await fileStore.readBytes(fileStore.getDocumentUri(filePath));
    const { width, height } = imageDimensionsFromData(bytes) ?? {};
    if (![width, height].every((sidePx) => sidePx > 0 && sidePx <= RECORD_LIMITS.imageSidePx)) {
      console.warn(`${filePath} has no valid image header and was not recovered.`);
      continue;
    }
    overlays.push(
      createRecoveredOverlay({
        id: system.createUuid(),
        name: `Recovered map ${overlays.length + 1}`,
        sortOrder: firstSortOrder + overlays.length,
        filePath,
        widthPx: width,
        heightPx: height,
      }),
    );
  }
  return overlays;
}
