import { getLevelSize, getTileFileName, getTileRegion } from '../../../formats/pyramid.js';
import { reportWarning } from '../appChannel.js';
import { convertRectangle, listWindowTiles } from './tileWindow.js';

const MAX_CONCURRENT_LOAD_COUNT = 4;

export function loadImage(uri) {
  return new Promise((resolve) => {
    const image = new Image();
    image.addEventListener('load', () => resolve(image));
    image.addEventListener('error', () => {
      reportWarning(`Could not load ${uri}`);
      resolve(null);
    });
    image.src = uri;
  });
}

function clipToPolygon(context, source, levelSize) {
  context.beginPath();
  for (const { imgX, imgY } of source.cropPolygon) {
    context.lineTo(
      (imgX * levelSize.widthPx) / source.widthPx,
      (imgY * levelSize.heightPx) / source.heightPx,
    );
  }
  context.clip();
}

/**
 * A canvas that holds one TileWindow. Tiles meet at whole pixels and replace what was there, so no
 * seam shows and nothing coarser remains behind transparent pixels. The overview and the previous
 * canvas stand in for the tiles that have not loaded.
 */
export function createWindowCanvas({ source, overview, tileWindow, previous, onComplete }) {
  const { level, x, y, width, height } = tileWindow;
  const levelSize = getLevelSize(source, level);
  const element = Object.assign(document.createElement('canvas'), { width, height });
  const context = element.getContext('2d');
  const getFileName = (tile) =>
    getTileFileName(level, tile.column, tile.row, source.image.extension);
  const tiles = listWindowTiles(source, tileWindow);
  const drawnFileNames = new Set(
    tiles.map(getFileName).filter((name) => previous?.drawnFileNames.has(name)),
  );
  const queuedTiles = tiles.filter((tile) => !drawnFileNames.has(getFileName(tile)));
  let isDisposed = false;

  function replaceRectangle(image, rectangle) {
    const area = [rectangle.x, rectangle.y, rectangle.width, rectangle.height];
    if (source.backgroundColor) context.fillRect(...area);
    else if (source.image.extension === 'png') context.clearRect(...area);
    context.drawImage(image, ...area);
  }

  async function drawQueuedTiles() {
    while (queuedTiles.length > 0 && !isDisposed) {
      const tile = queuedTiles.shift();
      const image = await loadImage(`${source.image.directoryUri}/${getFileName(tile)}`);
      if (!image || isDisposed) continue;
      const region = getTileRegion(source, level, tile.column, tile.row);
      replaceRectangle(image, { ...region, width: region.widthPx, height: region.heightPx });
      drawnFileNames.add(getFileName(tile));
    }
  }

  context.translate(-x, -y);
  if (source.cropPolygon) clipToPolygon(context, source, levelSize);
  if (source.backgroundColor) context.fillStyle = source.backgroundColor;
  context.imageSmoothingQuality = levelSize.widthPx < overview.width ? 'high' : 'low';
  replaceRectangle(overview, { x: 0, y: 0, width: levelSize.widthPx, height: levelSize.heightPx });
  if (tiles.length > 0 && previous?.drawnFileNames.size > 0) {
    replaceRectangle(previous.element, convertRectangle(source, previous.tileWindow, level));
  }
  Promise.all(Array.from({ length: MAX_CONCURRENT_LOAD_COUNT }, drawQueuedTiles)).then(() => {
    if (!isDisposed) onComplete();
  });

  return {
    element,
    tileWindow,
    drawnFileNames,
    dispose() {
      isDisposed = true;
      element.remove();
      // Safari frees a canvas's memory at once only when its size becomes zero.
      element.width = 0;
    },
  };
}
