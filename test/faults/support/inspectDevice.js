import { readFakeImageSize } from '../../../dev/fakes/fakeImageFormat.js';
import { ROOT_KEY } from '../../../storage/storageKeys.js';
import { listImageNames, listTemporaryFiles } from '../../support/storedData.js';

/** Describes `state` without generated ids, paths and dates. Rejects when an image is missing. */
export async function describeData({ fileStore }, state) {
  const overlays = [];
  for (const { id, name, opacity, filePath, transform } of state.overlays) {
    const image = readFakeImageSize(await fileStore.readBytes(fileStore.getDocumentUri(filePath)));
    overlays.push({
      name,
      opacity,
      imageWidthPx: image.widthPx,
      isAligned: transform !== null,
      pointLats: state.controlPoints
        .filter((point) => point.overlayId === id)
        .map(({ lat }) => lat),
    });
  }
  const waypoints = state.waypoints.map(({ name, lat, note }) => ({ name, lat, note }));
  return { status: state.status, overlays, waypoints, baseView: state.settings.baseView };
}

/** Lists the keys, images and temporary files that nothing in `state` refers to. */
export async function listOrphans(drivers, state) {
  const { keyValueStore } = drivers;
  const rootText = await keyValueStore.getItem(ROOT_KEY);
  const keys = (await keyValueStore.listKeys()).filter((key) => key !== ROOT_KEY);
  const filePaths = state.overlays.map(({ filePath }) => filePath);
  return [
    ...keys.filter((key) => !rootText.includes(key)),
    ...(await listImageNames(drivers)).filter((name) => !filePaths.includes(`images/${name}`)),
    ...(await listTemporaryFiles(drivers)),
  ];
}
