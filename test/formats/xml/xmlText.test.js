import { escapeXmlText, formatXmlDecimal, unescapeXmlText } from '../../../formats/xml/xmlText.js';

test('escapes the five markup characters', () => {
  expect(escapeXmlText(`<a href="x">Tom & Jo's</a>`)).toBe(
    '&lt;a href=&quot;x&quot;&gt;Tom &amp; Jo&apos;s&lt;/a&gt;',
  );
});

test('drops control characters and unpaired surrogates, and keeps emoji', () => {
  expect(escapeXmlText('a\u0000\u0015b\ud83d 🦆\uffff')).toBe('ab 🦆');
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
