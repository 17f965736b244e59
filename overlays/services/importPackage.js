import { readArchive } from '../../formats/archive.js';
import { openZip } from '../../formats/zip/openZip.js';
import { extractArchiveImages } from '../../storage/archiveFiles.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { listControlPoints } from '../../storage/recordQueries.js';
import { addOverlays } from './addOverlays.js';
import { withDecodeLock } from './imageDecoding.js';
import { createUnreadableImageError } from './unreadableImageError.js';

const PROBE_OPTIONS = { maxSidePx: 64 };

// A matching checksum shows that the image arrived intact, not that this phone can decode it.
async function requireReadableImage({ fileStore, imageProcessor }, { filePath }) {
  const uri = fileStore.getDocumentUri(filePath);
  try {
    await withDecodeLock(imageProcessor, async () => {
      const image = await imageProcessor.decodeImage(uri, PROBE_OPTIONS);
      image.release();
    });
  } catch (error) {
    throw createUnreadableImageError(null, error);
  }
}

/**
 * Adds the overlay of the package at `uri` under new ids, with its alignment, crop and draft.
 * @param {import('./addOverlays.js').ImportContext} context
 * @returns {Promise<import('./addOverlays.js').ImportResult>}
 */
export function importPackage(context, { uri }, taskOptions = {}) {
  const { fileStore, system } = context.drivers;
  return withFileReader(fileStore, uri, async (reader) => {
    const zip = await openZip(reader);
    const archive = await readArchive(zip, { signal: taskOptions.signal });
    let overlays;

    async function commitOverlays(extractedOverlays) {
      for (const overlay of extractedOverlays) await requireReadableImage(context.drivers, overlay);
      const newOverlays = extractedOverlays.map((fields) => ({
        fields,
        points: fields.transform ? listControlPoints(archive.records, fields.id) : [],
      }));
      overlays = await addOverlays(context, newOverlays, taskOptions.signal);
    }

    const request = { fileStore, createUuid: system.createUuid, zip, archive };
    await extractArchiveImages(request, commitOverlays, taskOptions);
    return { overlays };
  });
}
