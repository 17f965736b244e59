import {
  applyHomography,
  invertHomography,
  multiplyHomographies,
} from '../../../geodesy/homography.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { computeImageToCanvas } from './rasterPlan.js';

let opaquePixel = null;

// Erasing uses an image, because a filled rectangle's edges are antialiased differently from a tile's.
function getOpaquePixel() {
  if (!opaquePixel) {
    opaquePixel = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
    opaquePixel.getContext('2d').fillRect(0, 0, 1, 1);
  }
  return opaquePixel;
}

/** Draws parts of the image `source` onto `canvas`, where the RasterPlan `plan` positions them. */
export function createPainter(canvas, source, plan) {
  const context = canvas.getContext('2d');
  const imageToCanvas = computeImageToCanvas(plan);
  const imageRegion = { x: 0, y: 0, width: source.widthPx, height: source.heightPx };
  const cropPolygon = source.cropPolygon?.map(({ imgX, imgY }) => ({ x: imgX, y: imgY }));

  function tracePolygon(matrix, points) {
    const [first, ...others] = points.map((point) => applyHomography(matrix, point));
    context.moveTo(first.x, first.y);
    others.forEach(({ x, y }) => context.lineTo(x, y));
    context.closePath();
  }

  // Each drawing gets its own origin, because the canvas calculates in single precision.
  function setOrigin(matrix, point) {
    const { x, y } = applyHomography(matrix, point);
    context.setTransform(matrix[0], matrix[3], matrix[1], matrix[4], x, y);
  }

  function drawRegion(image, region, compositeOperation) {
    context.save();
    if (cropPolygon) {
      context.beginPath();
      tracePolygon(imageToCanvas, cropPolygon);
      context.clip();
    }
    setOrigin(imageToCanvas, region);
    const isMinified = Math.hypot(plan.basis[0], plan.basis[3]) * region.width < image.width / 2;
    context.imageSmoothingQuality = isMinified ? 'medium' : 'low';
    context.globalCompositeOperation = compositeOperation;
    context.drawImage(image, 0, 0, region.width, region.height);
    context.restore();
  }

  return {
    drawTile(image, region) {
      if (source.image.extension === 'jpg') return drawRegion(image, region, 'source-over');
      // Erasing and then adding gives each pixel of an antialiased edge its share of both sides.
      drawRegion(getOpaquePixel(), region, 'destination-out');
      drawRegion(image, region, 'lighter');
    },

    drawOverview(overview) {
      context.clearRect(0, 0, canvas.width, canvas.height);
      drawRegion(overview, imageRegion, 'source-over');
    },

    /** Keeps the pixels of the raster `previous`, whose canvas can be this one. */
    drawOverviewAround(overview, previous) {
      const previousToCanvas = multiplyHomographies(
        imageToCanvas,
        invertHomography(computeImageToCanvas(previous.plan)),
      );
      context.save();
      setOrigin(previousToCanvas, { x: 0, y: 0 });
      context.globalCompositeOperation = 'copy';
      context.drawImage(previous.canvas, 0, 0);
      context.restore();

      const { width, height } = previous.canvas;
      context.save();
      context.beginPath();
      context.rect(0, 0, canvas.width, canvas.height);
      tracePolygon(previousToCanvas, listRectangleCorners({ width, height }));
      context.clip('evenodd');
      drawRegion(overview, imageRegion, 'lighter');
      context.restore();
    },
  };
}
