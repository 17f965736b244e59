import fc from 'fast-check';

import { computeComposedSize } from '../../overlays/georeferenced/composeTiles.js';

function createTile(sidePx, columnCount, rowCount) {
  const region = { x: 0, y: 0, width: 1 / columnCount, height: 1 / rowCount };
  return { widthPx: sidePx, heightPx: sidePx, region };
}

test('the tile with the highest resolution sets the size', () => {
  expect(computeComposedSize([createTile(256, 3, 2), createTile(1024, 3, 2)])).toEqual({
    widthPx: 3072,
    heightPx: 2048,
    scale: 1,
  });
});

test('any grid of tiles fits an overlay and an iOS canvas', () => {
  const countArbitrary = fc.integer({ min: 1, max: 70 });
  fc.assert(
    fc.property(countArbitrary, countArbitrary, (columnCount, rowCount) => {
      const { widthPx, heightPx } = computeComposedSize([createTile(1024, columnCount, rowCount)]);
      expect(Math.max(widthPx, heightPx)).toBeLessThanOrEqual(8000);
      expect(widthPx * heightPx).toBeLessThanOrEqual(16_777_216);
    }),
    { seed: 1 },
  );
});
