import fc from 'fast-check';

import { detectImageType, isOpaqueImage } from '../../formats/imageType.js';

function createBytes(latin1Text) {
  return Uint8Array.from(latin1Text, (character) => character.charCodeAt(0));
}

function createPngChunk(type, data = '') {
  return `\0\0\0${String.fromCharCode(data.length)}${type}${data}crc!`;
}

function createPngHeader(colorType, ...chunkTypes) {
  const imageHeader = `\0\0\0\x01\0\0\0\x01\x08${String.fromCharCode(colorType)}\0\0\0`;
  const chunks = chunkTypes.map((type) => createPngChunk(type, 'data'));
  return `\x89PNG\r\n\x1a\n${createPngChunk('IHDR', imageHeader)}${chunks.join('')}`;
}

const HEIC_HEADER = '\0\0\0\x18ftypheic\0\0\0\0mif1heic';

test.each([
  ['jpeg', '\xff\xd8\xff\xe1'],
  ['png', createPngHeader(2)],
  ['webp', 'RIFF\n\0\0\0WEBPVP8 '],
  ['heic', HEIC_HEADER],
  ['avif', '\0\0\0\x18ftypmif1\0\0\0\0mif1avif'],
  ['gif', 'GIF89a'],
  ['bmp', 'BM\x46\0\0\0\0\0\0\0\x36\0\0\0\x28\0\0\0'],
  ['tiff', 'II*\0'],
  [null, '\0\0\0\x18ftypmp42\0\0\0\0mp42isom'],
  [null, 'BMX track, second lap, notes'],
  [null, 'RIFF\n\0\0\0WAVEfmt '],
  [null, ''],
])('detects %s from its signature (case %#)', (expectedType, header) => {
  expect(detectImageType(createBytes(header))).toBe(expectedType);
});

test.each([
  ['a JPEG', '\xff\xd8\xff\xe0'],
  ['an RGB PNG', createPngHeader(2, 'pHYs', 'IDAT')],
  ['a lossy WebP', 'RIFF\0\0\0\0WEBPVP8 '],
  ['an extended WebP without the alpha flag', 'RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x08'],
  ['a HEIC photo', HEIC_HEADER],
])('%s is opaque', (_, header) => {
  expect(isOpaqueImage(createBytes(header))).toBe(true);
});

test.each([
  ['an RGBA PNG', createPngHeader(6, 'IDAT')],
  ['a palette PNG with a tRNS chunk', createPngHeader(3, 'PLTE', 'tRNS', 'IDAT')],
  ['a PNG whose pixel data starts after the header bytes', createPngHeader(2, 'iCCP')],
  ['an extended WebP with the alpha flag', 'RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x10'],
  ['a HEIC with an alpha plane', `${HEIC_HEADER}auxCurn:mpeg:hevc:2015:auxid:1`],
  ['a GIF', 'GIF89a'],
])('%s can be transparent', (_, header) => {
  expect(isOpaqueImage(createBytes(header))).toBe(false);
});

test('arbitrary bytes after a PNG signature give a boolean', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (tail) => {
      const bytes = Uint8Array.of(...createBytes('\x89PNG\r\n\x1a\n'), ...tail);
      expect(typeof isOpaqueImage(bytes)).toBe('boolean');
    }),
    { seed: 1 },
  );
});
