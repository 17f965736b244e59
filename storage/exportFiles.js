import { createSafeFileName } from '../formats/fileName.js';
import { createTemporaryPath } from './overlayPaths.js';

/**
 * Returns a new URI for a file to share. The file stays until the next start, because the
 * receiving app can read it long after the share sheet has closed.
 */
export function createExportUri({ fileStore, system }, title, extension) {
  const fileName = createSafeFileName(title, extension);
  return fileStore.getCacheUri(createTemporaryPath(system.createUuid(), fileName));
}
