import { withFileWriter } from '../../storage/fileHandles.js';
import { requireSpaceForOverlay } from '../services/importLimits.js';

/**
 * Copies the image that the renderer page has just encoded into a temporary file.
 * @param {{ widthPx: number, heightPx: number, byteCount: number }} output The page's description.
 * @returns {Promise<import('../services/importWorkspace.js').EncodedImage>}
 */
export async function receiveImage({ fileStore, workspace, session }, output, encoding) {
  await requireSpaceForOverlay(fileStore, output, encoding);
  const uri = workspace.createTemporaryUri(encoding.extension);
  await withFileWriter(fileStore, uri, (writer) =>
    session.receiveOutput(output.byteCount, (bytes) => writer.write(bytes)),
  );
  return { uri, extension: encoding.extension, widthPx: output.widthPx, heightPx: output.heightPx };
}
