import { escapeXmlText, formatXmlDecimal, unescapeXmlText } from '../../../formats/xml/xmlText.js';

test('escapes the five markup characters', () => {
  expect(escapeXmlText(`<a href="x">Tom & Jo's</a>`)).toBe(
    '&lt;a href=&quot;x&quot;&gt;Tom &amp; Jo&apos;s&lt;/a&gt;',
  );
});

test.each([
  ['control characters', 'a\u0000\u0015b'],
  ['an unpaired surrogate', 'a\ud83db'],
  ['a noncharacter', 'a\uffffb'],
])('drops %s', (_, text) => {
  expect(escapeXmlText(text)).toBe('ab');
});

test('keeps an emoji', () => {
  expect(escapeXmlText('a 🦆')).toBe('a 🦆');
});

test.each([
  ['Caf&#233; &#xE9;', 'Café é'],
  ['&#55358;&#56710;', '🦆'],
  ['&amp;lt;', '&lt;'],
  ['fish & chips &bogus; &#9999999;', 'fish & chips &bogus; &#9999999;'],
])('unescapes %s', (text, expected) => {
  expect(unescapeXmlText(text)).toBe(expected);
});

test('writes a tiny number without an exponent', () => {
  expect(formatXmlDecimal(-1e-7)).toBe('-0.000000100000');
});
