export const IMAGE_DIRECTORY = 'images';
export const PYRAMID_DIRECTORY = 'pyramids';
export const TEMPORARY_DIRECTORY = 'temporary';

/** Relative to the documents directory. Pass a new `uuid` for each file: none is overwritten. */
export function createImagePath(uuid, extension) {
  return `${IMAGE_DIRECTORY}/${uuid}.${extension}`;
}

/** Relative to the documents directory. */
export function getPyramidDirectory(filePath) {
  const uuid = filePath.slice(IMAGE_DIRECTORY.length + 1, filePath.lastIndexOf('.'));
  return `${PYRAMID_DIRECTORY}/${uuid}`;
}

/** Relative to the cache directory, and removed at the next start. No `name` gives the directory. */
export function createTemporaryPath(uuid, name) {
  const directory = `${TEMPORARY_DIRECTORY}/${uuid}`;
  return name === undefined ? directory : `${directory}/${name}`;
}
