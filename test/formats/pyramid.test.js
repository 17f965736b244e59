import fc from 'fast-check';

import { getLevelSize, getOverviewLevel, getTileRegion, listTiles } from '../../formats/pyramid.js';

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

test.each([
  [1, 0],
  [1024, 0],
  [1025, 1],
  [2048, 1],
  [2049, 2],
  [4096, 2],
  [4097, 3],
  [8000, 3],
])('the overview of an image with a long side of %i px is level %i', (sidePx, expectedLevel) => {
  const sizes = [
    { widthPx: sidePx, heightPx: 1 },
    { widthPx: 1, heightPx: sidePx },
  ];
  expect(sizes.map(getOverviewLevel)).toEqual([expectedLevel, expectedLevel]);
});

test('the overview is the first level whose long side is at most 1,024 px', () => {
  fc.assert(
    fc.property(sizeArbitrary, (size) => {
      const expectedLevel = [0, 1, 2, 3].find((level) => getLongSidePx(size, level) <= 1024);
      expect(getOverviewLevel(size)).toBe(expectedLevel);
    }),
    { seed: 1 },
  );
});

test('the tiles of a level add up to its area', () => {
  fc.assert(
    fc.property(sizeArbitrary, fc.integer({ min: 0, max: 2 }), (size, level) => {
      const regions = listTiles(size, level, 'jpg').map(({ region }) => region);
      const areaPx = regions.reduce((sum, region) => sum + region.widthPx * region.heightPx, 0);
      const divisor = 2 ** level;
      expect(areaPx).toBe(Math.ceil(size.widthPx / divisor) * Math.ceil(size.heightPx / divisor));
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
