import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** Returns a TextDecoder for the encoding that the byte order mark or the declaration names. */
export function createXmlDecoder(headerBytes) {
  return new TextDecoder(getEncoding(headerBytes, { defaultEncoding: 'utf-8' }));
}

export function decodeXml(bytes) {
  return createXmlDecoder(bytes).decode(bytes);
}
