import fc from 'fast-check';

import {
  getLevelSize,
  getOverviewLevel,
  getTileGrid,
  getTileRegion,
} from '../../formats/pyramid.js';

const sideArbitrary = fc.integer({ min: 1, max: 8000 });
const sizeArbitrary = fc.record({ widthPx: sideArbitrary, heightPx: sideArbitrary });

function getLongSidePx(size, level) {
  const { widthPx, heightPx } = getLevelSize(size, level);
  return Math.max(widthPx, heightPx);
}

test('a level rounds an odd size up', () => {
  expect(getLevelSize({ widthPx: 8000, heightPx: 5657 }, 3)).toEqual({
    widthPx: 1000,
    heightPx: 708,
  });
});

test('the overview is the first level whose long side is at most 1,024 px', () => {
  const examples = [1024, 1025, 2048, 2049, 4096].map((widthPx) => [{ widthPx, heightPx: 1 }]);
  fc.assert(
    fc.property(sizeArbitrary, (size) => {
      const expectedLevel = [0, 1, 2, 3].find((level) => getLongSidePx(size, level) <= 1024);
      expect(getOverviewLevel(size)).toBe(expectedLevel);
    }),
    { seed: 1, examples },
  );
});

test('the tiles of a level add up to its area', () => {
  fc.assert(
    fc.property(sizeArbitrary, fc.integer({ min: 0, max: 2 }), (size, level) => {
      const { columnCount, rowCount } = getTileGrid(size, level);
      const regions = Array.from({ length: columnCount * rowCount }, (_, index) =>
        getTileRegion(size, level, index % columnCount, Math.floor(index / columnCount)),
      );
      const { widthPx, heightPx } = getLevelSize(size, level);
      const areaPx = regions.reduce((sum, region) => sum + region.widthPx * region.heightPx, 0);
      expect(areaPx).toBe(widthPx * heightPx);
    }),
    { seed: 1 },
  );
});

test('the last tile ends at the edge of the level', () => {
  expect(getTileRegion({ widthPx: 1300, heightPx: 600 }, 0, 2, 1)).toEqual({
    x: 1024,
    y: 512,
    widthPx: 276,
    heightPx: 88,
  });
});
