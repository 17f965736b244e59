import { createCanvasContext } from '../../browser/canvasBytes.js';
import { LANDMARKS } from '../samplePark.js';
import { sampleNoise } from './noise.js';

function computeGaussian(x, y, { imgX, imgY }, radius) {
  return Math.exp(-((x - imgX) ** 2 + (y - imgY) ** 2) / radius ** 2);
}

/** In metres, at a paper pixel: rolling ground, two hills and the lake's basin. */
export function computeElevation(x, y) {
  const rollingGround =
    130 * sampleNoise((0.8 * x + 0.6 * y) / 3100, (0.8 * y - 0.6 * x) / 3100) +
    48 * sampleNoise((0.6 * x - 0.8 * y) / 1100, (0.6 * y + 0.8 * x) / 1100);
  const basin = computeGaussian(x, y, { imgX: 980, imgY: 1300 }, 1000);
  return (
    rollingGround * (1 - basin) +
    13 * sampleNoise((0.9 * x + 0.4 * y) / 380, (0.9 * y - 0.4 * x) / 380) -
    20 * basin +
    58 * computeGaussian(x, y, LANDMARKS.lookoutTower, 340) +
    30 * computeGaussian(x, y, LANDMARKS.oldOak, 380)
  );
}

/** Samples `getElevation(x, y)` every `step` canvas units, with a margin of two samples. */
export function sampleElevationGrid({ width, height, step }, getElevation) {
  const createAxis = (length) =>
    Array.from({ length: length / step + 5 }, (_, index) => (index - 2) * step);
  const xs = createAxis(width);
  return { step, rows: createAxis(height).map((y) => xs.map((x) => getElevation(x, y))) };
}

/** Lights the grid from the top left. `gain` is the opacity per metre of rise between samples. */
export function drawHillshade(context, { step, rows }, gain) {
  const image = new ImageData(rows[0].length - 2, rows.length - 2);
  for (let row = 0; row < image.height; row += 1) {
    for (let column = 0; column < image.width; column += 1) {
      const rise = rows[row + 2][column + 2] - rows[row][column];
      const offset = 4 * (row * image.width + column);
      image.data.fill(rise > 0 ? 255 : 30, offset, offset + 3);
      image.data[offset + 3] = 255 * Math.min(0.35, Math.abs(rise) * gain);
    }
  }
  const shadeContext = createCanvasContext(image.width, image.height);
  shadeContext.putImageData(image, 0, 0);
  const origin = -1.5 * step;
  context.drawImage(shadeContext.canvas, origin, origin, image.width * step, image.height * step);
}

/** Marching squares for one cell; `corners` are `[x, y, level]` in order around it. */
function addCellContours(path, corners) {
  const levels = corners.map((corner) => corner[2]);
  for (let level = Math.ceil(Math.min(...levels)); level < Math.max(...levels); level += 1) {
    let crossingCount = 0;
    corners.forEach(([x, y, start], index) => {
      const [nextX, nextY, end] = corners[(index + 1) % 4];
      const isCrossed = Math.min(start, end) <= level && level < Math.max(start, end);
      if (!isCrossed) return;
      const t = (level - start) / (end - start);
      const crossing = [x + t * (nextX - x), y + t * (nextY - y)];
      if (crossingCount % 2 === 0) path.moveTo(...crossing);
      else path.lineTo(...crossing);
      crossingCount += 1;
    });
  }
}

export function createContourPath({ step, rows }, intervalM) {
  const path = new Path2D();
  const getCorner = (row, column) => [
    (column - 2) * step,
    (row - 2) * step,
    rows[row][column] / intervalM,
  ];
  for (let row = 1; row < rows.length - 2; row += 1) {
    for (let column = 1; column < rows[0].length - 2; column += 1) {
      addCellContours(path, [
        getCorner(row, column),
        getCorner(row, column + 1),
        getCorner(row + 1, column + 1),
        getCorner(row + 1, column),
      ]);
    }
  }
  return path;
}
