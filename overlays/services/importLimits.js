import { formatByteCount } from '../../formats/byteSize.js';
import { RefusalError } from '../../formats/RefusalError.js';

export const MAX_IMAGE_BYTE_COUNT = 200_000_000;
export const MAX_PDF_BYTE_COUNT = 150_000_000;

export function requireFileWithinLimit(byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  throw new RefusalError('fileTooLarge', 'This file is too large', {
    detail: `It is ${formatByteCount(byteCount)}, and the limit is ${formatByteCount(maxByteCount)}. Save a smaller copy and add that.`,
  });
}
