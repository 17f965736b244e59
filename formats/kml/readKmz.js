import { formatByteCount } from '../byteSize.js';
import { createInvalidPositionError, isUnmirrored } from '../georeference.js';
import { RECORD_LIMITS } from '../records.js';
import { RefusalError } from '../RefusalError.js';
import { createCheckpoint } from '../taskControl.js';
import { cleanLine } from '../fieldValues.js';
import { isZipFile } from '../zip/centralDirectory.js';
import { openZip } from '../zip/openZip.js';
import { readGroundOverlays } from './groundOverlays.js';
import { createEntryResolver, isRemoteHref, listKmlEntries } from './kmzEntries.js';
import { createDamagedKmlError, createKmzLimitError } from './kmzErrors.js';
import { computeMosaic } from './mosaic.js';
import { groupTiles } from './tileGroups.js';

/**
 * @typedef {object} KmzOverlay
 * @property {string} name Empty when the file gives none.
 * @property {number | undefined} opacity Undefined when the file gives none.
 * @property {import('../georeference.js').Georeference} georeference
 * @property {import('../georeference.js').FractionPoint[]} [cropPolygon]
 * @property {Array<{ readBytes(): Promise<Uint8Array>, region: import('../georeference.js').FractionRegion }>} tiles
 */

const MAX_KML_BYTE_COUNT = 20_000_000;
const MAX_IMAGE_BYTE_COUNT = 200_000_000;
const MAX_TILE_COUNT = 5000;
const MAX_OVERLAY_COUNT = 50;

function requireWithinLimit(count, limit, limitText) {
  if (count > limit) throw createKmzLimitError(limitText);
}

/** Presents a bare KML file as an archive that holds nothing else. */
function wrapBareKml(byteSource) {
  return {
    entries: [{ name: 'doc.kml', size: byteSource.size }],
    readEntry: () => byteSource.read(0, byteSource.size),
  };
}

/** Reads every KML entry, because a super-overlay links one document for each tile. */
async function readAllGroundOverlays(zip, { signal, onProgress }) {
  const kmlEntries = listKmlEntries(zip);
  const kmlByteCount = kmlEntries.reduce((sum, { size }) => sum + size, 0);
  requireWithinLimit(
    kmlByteCount,
    MAX_KML_BYTE_COUNT,
    `${formatByteCount(MAX_KML_BYTE_COUNT)} of KML`,
  );

  const resolveHref = createEntryResolver(zip.entries);
  const awaitCheckpoint = createCheckpoint(signal);
  const groundOverlays = [];
  const markupErrors = [];
  for (const [index, entry] of kmlEntries.entries()) {
    const bytes = await zip.readEntry(entry, { maxSize: MAX_KML_BYTE_COUNT, signal });
    const { overlays, hasMalformedOverlay } = readGroundOverlays(bytes);
    if (hasMalformedOverlay) markupErrors.push(createDamagedKmlError());
    for (const overlay of overlays) {
      groundOverlays.push({ ...overlay, imageEntry: resolveHref(overlay.href, entry.name) });
    }
    requireWithinLimit(groundOverlays.length, MAX_TILE_COUNT, '5,000 image tiles');
    onProgress?.((index + 1) / kmlEntries.length);
    await awaitCheckpoint();
  }
  return { groundOverlays, markupErrors };
}

function findOverlayError({ href, imageEntry, corners }) {
  if (isRemoteHref(href)) {
    return new RefusalError('remoteImage', 'The map image is a web link', {
      detail: 'Groundsheet never downloads images. Save the map as a KMZ with its image inside.',
    });
  }
  if (!imageEntry) {
    return new RefusalError('missingKmzImage', 'The map image is not in this file', {
      detail: 'Save the map as a KMZ with its image inside.',
    });
  }
  return corners && isUnmirrored(corners) ? null : createInvalidPositionError();
}

/** Returns the usable overlays in drawing order, and an error for each of the others. */
function partitionOverlays(groundOverlays) {
  const usableOverlays = [];
  const overlayErrors = [];
  for (const overlay of groundOverlays) {
    const error = findOverlayError(overlay);
    if (error) overlayErrors.push(error);
    else usableOverlays.push(overlay);
  }
  usableOverlays.sort((first, second) => first.drawOrder - second.drawOrder);
  return { usableOverlays, overlayErrors };
}

/** A tile is often named after its image file, which says less than its folder's name. */
function chooseName(tiles) {
  const { name, containerName, documentName, href } = tiles[0];
  if (tiles.length > 1) return documentName;
  const imageFileName = href.split(/[/\\]/).pop();
  const isNamedAfterImage = imageFileName.startsWith(`${name.replace(/\.\w+$/, '')}.`);
  return isNamedAfterImage ? containerName || name : name || containerName;
}

function createKmzOverlay(zip, tiles, signal) {
  const { regions, georeference } = computeMosaic(tiles);
  return {
    name: cleanLine(chooseName(tiles).replace(/\.km[lz]$/i, ''), RECORD_LIMITS.nameLength),
    opacity: tiles[0].opacity,
    georeference,
    cropPolygon: tiles.length === 1 ? tiles[0].cropPolygon : undefined,
    tiles: tiles.map(({ imageEntry }, index) => ({
      region: regions[index],
      readBytes: () => zip.readEntry(imageEntry, { maxSize: MAX_IMAGE_BYTE_COUNT, signal }),
    })),
  };
}

/**
 * Reads a KMZ, or a bare KML in order to say why it has no image. One unusable overlay becomes a
 * warning; with none left, the first error is thrown. `byteSource` must stay open for `readBytes`.
 *
 * @returns {Promise<{ overlays: KmzOverlay[], warnings: string[] }>} The bottom overlay first.
 */
export async function readKmz(byteSource, taskOptions = {}) {
  const zip = (await isZipFile(byteSource)) ? await openZip(byteSource) : wrapBareKml(byteSource);
  const { groundOverlays, markupErrors } = await readAllGroundOverlays(zip, taskOptions);
  if (groundOverlays.length === 0 && markupErrors.length === 0) {
    throw new RefusalError('noGroundOverlay', 'This file has no map image', {
      detail: 'Only image overlays are read from KMZ and KML. For places, export a GPX file.',
    });
  }

  const { usableOverlays, overlayErrors } = partitionOverlays(groundOverlays);
  const errors = [...markupErrors, ...overlayErrors];
  const groups = await groupTiles(usableOverlays, createCheckpoint(taskOptions.signal));
  requireWithinLimit(
    groups.length,
    MAX_OVERLAY_COUNT,
    `${MAX_OVERLAY_COUNT} separate maps in one file`,
  );

  const overlays = [];
  for (const tiles of groups) {
    try {
      overlays.push(createKmzOverlay(zip, tiles, taskOptions.signal));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      errors.push(error);
    }
  }
  if (overlays.length === 0) throw errors[0];
  const warnings = errors.map(({ message }) => `Part of this file was left out. ${message}.`);
  return { overlays, warnings: [...new Set(warnings)] };
}
