import { createCanvasContext, encodeCanvas } from '../browser/canvasBytes.js';
import { LANDMARKS, PAPER_MAP, TILTED_PHOTO } from './samplePark.js';

export async function createSampleFile(name) {
  const context = createCanvasContext(PAPER_MAP.widthPx, PAPER_MAP.heightPx);
  context.fillStyle = '#E9D8A6';
  context.fillRect(0, 0, 1800, 2400);
  context.fillStyle = '#B23A2E';
  for (const { imgX, imgY } of Object.values(
    name === 'paperMap' ? LANDMARKS : TILTED_PHOTO.landmarks,
  )) {
    context.fillRect(imgX - 20, imgY - 20, 40, 40);
  }
  return { name: 'Alder Lake Park.jpg', bytes: await encodeCanvas(context.canvas, 'image/jpeg') };
}
