import { detectImageType, isOpaqueImage } from '../../formats/imageType.js';
import { RECORD_LIMITS } from '../../formats/records.js';
import { throwIfCancelled } from '../../formats/taskControl.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { withDecodeLock, withImage } from './imageDecoding.js';
import { JPEG_ENCODING, PNG_ENCODING } from './imageEncoding.js';
import {
  MAX_IMAGE_BYTE_COUNT,
  requireFileWithinLimit,
  requireSpaceForOverlay,
} from './importLimits.js';
import { createUnreadableImageError } from './unreadableImageError.js';

const HEADER_BYTE_COUNT = 64 * 1024;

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
