import {
  applyHomography,
  invertHomography,
  multiplyHomographies,
} from '../../../geodesy/homography.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { loadImage } from './imageLoading.js';
import { containsRectangle, listPlanTiles } from './rasterPlan.js';

const MAX_CONCURRENT_LOAD_COUNT = 3;

let opaquePixel = null;

// Erasing uses an image, because a filled rectangle's edges are antialiased differently from a tile's.
function getOpaquePixel() {
  if (!opaquePixel) {
    opaquePixel = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
    opaquePixel.getContext('2d').fillRect(0, 0, 1, 1);
  }
  return opaquePixel;
}

function tracePolygon(context, points) {
  context.moveTo(points[0].x, points[0].y);
  points.slice(1).forEach(({ x, y }) => context.lineTo(x, y));
  context.closePath();
}

function createPainter(context, source, { basis, rectangle }) {
  const rasterToCanvas = [1, 0, -rectangle.x, 0, 1, -rectangle.y, 0, 0, 1];
  const imageToCanvas = multiplyHomographies(rasterToCanvas, basis);
  const isOpaque = source.image.extension === 'jpg';

  // Each drawing gets its own origin, because the canvas calculates in single precision.
  function setOrigin(matrix, point) {
    const { x, y } = applyHomography(matrix, point);
    context.setTransform(matrix[0], matrix[3], matrix[1], matrix[4], x, y);
  }

  // Erasing and then adding gives each pixel of an antialiased edge its exact share of both sides.
  function replaceRegion(image, { x, y, width, height }) {
    context.save();
    setOrigin(imageToCanvas, { x, y });
    if (!isOpaque) {
      context.globalCompositeOperation = 'destination-out';
      context.drawImage(getOpaquePixel(), 0, 0, width, height);
      context.globalCompositeOperation = 'lighter';
    }
    const isMinified = Math.hypot(basis[0], basis[3]) * width < image.width / 2;
    context.imageSmoothingQuality = isMinified ? 'medium' : 'low';
    context.drawImage(image, 0, 0, width, height);
    context.restore();
  }

  function drawOverview(overview) {
    replaceRegion(overview, { x: 0, y: 0, width: source.widthPx, height: source.heightPx });
  }

  function drawOverviewAround(overview, previous) {
    const previousToCanvas = multiplyHomographies(
      imageToCanvas,
      invertHomography(previous.plan.basis),
    );
    const corners = listRectangleCorners(previous.plan.rectangle);
    context.save();
    context.beginPath();
    context.rect(0, 0, rectangle.width, rectangle.height);
    tracePolygon(
      context,
      corners.map((corner) => applyHomography(previousToCanvas, corner)),
    );
    context.clip('evenodd');
    drawOverview(overview);
    context.restore();
    context.save();
    setOrigin(previousToCanvas, previous.plan.rectangle);
    // A shifted copy lands on whole pixels, and needs no blending at its edges.
    if (previous.plan.basis !== basis) context.globalCompositeOperation = 'lighter';
    context.drawImage(previous.element, 0, 0);
    context.restore();
  }

  if (source.cropPolygon) {
    const locateVertex = ({ imgX, imgY }) => applyHomography(imageToCanvas, { x: imgX, y: imgY });
    tracePolygon(context, source.cropPolygon.map(locateVertex));
    context.clip();
  }
  return { replaceRegion, drawOverview, drawOverviewAround };
}

// A closure over `previous` inside createRaster would keep every earlier raster alive.
function listInheritedFileNames(tiles, previous) {
  return tiles
    .filter(({ fileName }) => previous.drawnFileNames.has(fileName))
    .filter(({ rasterBounds }) => containsRectangle(previous.plan.rectangle, rasterBounds))
    .map(({ fileName }) => fileName);
}

/**
 * A canvas that holds what a RasterPlan describes. The previous canvas and the overview stand in
 * until each tile replaces them, so nothing coarser remains behind transparent pixels.
 */
export function createRaster({ source, overview, plan, previous, waitForDrawTurn }) {
  const { directoryUri } = source.image;
  const { width, height } = plan.rectangle;
  const element = Object.assign(document.createElement('canvas'), { width, height });
  const painter = createPainter(element.getContext('2d'), source, plan);
  const tiles = listPlanTiles(source, source.image, plan);

  const isShifted = previous?.plan.basis === plan.basis;
  const drawnFileNames = new Set(isShifted ? listInheritedFileNames(tiles, previous) : []);
  const queuedTiles = tiles.filter((tile) => !drawnFileNames.has(tile.fileName));
  let isDisposed = false;

  if (isShifted || (previous && tiles.length > 0)) painter.drawOverviewAround(overview, previous);
  else painter.drawOverview(overview);

  async function drawQueuedTiles() {
    while (queuedTiles.length > 0 && !isDisposed) {
      const tile = queuedTiles.shift();
      const image = await loadImage(`${directoryUri}/${tile.fileName}`);
      if (!isDisposed) await waitForDrawTurn();
      if (!image || isDisposed) continue;
      // Unlike an image element's, a bitmap's decoded pixels can be freed at once.
      const bitmap = await createImageBitmap(image);
      painter.replaceRegion(bitmap, tile.region);
      bitmap.close();
      drawnFileNames.add(tile.fileName);
    }
  }

  return {
    element,
    plan,
    drawnFileNames,
    completion: Promise.all(Array.from({ length: MAX_CONCURRENT_LOAD_COUNT }, drawQueuedTiles)),
    dispose() {
      isDisposed = true;
      element.remove();
      // Browsers free a canvas's memory at once only when its size becomes zero.
      element.width = 0;
    },
  };
}
