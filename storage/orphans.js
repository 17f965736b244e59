import { flattenChunks } from './chunks.js';
import {
  getPyramidDirectory,
  IMAGE_DIRECTORY,
  PYRAMID_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './overlayPaths.js';
import { listStoredChunkKeys } from './storageKeys.js';
import { attemptCleanup } from './writeFailure.js';

function listChunkKeys(snapshot) {
  return Object.values(snapshot.chunks).flatMap((chunks) => chunks.map(({ key }) => key));
}

function listFilePaths(overlays) {
  return overlays.flatMap(({ filePath }) => [filePath, getPyramidDirectory(filePath)]);
}

function subtractItems(items, excludedItems) {
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}

async function removeKeys(keyValueStore, keys) {
  if (keys.length > 0) await keyValueStore.removeItems(keys);
}

async function removeDocuments(fileStore, paths) {
  for (const path of paths) await fileStore.remove(fileStore.getDocumentUri(path));
}

/** Returns the paths in `directory` that none of `overlays` refers to. */
export async function listOrphanedPaths(fileStore, overlays, directory) {
  const entries = await fileStore.listDirectory(fileStore.getDocumentUri(directory));
  const paths = entries.map(({ name }) => `${directory}/${name}`);
  return subtractItems(paths, listFilePaths(overlays));
}

/** Removes the chunks and files that `previous` refers to and `current` does not. */
export async function removeSuperseded({ keyValueStore, fileStore }, previous, current) {
  const keys = subtractItems(listChunkKeys(previous), listChunkKeys(current));
  await attemptCleanup(() => removeKeys(keyValueStore, keys));
  if (previous.chunks.overlays === current.chunks.overlays) return;
  const paths = subtractItems(
    listFilePaths(flattenChunks(previous.chunks.overlays)),
    listFilePaths(flattenChunks(current.chunks.overlays)),
  );
  await attemptCleanup(() => removeDocuments(fileStore, paths));
}

export function removeOrphanedChunks(keyValueStore, snapshot) {
  return attemptCleanup(async () => {
    const storedKeys = Object.values(await listStoredChunkKeys(keyValueStore)).flat();
    await removeKeys(keyValueStore, subtractItems(storedKeys, listChunkKeys(snapshot)));
  });
}

/** Safe only when every record has loaded and no import is running. */
export function removeOrphanedFiles(fileStore, overlays) {
  return attemptCleanup(async () => {
    for (const directory of [IMAGE_DIRECTORY, PYRAMID_DIRECTORY]) {
      await removeDocuments(fileStore, await listOrphanedPaths(fileStore, overlays, directory));
    }
  });
}

export function removeTemporaryFiles(fileStore) {
  return attemptCleanup(() => fileStore.remove(fileStore.getCacheUri(TEMPORARY_DIRECTORY)));
}
