import { RECORD_LIMITS } from '../../formats/records.js';
import { cleanLine } from '../../formats/fieldValues.js';

const FALLBACK_NAME = 'Map';

export function createNameFromFile(fileName) {
  return fileName.replace(/\.[A-Za-z]\w{1,4}$/, '').replace(/_+/g, ' ');
}

export function createPhotoName(date) {
  return `Photo, ${date.toLocaleDateString(undefined, { day: 'numeric', month: 'short' })}`;
}

/** Returns `name` as a valid overlay name, numbered when one of `overlays` already has it. */
export function createUniqueName(name, overlays) {
  const existingNames = new Set(overlays.map((overlay) => overlay.name));
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const stem = cleanLine(name, RECORD_LIMITS.nameLength - suffix.length) || FALLBACK_NAME;
    if (!existingNames.has(stem + suffix)) return stem + suffix;
  }
}
