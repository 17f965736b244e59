// Each function returns the message for text that the user typed, or null when it is valid.

import { RECORD_LIMITS } from './records.js';

function validateLength(text, maxLength) {
  const length = [...text.trim()].length;
  if (length <= maxLength) return null;
  return `Use at most ${maxLength.toLocaleString('en')} characters. This has ${length.toLocaleString('en')}.`;
}

export function validateName(text, maxLength = RECORD_LIMITS.nameLength) {
  return text.trim() === '' ? 'Enter a name.' : validateLength(text, maxLength);
}

export function validateGroupName(text) {
  return validateName(text, RECORD_LIMITS.groupLength);
}

export function validateNote(text) {
  return validateLength(text, RECORD_LIMITS.noteLength);
}
