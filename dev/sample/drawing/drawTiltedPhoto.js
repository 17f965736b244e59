import { applyHomography, invertHomography } from '../../../geodesy/homography.js';
import { createCanvasContext } from '../../browser/canvasBytes.js';
import { TILTED_PHOTO } from '../samplePark.js';
import { createPath, fillPath, strokePath } from './curves.js';
import { drawPaperMap } from './drawPaperMap.js';
import { createRandomSequence } from './noise.js';

const { widthPx, heightPx, paperToPhotoMatrix, sheetCorners } = TILTED_PHOTO;

function drawTable(context) {
  const nextRandom = createRandomSequence(11);
  context.fillStyle = '#8A6544';
  context.fillRect(0, 0, widthPx, heightPx);
  for (let y = -100; y < heightPx; y += 9) {
    const grain = new Path2D(`M0 ${y}q${widthPx / 2} ${nextRandom(10, 90)} ${widthPx} 100`);
    strokePath(context, grain, `rgba(58, 34, 16, ${nextRandom(0, 0.25)})`, nextRandom(1, 7));
  }
  for (let y = 100; y < heightPx; y += 430) {
    strokePath(context, new Path2D(`M0 ${y}l${widthPx} 100`), '#3A2616', 9);
  }
  const shadowCorners = sheetCorners.map(({ imgX, imgY }) => [imgX + 12, imgY + 18]);
  fillPath(context, createPath([shadowCorners]), 'rgba(20, 10, 0, 0.35)');
}

/** Copies the nearest paper pixel to each photo pixel inside the sheet. */
function drawWarpedSheet(context) {
  const paperContext = drawPaperMap();
  const { width, height } = paperContext.canvas;
  const paperPixels = new Uint32Array(paperContext.getImageData(0, 0, width, height).data.buffer);
  const photo = context.getImageData(0, 0, widthPx, heightPx);
  const photoPixels = new Uint32Array(photo.data.buffer);
  const photoToPaperMatrix = invertHomography(paperToPhotoMatrix);
  for (let index = 0; index < photoPixels.length; index += 1) {
    const center = { x: (index % widthPx) + 0.5, y: Math.floor(index / widthPx) + 0.5 };
    const { x, y } = applyHomography(photoToPaperMatrix, center);
    if (x >= 0 && x < width && y >= 0 && y < height) {
      photoPixels[index] = paperPixels[Math.floor(y) * width + Math.floor(x)];
    }
  }
  context.putImageData(photo, 0, 0);
}

/** Draws the paper map on a picnic table, seen at an angle, and returns its canvas context. */
export function drawTiltedPhoto() {
  const context = createCanvasContext(widthPx, heightPx);
  drawTable(context);
  drawWarpedSheet(context);
  const lighting = context.createLinearGradient(0, 0, widthPx, heightPx);
  lighting.addColorStop(0, 'rgba(255, 244, 214, 0.14)');
  lighting.addColorStop(1, 'rgba(30, 20, 10, 0.2)');
  context.fillStyle = lighting;
  context.fillRect(0, 0, widthPx, heightPx);
  return context;
}
