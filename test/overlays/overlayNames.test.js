import fc from 'fast-check';

import {
  createNameFromFile,
  createUniqueName,
  validateOverlayName,
} from '../../overlays/services/overlayNames.js';

test.each([
  ['highfield_park.JPG', 'highfield park'],
  ['St. Anton v2.1', 'St. Anton v2.1'],
  ['地図 <b>.pdf', '地図 <b>'],
])('the file %s is named %s', (fileName, expectedName) => {
  expect(createNameFromFile(fileName)).toBe(expectedName);
});

test('a repeated name gets the first free number', () => {
  expect(createUniqueName('Zoo', [{ name: 'Zoo' }, { name: 'Zoo (2)' }])).toBe('Zoo (3)');
});

test('any text gives a valid name that differs from the existing one', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (text) => {
      const firstName = createUniqueName(text, []);
      const secondName = createUniqueName(text, [{ name: firstName }]);
      expect([firstName, secondName].map(validateOverlayName)).toEqual([null, null]);
      expect(secondName).not.toBe(firstName);
    }),
    { seed: 1, examples: [[''], [' '], ['x'.repeat(80)]] },
  );
});

test.each([
  ['', 'Enter a name'],
  ['x'.repeat(81), 'Use at most 80 characters'],
  ['🗺'.repeat(80), null],
])('a typed name is validated by its count of characters (case %#)', (name, expectedMessage) => {
  expect(validateOverlayName(name)).toBe(expectedMessage);
});
