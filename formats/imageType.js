import { readLatin1 } from './latin1.js';

/** @typedef {'jpeg' | 'png' | 'webp' | 'heic' | 'avif' | 'gif' | 'bmp' | 'tiff'} ImageType */

const SIGNATURE_BYTE_COUNT = 32;

// Each pattern matches the first bytes of a file, read as Latin-1.
const SIGNATURES = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['avif', /^.{4}ftyp(?:.{4})*?avi[fs]/s],
  ['heic', /^.{4}ftyp(?:hei[cxms]|hev[cx]|mif1|msf1)/s],
  ['gif', /^GIF8[79]a/],
  ['bmp', /^BM.{13}\0{3}/s],
  ['tiff', /^(?:II[*+]\0|MM\0[*+])/],
];

const PNG_FIRST_CHUNK_OFFSET = 8;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_COLOR_BIT = 0x04;
const PNG_CHUNK_OVERHEAD_BYTE_COUNT = 12;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;
// The auxiliary image types that mark an alpha plane in HEIC and AVIF (ISO/IEC 23008-12).
const HEIF_ALPHA_PATTERN = /hevc:2015:auxid:1|auxiliary:alpha/;
const HEIF_METADATA_BYTE_COUNT = 8192;

/**
 * @param {Uint8Array} headerBytes At least the first 32 bytes of a file.
 * @returns {ImageType | null}
 */
export function detectImageType(headerBytes) {
  const header = readLatin1(headerBytes, 0, SIGNATURE_BYTE_COUNT);
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

// A PNG without an alpha channel is still transparent when a tRNS chunk precedes its pixel data.
function isOpaquePng(bytes) {
  if (bytes[PNG_COLOR_TYPE_OFFSET] & PNG_ALPHA_COLOR_BIT) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = PNG_FIRST_CHUNK_OFFSET;
  while (offset + 8 <= bytes.length) {
    const chunkType = readLatin1(bytes, offset + 4, offset + 8);
    if (chunkType === 'tRNS') return false;
    if (chunkType === 'IDAT') return true;
    offset += view.getUint32(offset) + PNG_CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return false;
}

function isOpaqueWebp(bytes) {
  const chunkType = readLatin1(bytes, 12, 16);
  if (chunkType === 'VP8X') return !(bytes[WEBP_FLAGS_OFFSET] & WEBP_ALPHA_FLAG);
  return chunkType === 'VP8 ';
}

function isOpaqueHeif(bytes) {
  return !HEIF_ALPHA_PATTERN.test(readLatin1(bytes, 0, HEIF_METADATA_BYTE_COUNT));
}

const OPACITY_CHECKS = {
  jpeg: () => true,
  png: isOpaquePng,
  webp: isOpaqueWebp,
  heic: isOpaqueHeif,
  avif: isOpaqueHeif,
};

/** True only when `headerBytes` prove that the image has no transparent pixel. */
export function isOpaqueImage(headerBytes) {
  return OPACITY_CHECKS[detectImageType(headerBytes)]?.(headerBytes) ?? false;
}
