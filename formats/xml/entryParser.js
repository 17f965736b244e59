import { XMLParser } from 'fast-xml-parser';
import { XML_PARSER_OPTIONS } from './parserOptions.js';

/**
 * @typedef {object} XmlElement
 * @property {Record<string, string>} attributes
 * @property {object[]} nodes Children in fast-xml-parser's `preserveOrder` form.
 */

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const NO_ATTRIBUTES = {};
const CDATA_PATTERN = /(<!\[CDATA\[[^]*?(?:\]\]>|$))/;
const PREFIX_PATTERN = /(<\/?)[\w.-]+:/g;
const INDENTATION_PATTERN = />\r?\n\s*</g;

const parser = new XMLParser({
  ...XML_PARSER_OPTIONS,
  attributeNamePrefix: '',
  preserveOrder: true,
  removeNSPrefix: false,
  trimValues: false,
});

function createElement(node, name) {
  return { attributes: node[ATTRIBUTES_KEY] ?? NO_ATTRIBUTES, nodes: node[name] };
}

// A malformed tag named "#text" gives an element under the same key as text.
function isTextNode(node) {
  return typeof node[TEXT_KEY] === 'string';
}

function compactTags(markup) {
  return markup.replace(INDENTATION_PATTERN, '><').replace(PREFIX_PATTERN, '$1');
}

// Removes indentation and namespace prefixes, which costs less here than in the parser.
function compactMarkup(markup) {
  if (!markup.includes('<![CDATA[')) return compactTags(markup);
  // The parts at odd indexes are the CDATA sections, where the same text is content.
  const parts = markup.split(CDATA_PATTERN);
  return parts.map((part, index) => (index % 2 === 0 ? compactTags(part) : part)).join('');
}

// The parser does not match end tags with start tags. The markup is balanced only if every entry
// and the trailing sentinel come out as children of the wrapper.
function parseBalancedEntries(markups, entryName) {
  let nodes;
  try {
    nodes = parser.parse(`<batch>${markups.map(compactMarkup).join('')}<sentinel/></batch>`)[0]
      .batch;
  } catch {
    // The parser reports malformed markup with a plain Error. The caller counts the entry.
    return null;
  }
  const isBalanced =
    nodes.pop()?.sentinel !== undefined &&
    nodes.length === markups.length &&
    nodes.every((node) => entryName in node);
  return isBalanced ? nodes.map((node) => createElement(node, entryName)) : null;
}

/** @returns {Array<XmlElement | null>} One element for each of `markups`; null when malformed. */
export function parseEntries(markups, entryName) {
  return (
    parseBalancedEntries(markups, entryName) ??
    markups.map((markup) => parseBalancedEntries([markup], entryName)?.[0] ?? null)
  );
}

/** @returns {Record<string, XmlElement>} The first child of each name; empty without `element`. */
export function indexChildren(element) {
  const children = {};
  if (element === undefined) return children;
  for (const node of element.nodes) {
    if (isTextNode(node)) continue;
    const name = Object.keys(node)[0];
    children[name] ??= createElement(node, name);
  }
  return children;
}

function concatenateText(nodes) {
  if (nodes.length === 1 && isTextNode(nodes[0])) return nodes[0][TEXT_KEY];
  return nodes
    .map((node) =>
      isTextNode(node) ? node[TEXT_KEY] : concatenateText(node[Object.keys(node)[0]]),
    )
    .join('');
}

/** Returns the trimmed text of `element` and its descendants; '' without `element`. */
export function getText(element) {
  return element === undefined ? '' : concatenateText(element.nodes).trim();
}
