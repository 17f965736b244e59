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

test('any text gives one visible path segment that a URI and a file system accept', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('🌲', '/', '.', '\\', ' '));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (text) => {
      const name = createSafeFileName(text, 'zip');
      expect(name).toMatch(/^[^./\\][^/\\]*\.zip$/);
      expect(Buffer.byteLength(decodeURIComponent(encodeURIComponent(name)))).toBeLessThan(256);
    }),
    { seed: 1 },
  );
});
