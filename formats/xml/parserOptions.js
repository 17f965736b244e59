import { unescapeXmlText } from './xmlText.js';

// The library's decoder drops an emoji written as two surrogate references, as geocaching sites
// write it. This one also never expands the entities of a DOCTYPE, which can grow exponentially.
const entityDecoder = {
  decode: unescapeXmlText,
  reset() {},
  setXmlVersion() {},
  setExternalEntities() {},
  addInputEntities() {},
};

/**
 * Options for fast-xml-parser's XMLParser: every value stays a string, element names lose their
 * namespace prefix, and attribute names start with '@_'.
 */
export const XML_PARSER_OPTIONS = {
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  ignorePiTags: true,
  // Skips building a path string for every node.
  jPath: false,
  entityDecoder,
};
