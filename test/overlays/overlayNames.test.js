import fc from 'fast-check';

import { validateName } from '../../formats/textValidation.js';
import { createNameFromFile, createUniqueName } from '../../overlays/services/overlayNames.js';

test.each([
  ['highfield_park.JPG', 'highfield park'],
  ['St. Anton v2.1', 'St. Anton v2.1'],
  ['地図 <b>.pdf', '地図 <b>'],
])('the file %s is named %s', (fileName, expectedName) => {
  expect(createNameFromFile(fileName)).toBe(expectedName);
});

test('a repeated name gets the first unused number', () => {
  expect(createUniqueName('Zoo', [{ name: 'Zoo' }, { name: 'Zoo (2)' }])).toBe('Zoo (3)');
});

describe('any text, used twice,', () => {
  function assertForNamePairs(assertNames) {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (text) => {
        const firstName = createUniqueName(text, []);
        assertNames([firstName, createUniqueName(text, [{ name: firstName }])]);
      }),
      { seed: 1, examples: [[''], [' '], ['x'.repeat(80)]] },
    );
  }

  test('gives names of 1 to 80 characters', () => {
    const validName = expect.stringMatching(/^.{1,80}$/su);
    assertForNamePairs((names) => expect(names).toEqual([validName, validName]));
  });

  test('gives names that the name field accepts', () => {
    assertForNamePairs((names) =>
      expect(names.map((name) => validateName(name))).toEqual([null, null]),
    );
  });

  test('gives two different names', () => {
    assertForNamePairs(([firstName, secondName]) => expect(secondName).not.toBe(firstName));
  });
});
