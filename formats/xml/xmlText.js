// Everything outside the Char production of XML 1.0, section 2.2, unpaired surrogates included.
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&apos;' };

export function removeIllegalCharacters(text) {
  return text.replace(ILLEGAL_CHARACTER_PATTERN, '');
}

/** Escapes `text` for element content or an attribute value. */
export function escapeXmlText(text) {
  return removeIllegalCharacters(text).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** Formats `value` as an xsd:decimal, which has no exponent notation. */
export function formatXmlDecimal(value) {
  const text = String(value);
  return text.includes('e') ? value.toFixed(12) : text;
}

const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: '\u00a0' };
const REFERENCE_PATTERN = /&(?:(amp|lt|gt|quot|apos|nbsp)|#(\d{1,7})|#[xX]([\da-fA-F]{1,6}));/g;
const MAX_CODE_POINT = 0x10ffff;

function decodeReference(reference, name, decimalDigits, hexDigits) {
  if (name) return NAMED_ENTITIES[name];
  const codePoint = decimalDigits ? Number(decimalDigits) : parseInt(hexDigits, 16);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}

/** Decodes entity and character references. Anything else after an ampersand stays as it is. */
export function unescapeXmlText(text) {
  return text.includes('&') ? text.replace(REFERENCE_PATTERN, decodeReference) : text;
}
