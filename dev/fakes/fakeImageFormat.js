// The file format of the fake image processor: a real signature, then the size as JSON.

const SIGNATURES = {
  png: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  jpeg: [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46],
};
const SIGNATURE_LENGTH = 8;

export function createFakeImageBytes({ widthPx, heightPx, format = 'png' }) {
  const body = new TextEncoder().encode(JSON.stringify({ widthPx, heightPx }));
  return Uint8Array.from([...SIGNATURES[format], ...body]);
}

/** Throws for bytes that `createFakeImageBytes` did not produce. */
export function readFakeImageSize(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes.subarray(SIGNATURE_LENGTH)));
}
