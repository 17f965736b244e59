import { createCanvasContext, encodeCanvas } from '../browser/canvasBytes.js';

export function renderSampleTile({ view }) {
  const context = createCanvasContext(256, 256);
  context.fillStyle = view === 'satellite' ? '#47603A' : '#EFEDE4';
  context.fillRect(0, 0, 256, 256);
  context.strokeStyle = '#D5D2C4';
  context.strokeRect(0, 0, 256, 256);
  return encodeCanvas(context.canvas, 'image/png');
}
