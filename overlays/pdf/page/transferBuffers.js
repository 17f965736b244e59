// The bridge carries only text, so a file crosses it as a sequence of base64 chunks.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

let inputChunks = [];
let outputBlob = null;

export function appendInput({ base64 }) {
  inputChunks.push(fromBase64(base64));
}

/** Returns everything appended since the previous call. */
export function takeInput() {
  const blob = new Blob(inputChunks);
  inputChunks = [];
  return blob;
}

/** Encodes `canvas` for readOutput and describes the result. */
export async function setOutput(canvas, { format, quality }) {
  outputBlob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, quality));
  if (!outputBlob) {
    throw new RangeError(`A ${canvas.width}×${canvas.height} px canvas could not be encoded.`);
  }
  return { widthPx: canvas.width, heightPx: canvas.height, byteCount: outputBlob.size };
}

export async function readOutput({ offset, length }) {
  return toBase64(new Uint8Array(await outputBlob.slice(offset, offset + length).arrayBuffer()));
}
