// Draws images in Chromium and writes them as tile pyramids, for the page's tests and benchmarks.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  getLevelSize,
  getOverviewFileName,
  getOverviewLevel,
  listTiles,
} from '../../formats/pyramid.js';
import { JPEG_ENCODING } from '../../overlays/services/imageEncoding.js';

const FULL_IMAGE_NAME = 'full';

function listFiles(size, extension) {
  const createWholeFile = (name, level) => {
    const levelSize = getLevelSize(size, level);
    return { name, levelSize, region: { x: 0, y: 0, ...levelSize } };
  };
  const files = [
    createWholeFile(`${FULL_IMAGE_NAME}.${extension}`, 0),
    createWholeFile(getOverviewFileName(extension), getOverviewLevel(size)),
  ];
  for (let level = 0; level < getOverviewLevel(size); level += 1) {
    const levelSize = getLevelSize(size, level);
    const tiles = listTiles(size, level, extension);
    files.push(...tiles.map(({ fileName, region }) => ({ name: fileName, levelSize, region })));
  }
  return files;
}

// Runs in Chromium.
function drawShapes({ widthPx, heightPx, shapes }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  const context = canvas.getContext('2d');
  for (const { svgPath, fill, stroke, lineWidth } of shapes) {
    Object.assign(context, { fillStyle: fill, strokeStyle: stroke, lineWidth });
    if (fill) context.fill(new Path2D(svgPath));
    if (stroke) context.stroke(new Path2D(svgPath));
  }
  return createImageBitmap(canvas);
}

// Runs in Chromium.
function encodeRegion(bitmap, { levelSize, region, mimeType, quality }) {
  const size = { width: region.widthPx, height: region.heightPx };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas
    .getContext('2d')
    .drawImage(bitmap, -region.x, -region.y, levelSize.widthPx, levelSize.heightPx);
  return canvas.toDataURL(mimeType, quality).split(',')[1];
}

/** Returns the OverlayImage of a pyramid in `directory`, and the URI of the uncut image. */
export function describePyramid(directory, extension) {
  const directoryUri = pathToFileURL(directory).href;
  const fullImageUri = `${directoryUri}/${FULL_IMAGE_NAME}.${extension}`;
  return { status: 'ready', directoryUri, extension, finestReadyLevel: 0, fullImageUri };
}

/** Each of `shapes` is `{ svgPath, fill?, stroke?, lineWidth? }`, in image pixels. */
export async function writePyramid(page, directory, { extension, shapes, ...size }) {
  const mimeType = extension === 'png' ? 'image/png' : 'image/jpeg';
  const bitmap = await page.evaluateHandle(drawShapes, { ...size, shapes });
  await mkdir(directory, { recursive: true });
  for (const { name, ...file } of listFiles(size, extension)) {
    const options = { ...file, mimeType, quality: JPEG_ENCODING.quality };
    await writeFile(
      path.join(directory, name),
      await bitmap.evaluate(encodeRegion, options),
      'base64',
    );
  }
  await bitmap.dispose();
  return describePyramid(directory, extension);
}
