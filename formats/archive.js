// The zip that backups and overlay packages share: manifest.json and images/<overlayId>.<ext>.
import { formatByteCount } from './byteSize.js';
import { decodeManifest, identifyManifest, parseManifest } from './manifest.js';
import { createUnsupportedFileError, RefusalError } from './RefusalError.js';
import { openZip } from './zip/openZip.js';
import { createCorruptZipError, createZipLimitError } from './zip/zipErrors.js';

/**
 * @typedef {object} Archive
 * @property {import('./manifest.js').ArchiveKind} kind
 * @property {string | null} createdAt
 * @property {import('./records.js').RecordSet} records The overlays have no `filePath`.
 * @property {Array<{ entry: import('./zip/centralDirectory.js').ZipEntry, extension: string }>} images
 *   One for each overlay, in the same order. Their content is not yet verified.
 */

export const MANIFEST_NAME = 'manifest.json';
export const MAX_MANIFEST_SIZE = 200_000_000;
// Above an uncompressed 8,000 px square with alpha, which is 256 MB.
const MAX_IMAGE_SIZE = 300_000_000;
// An overlay package's manifest is a few kilobytes.
const MAX_PACKAGE_MANIFEST_SIZE = 1_000_000;

const ESCAPING_NAME_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)|\0/;
const IMAGE_NAME_PATTERN = /^images\/([^/.]+)\.([A-Za-z0-9]{1,8})$/;

export function getImageEntryName({ id, filePath }) {
  return `images/${id}${filePath.slice(filePath.lastIndexOf('.'))}`;
}

// A desktop tool that zips the unpacked archive again puts everything inside one directory.
function findManifestEntry({ entries }) {
  const manifestEntries = entries.filter(({ name }) => name.split('/').pop() === MANIFEST_NAME);
  return manifestEntries.sort((first, second) => first.name.length - second.name.length)[0];
}

function requireSafeNames({ entries }) {
  const names = new Set();
  for (const { name } of entries) {
    if (ESCAPING_NAME_PATTERN.test(name)) {
      throw new RefusalError('unsafeEntryName', 'The file holds an unsafe file name', {
        detail: `"${name}" points outside the archive. Groundsheet does not write such names.`,
      });
    }
    if (names.has(name)) throw createCorruptZipError(`It holds "${name}" twice.`);
    names.add(name);
  }
}

function indexImages({ entries }, directory) {
  const imagesByOverlayId = new Map();
  for (const entry of entries) {
    const match =
      entry.name.startsWith(directory) &&
      IMAGE_NAME_PATTERN.exec(entry.name.slice(directory.length));
    if (!match) continue;
    const extension = match[2].toLowerCase().replace('jpeg', 'jpg');
    imagesByOverlayId.set(match[1], { entry, extension });
  }
  return imagesByOverlayId;
}

function requireImage(overlay, image) {
  if (!image || image.entry.size === 0) {
    throw new RefusalError('missingImage', 'An image is missing', {
      detail: `The file holds no image for the overlay "${overlay.name}".`,
    });
  }
  if (image.entry.size > MAX_IMAGE_SIZE) {
    throw createZipLimitError(
      `The image of "${overlay.name}" is over the limit of ${formatByteCount(MAX_IMAGE_SIZE)}.`,
    );
  }
  if ((overlay.imageCrc32 ?? image.entry.crc32) !== image.entry.crc32) {
    throw createCorruptZipError(`The image of "${overlay.name}" is not the one that was saved.`);
  }
  return image;
}

async function readManifest(zip, entry, taskOptions) {
  const bytes = await zip.readEntry(entry, { ...taskOptions, maxSize: MAX_MANIFEST_SIZE });
  return decodeManifest(bytes, taskOptions);
}

/** @returns {Promise<import('./manifest.js').ArchiveKind | null>} Null for any other zip. */
export async function identifyArchive(zip) {
  const entry = findManifestEntry(zip);
  if (!entry) return null;
  if (entry.size > MAX_PACKAGE_MANIFEST_SIZE) return 'backup';
  return identifyManifest(await readManifest(zip, entry));
}

/**
 * Validates the version, the records and the presence of each image.
 * @param {import('./zip/openZip.js').Zip} zip
 * @returns {Promise<Archive>}
 */
export async function readArchive(zip, taskOptions = {}) {
  const manifestEntry = findManifestEntry(zip);
  const manifest = manifestEntry && (await readManifest(zip, manifestEntry, taskOptions));
  if (!identifyManifest(manifest)) {
    throw createUnsupportedFileError('This zip is not a Groundsheet backup or overlay package.');
  }
  const archive = await parseManifest(manifest, taskOptions);
  requireSafeNames(zip);
  const imagesByOverlayId = indexImages(zip, manifestEntry.name.slice(0, -MANIFEST_NAME.length));
  const images = archive.records.overlays.map((overlay) =>
    requireImage(overlay, imagesByOverlayId.get(overlay.id)),
  );
  return { ...archive, images };
}

/** Checks everything that a restore checks, and writes nothing. */
export async function verifyArchive(byteSource) {
  const zip = await openZip(byteSource);
  const { records, images } = await readArchive(zip);
  for (const { entry } of images) await zip.streamEntry(entry, () => {});
  return { overlayCount: records.overlays.length, waypointCount: records.waypoints.length };
}
