import { findRootElementName } from '../../../formats/xml/rootElement.js';
import { encodeText } from '../../support/waypointFiles.js';

test.each([
  ['a bare root', '<gpx>', 'gpx'],
  ['a declaration and a byte order mark', '\ufeff<?xml version="1.0"?>\r\n<loc src="a">', 'loc'],
  ['leading blank lines', '\n\n  <?xml version="1.0"?><gpx/>', 'gpx'],
  ['a namespace prefix', '<g:gpx xmlns:g="urn:g">', 'gpx'],
  ['a comment that quotes a tag', '<!-- <kml> --><gpx>', 'gpx'],
  ['a document type', '<!DOCTYPE html><html>', 'html'],
  ['text that mentions a tag', 'See <gpx> for details', null],
  ['an unterminated comment', '<!-- <gpx>', null],
  ['an empty file', '', null],
])('finds the root element given %s', (_, text, expected) => {
  expect(findRootElementName(encodeText(text))).toBe(expected);
});
