import { getOverviewLevel } from '../../formats/pyramid.js';
import { getPyramidDirectory } from '../../storage/overlayPaths.js';
import { getEncodingForPath } from '../services/imageEncoding.js';

/** Locates the files of an overlay's pyramid. */
export function getPyramidFiles(fileStore, { filePath }) {
  const directory = getPyramidDirectory(filePath);
  const encoding = getEncodingForPath(filePath);
  const getUri = (fileName) => fileStore.getDocumentUri(`${directory}/${fileName}`);
  return {
    encoding,
    getUri,
    directoryUri: fileStore.getDocumentUri(directory),
    thumbnailUri: getUri(`thumbnail.${encoding.extension}`),
    // An empty file that is written after the level's last tile.
    getMarkerUri: (level) => getUri(`${level}.complete`),
  };
}

/** @returns {import('../../storage/overlayImageState.js').OverlayImage} */
export function createOverlayImage(fileStore, overlay, finestReadyLevel) {
  const { directoryUri, encoding, thumbnailUri } = getPyramidFiles(fileStore, overlay);
  return {
    status: finestReadyLevel === 0 ? 'ready' : 'building',
    directoryUri,
    extension: encoding.extension,
    thumbnailUri: finestReadyLevel === null ? null : thumbnailUri,
    finestReadyLevel,
  };
}

/** Reads from the file store how much of an overlay's pyramid exists. */
export async function inspectOverlayImage(fileStore, overlay) {
  if (!(await fileStore.getFileInfo(fileStore.getDocumentUri(overlay.filePath)))) {
    return { ...createOverlayImage(fileStore, overlay, null), status: 'missing' };
  }
  const { getMarkerUri } = getPyramidFiles(fileStore, overlay);
  for (let level = 0; level <= getOverviewLevel(overlay); level += 1) {
    if (await fileStore.getFileInfo(getMarkerUri(level))) {
      return createOverlayImage(fileStore, overlay, level);
    }
  }
  return createOverlayImage(fileStore, overlay, null);
}
