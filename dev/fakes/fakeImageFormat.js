// The file format of the fake image processor: a real header, and no pixels.
import { imageDimensionsFromData } from 'image-dimensions';

const encodeUint16 = (value) => [value >> 8, value & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value >>> 16), ...encodeUint16(value & 0xffff)];

const HEADER_ENCODERS = {
  // The signature, then an IHDR chunk for 8-bit RGBA.
  png: (widthPx, heightPx) => [
    [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
    [0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52],
    [...encodeUint32(widthPx), ...encodeUint32(heightPx), 8, 6],
  ],
  // The SOI marker, then an SOF0 segment.
  jpeg: (widthPx, heightPx) => [
    [0xff, 0xd8],
    [0xff, 0xc0, 0, 17, 8, ...encodeUint16(heightPx), ...encodeUint16(widthPx)],
  ],
};

export function createFakeImageBytes({ widthPx, heightPx, format = 'png' }) {
  return Uint8Array.from(HEADER_ENCODERS[format](widthPx, heightPx).flat());
}

export function readFakeImageSize(bytes) {
  const dimensions = imageDimensionsFromData(bytes);
  if (!dimensions) throw new Error(`The ${bytes.length} bytes do not start with an image header.`);
  return { widthPx: dimensions.width, heightPx: dimensions.height };
}
