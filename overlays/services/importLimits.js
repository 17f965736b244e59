import { formatByteCount } from '../../formats/byteSize.js';
import { RefusalError } from '../../formats/RefusalError.js';
import { requireFreeSpace } from '../../storage/writeFailure.js';

export const MAX_IMAGE_BYTE_COUNT = 200_000_000;
export const MAX_PDF_BYTE_COUNT = 150_000_000;
// Upper estimates for a detailed map.
const BYTES_PER_PIXEL = { jpeg: 0.5, png: 1.5 };
// The image, plus a pyramid whose levels have 1 + 1/4 + 1/16 + … of its pixels.
const PYRAMID_SIZE_FACTOR = 1 + 4 / 3;

export function requireFileWithinLimit(byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  throw new RefusalError('fileTooLarge', 'This file is too large', {
    detail: `It is ${formatByteCount(byteCount)}, and the limit is ${formatByteCount(maxByteCount)}. Save a smaller copy and add that.`,
  });
}

export function requireSpaceForOverlay(fileStore, { widthPx, heightPx }, { format }) {
  const byteCount = widthPx * heightPx * BYTES_PER_PIXEL[format] * PYRAMID_SIZE_FACTOR;
  return requireFreeSpace(fileStore, Math.ceil(byteCount));
}
