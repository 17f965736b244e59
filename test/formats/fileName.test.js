import fc from 'fast-check';

import { createSafeFileName } from '../../formats/fileName.js';

test.each([
  ['Forêt 地図 🌲', 'Forêt 地図 🌲.zip'],
  ['../../etc/passwd', 'etc passwd.zip'],
  ['Lot 4: 50% "north"?', 'Lot 4 50 north.zip'],
  ['...', 'Groundsheet.zip'],
  ['nul', 'nul_.zip'],
])('%s becomes %s', (text, expectedName) => {
  expect(createSafeFileName(text, 'zip')).toBe(expectedName);
});

describe('any text gives a name that', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('🌲', '/', '.', '\\', ' '));
  const arbitraryName = fc
    .string({ unit, maxLength: 300, size: 'max' })
    .map((text) => createSafeFileName(text, 'zip'));

  function expectForAnyName(checkName) {
    fc.assert(fc.property(arbitraryName, checkName), { seed: 1 });
  }

  test('is one visible path segment', () => {
    expectForAnyName((name) => expect(name).toMatch(/^[^./\\][^/\\]*\.zip$/));
  });

  test('a URI can encode', () => {
    expectForAnyName((name) => expect(() => encodeURIComponent(name)).not.toThrow());
  });

  test('has at most 255 bytes', () => {
    expectForAnyName((name) => expect(Buffer.byteLength(name)).toBeLessThan(256));
  });
});
