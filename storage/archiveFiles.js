// Moves backups and overlay packages between the file store and their zip format.
import { getImageEntryName, MANIFEST_NAME, MAX_MANIFEST_SIZE } from '../formats/archive.js';
import { formatByteCount } from '../formats/byteSize.js';
import { encodeManifest } from '../formats/manifest.js';
import { RefusalError } from '../formats/RefusalError.js';
import { narrowProgress } from '../formats/taskControl.js';
import { MAX_ENTRY_COUNT } from '../formats/zip/centralDirectory.js';
import { computeZipSize, createZipWriter } from '../formats/zip/createZipWriter.js';
import { withFileReader, withFileWriter } from './fileHandles.js';
import { createImagePath, createTemporaryPath } from './overlayPaths.js';
import {
  attemptCleanup,
  explainWriteFailure,
  requireFreeSpace,
  writeOrRemove,
} from './writeFailure.js';

// A zip's offsets have 32 bits. Its ZIP64 extension is read but not written.
const MAX_ARCHIVE_SIZE = 4_000_000_000;

// Returns a function that gives each part of a task, in turn, its share of the progress range.
function splitProgress(taskOptions, totalSize) {
  let nextStart = 0;
  return function getPartOptions(size) {
    const start = nextStart;
    nextStart += size;
    return narrowProgress(taskOptions, start / totalSize, nextStart / totalSize);
  };
}

async function describeImage(fileStore, overlay) {
  const uri = fileStore.getDocumentUri(overlay.filePath);
  const info = await fileStore.getFileInfo(uri);
  if (!info?.size) {
    throw new RefusalError('missingImage', 'An image is missing', {
      detail: `The image of "${overlay.name}" is no longer on this phone.`,
    });
  }
  return { name: getImageEntryName(overlay), uri, size: info.size, crc32: overlay.imageCrc32 };
}

/** Returns the manifest, the images and the exact `byteCount` of the zip that holds `records`. */
export async function planArchive({ fileStore, kind, records }, taskOptions) {
  const { overlays, controlPoints, waypoints = [], settings = {} } = records;
  const images = [];
  for (const overlay of overlays) images.push(await describeImage(fileStore, overlay));
  const overlayIds = new Set(overlays.map(({ id }) => id));
  const archivedRecords = {
    overlays: overlays.map((overlay) => ({ ...overlay, filePath: getImageEntryName(overlay) })),
    controlPoints: controlPoints.filter(({ overlayId }) => overlayIds.has(overlayId)),
    waypoints,
    settings,
  };
  const createdAt = new Date().toISOString();
  const manifest = await encodeManifest({ kind, createdAt, records: archivedRecords }, taskOptions);
  const byteCount = computeZipSize([{ name: MANIFEST_NAME, size: manifest.length }, ...images]);
  return { createdAt, manifest, images, byteCount };
}

function createArchiveLimitError(detail) {
  return new RefusalError('archiveTooLarge', 'Too much data for one zip file', { detail });
}

function requireWithinFormatLimits({ manifest, images, byteCount }) {
  if (byteCount > MAX_ARCHIVE_SIZE || images.length >= MAX_ENTRY_COUNT) {
    throw createArchiveLimitError(
      `It would take ${formatByteCount(byteCount)}, and the limit is ` +
        `${formatByteCount(MAX_ARCHIVE_SIZE)}. Share some overlays one by one, then delete them.`,
    );
  }
  if (manifest.length > MAX_MANIFEST_SIZE) {
    throw createArchiveLimitError(
      `The waypoints take over ${formatByteCount(MAX_MANIFEST_SIZE)}. ` +
        'Share some as GPX, then delete them.',
    );
  }
}

async function writePlannedArchive(
  fileStore,
  { manifest, images, byteCount },
  writer,
  taskOptions,
) {
  const getPartOptions = splitProgress(taskOptions, byteCount);
  const zipWriter = createZipWriter((bytes) => writer.write(bytes));
  await zipWriter.addBytes(MANIFEST_NAME, manifest, getPartOptions(manifest.length));
  for (const { name, uri, size, crc32 } of images) {
    await withFileReader(fileStore, uri, (reader) =>
      zipWriter.addSource(name, reader, { ...getPartOptions(size), crc32 }),
    );
  }
  await zipWriter.finish();
}

/**
 * Streams `records` and their images to `destinationUri`, and leaves no file there on failure.
 * Control points of other overlays are left out; `waypoints` and `settings` are optional.
 * @param {{ fileStore, kind: 'backup' | 'overlayPackage', records, destinationUri: string }} request
 * @returns {Promise<{ createdAt: string, byteCount: number }>}
 */
export function writeArchiveFile({ destinationUri, ...request }, taskOptions = {}) {
  const { fileStore } = request;
  return writeOrRemove(fileStore, destinationUri, async () => {
    const plan = await planArchive(request, taskOptions);
    requireWithinFormatLimits(plan);
    await requireFreeSpace(fileStore, plan.byteCount);
    await withFileWriter(fileStore, destinationUri, (writer) =>
      writePlannedArchive(fileStore, plan, writer, taskOptions),
    );
    return { createdAt: plan.createdAt, byteCount: plan.byteCount };
  });
}

/**
 * Stages and verifies the archive's images, moves them to new names, and passes the overlays, with
 * their new `filePath`, to `commitOverlays`. If anything fails, the new files are removed again.
 * @param {{ fileStore, createUuid: () => string, zip, archive: import('../formats/archive.js').Archive }} request
 * @param {(overlays: import('../formats/records.js').Overlay[]) => Promise<void>} commitOverlays
 */
export async function extractArchiveImages(request, commitOverlays, taskOptions = {}) {
  const { fileStore, createUuid, zip, archive } = request;
  const stagingId = createUuid();
  const files = archive.images.map(({ entry, extension }, index) => ({
    entry,
    stagedUri: fileStore.getCacheUri(createTemporaryPath(stagingId, `${index}.${extension}`)),
    filePath: createImagePath(createUuid(), extension),
  }));
  const overlays = archive.records.overlays.map((overlay, index) => ({
    ...overlay,
    filePath: files[index].filePath,
    imageCrc32: files[index].entry.crc32,
  }));
  const totalSize = files.reduce((total, { entry }) => total + entry.size, 0);
  const getPartOptions = splitProgress(taskOptions, totalSize);

  try {
    await requireFreeSpace(fileStore, totalSize);
    for (const { entry, stagedUri } of files) {
      await withFileWriter(fileStore, stagedUri, (writer) =>
        zip.streamEntry(entry, (bytes) => writer.write(bytes), getPartOptions(entry.size)),
      );
    }
    for (const { stagedUri, filePath } of files) {
      await fileStore.moveFile(stagedUri, fileStore.getDocumentUri(filePath));
    }
    await commitOverlays(overlays);
  } catch (error) {
    await attemptCleanup(async () => {
      for (const { filePath } of files) await fileStore.remove(fileStore.getDocumentUri(filePath));
    });
    throw explainWriteFailure(error);
  } finally {
    const stagingUri = fileStore.getCacheUri(createTemporaryPath(stagingId));
    await attemptCleanup(() => fileStore.remove(stagingUri));
  }
}
