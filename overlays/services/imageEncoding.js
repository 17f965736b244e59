/** @typedef {{ extension: 'jpg' | 'png', format: 'jpeg' | 'png', quality?: number }} ImageEncoding */

/** @type {ImageEncoding} */
export const JPEG_ENCODING = { extension: 'jpg', format: 'jpeg', quality: 0.92 };

/** @type {ImageEncoding} */
export const PNG_ENCODING = { extension: 'png', format: 'png' };

/** A restored image can have any extension, and only a JPEG is certain to be opaque. */
export function getEncodingForPath(filePath) {
  return /\.jpe?g$/i.test(filePath) ? JPEG_ENCODING : PNG_ENCODING;
}
