import { formatByteCount } from '../../formats/byteSize.js';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1500, '1.5 kB'],
  [9960, '10 kB'],
  [999_600, '1.0 MB'],
  [152_400_000, '152 MB'],
  [4e9, '4.0 GB'],
])('%d bytes read as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
