import { RefusalError } from '../RefusalError.js';

const REDOWNLOAD_ADVICE = 'Download or copy it again.';

/** `reason` is a sentence for the user. */
export function createCorruptZipError(reason, cause) {
  return new RefusalError('corruptZip', 'The zip file is damaged', {
    detail: `${reason} ${REDOWNLOAD_ADVICE}`,
    cause,
  });
}

export function createTruncatedZipError() {
  return new RefusalError('truncatedZip', 'The zip file is incomplete', {
    detail: `Its end is missing. ${REDOWNLOAD_ADVICE}`,
  });
}

export function createZipLimitError(detail) {
  return new RefusalError('zipTooLarge', 'The zip file is too large', { detail });
}
