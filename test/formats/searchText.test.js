import { foldSearchText } from '../../formats/searchText.js';

test.each([
  ['Hilltop CACHE', 'hilltop cache'],
  ['Grabhügel', 'grabhugel'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Miller’s Pond', "miller's pond"],
  ['東京', '東京'],
])('folds %s to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
