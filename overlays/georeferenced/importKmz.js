import { readKmz } from '../../formats/kml/readKmz.js';
import { narrowProgress } from '../../formats/taskControl.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { addOverlays } from '../services/addOverlays.js';
import { encodeImage } from '../services/encodeImage.js';
import { withImportWorkspace } from '../services/importWorkspace.js';
import { alignImage } from './alignImage.js';
import { composeTiles } from './composeTiles.js';

async function encodeTiles(drivers, workspace, tiles, taskOptions) {
  if (tiles.length > 1) return composeTiles(drivers, workspace, tiles, taskOptions);
  const sourceUri = workspace.createTemporaryUri('source');
  await drivers.fileStore.writeFile(sourceUri, await tiles[0].readBytes());
  return encodeImage(drivers, workspace, sourceUri, taskOptions);
}

async function prepareOverlay(drivers, workspace, kmzOverlay, taskOptions) {
  const { name, opacity, georeference, cropPolygon, tiles } = kmzOverlay;
  const image = await encodeTiles(drivers, workspace, tiles, narrowProgress(taskOptions, 0, 0.8));
  const fields = {
    ...(await workspace.storeImage(image, narrowProgress(taskOptions, 0.8, 1))),
    name,
    sourceKind: 'image',
    opacity,
    cropPolygon: cropPolygon?.map(({ x, y }) => ({
      imgX: x * image.widthPx,
      imgY: y * image.heightPx,
    })),
  };
  return { fields, warning: image.warning, ...alignImage(georeference, image) };
}

/**
 * Adds every map of the KMZ at `uri` as an aligned overlay, in one commit.
 * @param {import('../services/addOverlays.js').ImportContext} context
 * @param {{ uri: string, name: string }} source `name` is for a map that has none of its own.
 * @returns {Promise<import('../services/addOverlays.js').ImportResult>}
 */
export function importKmz(context, { uri, name }, taskOptions = {}) {
  const { drivers } = context;

  async function prepareOverlays(workspace, reader) {
    const { overlays, warnings } = await readKmz(reader, narrowProgress(taskOptions, 0, 0.1));
    const getProgress = (index) => 0.1 + (0.9 * index) / overlays.length;
    const newOverlays = [];
    for (const [index, overlay] of overlays.entries()) {
      const stageOptions = narrowProgress(taskOptions, getProgress(index), getProgress(index + 1));
      const namedOverlay = { ...overlay, name: overlay.name || name };
      newOverlays.push(await prepareOverlay(drivers, workspace, namedOverlay, stageOptions));
    }
    return { newOverlays, warnings };
  }

  return withImportWorkspace(drivers, async (workspace) => {
    const { newOverlays, warnings } = await withFileReader(drivers.fileStore, uri, (reader) =>
      prepareOverlays(workspace, reader),
    );
    return {
      overlays: await addOverlays(context, newOverlays, taskOptions.signal),
      alignmentNotice: newOverlays.find(({ points }) => !points)?.alignmentNotice,
      warnings: [...warnings, ...new Set(newOverlays.flatMap(({ warning }) => warning ?? []))],
    };
  });
}
