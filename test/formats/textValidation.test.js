import { validateName } from '../../formats/textValidation.js';

test.each([
  ['', 'Enter a name.'],
  ['x'.repeat(81), 'Use at most 80 characters. This has 81.'],
  ['🗺'.repeat(80), null],
])('a typed name is validated by its count of characters (case %#)', (name, expectedMessage) => {
  expect(validateName(name)).toBe(expectedMessage);
});
