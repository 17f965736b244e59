import { createCanvasContext } from '../../browser/canvasBytes.js';
import { createRandomSequence } from './noise.js';

// Divides the cell size, so that the pattern is continuous across cells.
const PATTERN_SIZE_PX = 600;
const TREE_COUNT = 2200;

function fillWrappedCircle(context, [x, y], radius, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  for (const offsetX of [0, -PATTERN_SIZE_PX]) {
    for (const offsetY of [0, -PATTERN_SIZE_PX]) {
      context.moveTo(x + offsetX, y + offsetY);
      context.arc(x + offsetX, y + offsetY, radius, 0, 2 * Math.PI);
    }
  }
  context.fill();
}

/** A repeating canopy as seen from above, in paper pixels. */
export function createTreePattern({ woodland, treeCrowns }) {
  const context = createCanvasContext(PATTERN_SIZE_PX, PATTERN_SIZE_PX);
  const nextRandom = createRandomSequence(7);
  context.fillStyle = woodland;
  context.fillRect(0, 0, PATTERN_SIZE_PX, PATTERN_SIZE_PX);
  for (let index = 0; index < TREE_COUNT; index += 1) {
    const [x, y] = [0, 1].map(() => nextRandom(16, PATTERN_SIZE_PX + 16));
    const radius = nextRandom(5, 12);
    fillWrappedCircle(context, [x + 2, y + 3], radius, 'rgba(12, 26, 16, 0.55)');
    fillWrappedCircle(context, [x, y], radius, treeCrowns[index % treeCrowns.length]);
    fillWrappedCircle(context, [x - 2, y - 2], radius / 2, 'rgba(190, 215, 140, 0.1)');
  }
  return context.createPattern(context.canvas, 'repeat');
}
