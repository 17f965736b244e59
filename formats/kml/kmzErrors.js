import { RefusalError } from '../RefusalError.js';

export function createKmzLimitError(limitText) {
  return new RefusalError('kmzTooLarge', 'This map file is too large', {
    detail: `The limit is ${limitText}. Export a smaller area.`,
  });
}

export function createDamagedKmlError(cause) {
  return new RefusalError('damagedKml', 'The KML in this file is damaged', {
    detail: 'Export or download it again.',
    cause,
  });
}
