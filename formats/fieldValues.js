// Turns the text of a file's elements into values that a record accepts.

import { removeIllegalCharacters, unescapeXmlText } from './xml/xmlText.js';

const DECIMAL_PATTERN = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const HTML_BREAK_PATTERN = /<(?:br|\/p|\/div|\/li|\/tr|\/h\d)\s*\/?>/gi;
const HTML_TAG_PATTERN =
  /<\/?(?:a|b|big|body|br|center|div|em|font|h\d|hr|html|i|img|li|ol|p|small|span|strong|table|tbody|td|th|tr|u|ul)(?:[\s/][^<>]*)?>/gi;

/** Returns NaN unless `text` is one number. It can have a decimal comma or a Unicode minus. */
export function parseDecimal(text = '') {
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  const normalizedText = text.trim().replace(',', '.').replace('\u2212', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  // A code point is at most two code units long.
  const codePoints = [...text.slice(0, 2 * maxLength + 1)];
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** Returns `text` as one line of at most `maxLength` code points. */
export function cleanLine(text, maxLength) {
  const line = PRINTABLE_ASCII_PATTERN.test(text)
    ? text
    : removeIllegalCharacters(text)
        .split(/[\t\n\r]/)
        .map((part) => part.trim())
        .filter(Boolean)
        .join(' ');
  return truncateText(line.trim(), maxLength);
}

export function cleanParagraphs(text, maxLength) {
  const paragraphs = PRINTABLE_ASCII_PATTERN.test(text)
    ? text
    : removeIllegalCharacters(text).replace(/\r\n?/g, '\n');
  return truncateText(paragraphs.trim(), maxLength);
}

/** Gives text that looks the same one spelling: composed accents and ordinary spaces. */
export function normalizeSpelling(text) {
  return PRINTABLE_ASCII_PATTERN.test(text) ? text : text.normalize().replaceAll('\u00a0', ' ');
}

/** Reduces HTML to its text and line breaks. Text without a common HTML tag stays as it is. */
export function convertHtmlToText(text) {
  if (!text.includes('<')) return text;
  const plainText = text.replace(HTML_BREAK_PATTERN, '\n').replace(HTML_TAG_PATTERN, '');
  return plainText === text ? text : unescapeXmlText(plainText).replace(/\n{3,}/g, '\n\n');
}
