import { createUnsupportedFileError } from '../../formats/RefusalError.js';

const SYSTEM_DEPENDENT_TYPES = ['heic', 'avif', 'tiff'];

/** `imageType` is null when unknown. */
export function createUnreadableImageError(imageType, cause) {
  const detail = SYSTEM_DEPENDENT_TYPES.includes(imageType)
    ? `This phone cannot read this ${imageType.toUpperCase()} picture. Save it as JPEG or PNG and add that.`
    : 'The picture is damaged or incomplete. Get a new copy and try again.';
  return createUnsupportedFileError(detail, cause);
}
