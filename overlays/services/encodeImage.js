import { detectImageType, isOpaqueImage } from '../../formats/imageType.js';
import { RECORD_LIMITS } from '../../formats/records.js';
import { RefusalError } from '../../formats/RefusalError.js';
import { throwIfCancelled } from '../../formats/taskControl.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { requireFreeSpace } from '../../storage/writeFailure.js';
import { withDecodeLock, withImage } from './imageDecoding.js';
import { JPEG_ENCODING, PNG_ENCODING } from './imageEncoding.js';
import { MAX_IMAGE_BYTE_COUNT, requireFileWithinLimit } from './importLimits.js';

const HEADER_BYTE_COUNT = 64 * 1024;
// Upper estimates for a detailed map.
const BYTES_PER_PIXEL = { jpeg: 0.5, png: 1.5 };
// The image, plus a pyramid whose levels have 1 + 1/4 + 1/16 + … of its pixels.
const PYRAMID_SIZE_FACTOR = 1 + 4 / 3;
const SYSTEM_DEPENDENT_TYPES = ['heic', 'avif', 'tiff'];

export function requireSpaceForOverlay(fileStore, { widthPx, heightPx }, { format }) {
  const byteCount = widthPx * heightPx * BYTES_PER_PIXEL[format] * PYRAMID_SIZE_FACTOR;
  return requireFreeSpace(fileStore, Math.ceil(byteCount));
}

/** `imageType` is null when unknown. */
export function createUnreadableImageError(imageType, cause) {
  const detail = SYSTEM_DEPENDENT_TYPES.includes(imageType)
    ? `This phone cannot read this ${imageType.toUpperCase()} picture. Save it as JPEG or PNG and add that.`
    : 'The picture is damaged or incomplete. Get a new copy and try again.';
  return new RefusalError('unsupportedFile', 'Unsupported file', { detail, cause });
}

/**
 * Re-encodes the image at `sourceUri` into a temporary file, which applies its EXIF orientation,
 * drops its metadata and limits its size.
 * @param {import('./importWorkspace.js').ImportWorkspace} workspace
 * @returns {Promise<import('./importWorkspace.js').EncodedImage>}
 */
export async function encodeImage(drivers, workspace, sourceUri, { signal, onProgress }) {
  const { fileStore, imageProcessor } = drivers;
  const headerBytes = await withFileReader(fileStore, sourceUri, (reader) => {
    requireFileWithinLimit(reader.size, MAX_IMAGE_BYTE_COUNT);
    return reader.read(0, HEADER_BYTE_COUNT);
  });
  const encoding = isOpaqueImage(headerBytes) ? JPEG_ENCODING : PNG_ENCODING;

  async function decodeSource() {
    try {
      return await imageProcessor.decodeImage(sourceUri, { maxSidePx: RECORD_LIMITS.imageSidePx });
    } catch (error) {
      throw createUnreadableImageError(detectImageType(headerBytes), error);
    }
  }

  async function saveImage(image) {
    throwIfCancelled(signal);
    onProgress?.(0.55);
    await requireSpaceForOverlay(fileStore, image, encoding);
    const uri = workspace.createTemporaryUri(encoding.extension);
    await image.save(uri, encoding);
    return { uri, extension: encoding.extension, widthPx: image.widthPx, heightPx: image.heightPx };
  }

  return withDecodeLock(imageProcessor, () => {
    throwIfCancelled(signal);
    onProgress?.(0.1);
    return withImage(decodeSource(), saveImage);
  });
}
