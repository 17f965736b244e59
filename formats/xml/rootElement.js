import { decodeXml } from './decodeXml.js';

/** How much of a file's start is searched for its root element. */
export const XML_HEADER_BYTE_COUNT = 32 * 1024;

// A comment, which can quote tags, or a start tag.
const PROLOG_TOKEN_PATTERN = /<!--[^]*?(?:-->|$)|<(?:[\w.-]+:)?([a-z_][\w.-]*)([^<>]*)/gi;

/**
 * @param {Uint8Array} headerBytes The start of a file of any type.
 * @returns {{ name: string, attributeText: string } | null} `name` has no namespace prefix.
 */
export function findRootElement(headerBytes) {
  const text = decodeXml(headerBytes.subarray(0, XML_HEADER_BYTE_COUNT)).trimStart();
  if (!text.startsWith('<')) return null;
  for (const [, name, attributeText] of text.matchAll(PROLOG_TOKEN_PATTERN)) {
    if (name) return { name, attributeText };
  }
  return null;
}

export function findRootElementName(headerBytes) {
  return findRootElement(headerBytes)?.name ?? null;
}
