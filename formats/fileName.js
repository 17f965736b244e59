// File systems allow 255 bytes, and a code point takes up to four.
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Groundsheet';

// Characters that Android, iOS or Windows forbids, that have a meaning in a file URI, or that
// reorder the displayed name, and an unpaired surrogate. It is tested against one code point.
const UNSAFE_CHARACTER =
  /^[\u0000-\u001f\u007f-\u009f<>:"/\\|?*#%[\]^`{}\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** Turns a user's text into one path segment, keeping the letters of every script. */
export function createSafeFileName(text, extension) {
  const cleanText = [...text]
    .map((character) => (UNSAFE_CHARACTER.test(character) ? ' ' : character))
    .join('')
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const stem = [...cleanText]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
