import { identifyArchive } from './archive.js';
import { detectImageType } from './imageType.js';
import { listKmlEntries } from './kml/kmzEntries.js';
import { RefusalError } from './RefusalError.js';
import { hasWaypointEntries, isBinaryLoc } from './waypoints/detection.js';
import { findRootElementName, XML_HEADER_BYTE_COUNT } from './xml/rootElement.js';
import { hasZipSignature } from './zip/centralDirectory.js';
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
  if (hasWaypointEntries(zip)) return 'waypoints';
  return listKmlEntries(zip).length > 0 ? 'kmz' : undefined;
}

async function findKind(byteSource) {
  const headerBytes = await byteSource.read(0, XML_HEADER_BYTE_COUNT);
  const headerText = String.fromCharCode(...headerBytes.subarray(0, PDF_SIGNATURE_RANGE));
  if (hasZipSignature(headerBytes)) return identifyZip(byteSource);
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
  const kind = await findKind(byteSource);
  if (kind) return kind;
  throw new RefusalError('unsupportedFile', 'Unsupported file', {
    detail:
      byteSource.size === 0
        ? 'The file is empty. Download or copy it again.'
        : 'Groundsheet opens pictures, PDF, KMZ, GPX and LOC files, and its own packages and backups.',
  });
}
