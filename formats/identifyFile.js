import { identifyArchive } from './archive.js';
import { detectImageType } from './imageType.js';
import { listKmlEntries } from './kml/kmzEntries.js';
import { readLatin1 } from './latin1.js';
import { createUnsupportedFileError } from './RefusalError.js';
import { isBinaryLoc, listWaypointEntries } from './waypoints/detection.js';
import { findRootElementName, XML_HEADER_BYTE_COUNT } from './xml/rootElement.js';
import { isZipFile } from './zip/centralDirectory.js';
import { openZip } from './zip/openZip.js';

/** @typedef {'image' | 'pdf' | 'kml' | 'kmz' | 'overlayPackage' | 'backup' | 'waypoints'} FileKind */

// PDF readers accept the signature anywhere in the first 1,024 bytes.
const PDF_SIGNATURE_RANGE = 1024;

const KINDS_BY_ROOT_ELEMENT = new Map([
  ['gpx', 'waypoints'],
  ['loc', 'waypoints'],
  ['kml', 'kml'],
  ['groundoverlay', 'kml'],
]);

async function identifyZip(byteSource) {
  const zip = await openZip(byteSource);
  const archiveKind = await identifyArchive(zip);
  if (archiveKind) return archiveKind;
  if (listWaypointEntries(zip).length > 0) return 'waypoints';
  return listKmlEntries(zip).length > 0 ? 'kmz' : undefined;
}

async function findFileKind(byteSource) {
  if (await isZipFile(byteSource)) return identifyZip(byteSource);
  const headerBytes = await byteSource.read(0, XML_HEADER_BYTE_COUNT);
  const headerText = readLatin1(headerBytes, 0, PDF_SIGNATURE_RANGE);
  if (detectImageType(headerBytes)) return 'image';
  if (isBinaryLoc(headerBytes)) return 'waypoints';
  const xmlKind = KINDS_BY_ROOT_ELEMENT.get(findRootElementName(headerBytes)?.toLowerCase());
  return xmlKind ?? (headerText.includes('%PDF-') ? 'pdf' : undefined);
}

/**
 * Identifies a file by its content, whatever its name.
 *
 * @param {import('./byteSource.js').ByteSource} byteSource
 * @returns {Promise<FileKind>}
 */
export async function identifyFile(byteSource) {
  const kind = await findFileKind(byteSource);
  if (kind) return kind;
  throw createUnsupportedFileError(
    byteSource.size === 0
      ? 'The file is empty. Download or copy it again.'
      : 'Groundsheet opens pictures, PDF, KMZ, GPX and LOC files, and its own packages and backups.',
  );
}
