// The land around the park is an endless grid of generated cells. The park fills cell (0, 0).

import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { createBlob, createPath, smoothCurve } from './curves.js';
import { createRandomSequence, hashIntegers } from './noise.js';

export const CELL_GRID = { left: -300, top: -300, width: 2400, height: 3000 };

const FIELD_COUNT_PER_SIDE = 6;
const NAME_PREFIXES = 'Aspen Birch Elk Fox Hazel Larch Mill Otter Rowan Stone Wren Ash'.split(' ');
const NAME_SUFFIXES = 'ford field brook dale wood bury ton mere'.split(' ');

function pickItem(items, nextRandom) {
  return items[Math.floor(nextRandom(0, items.length))];
}

/** The crossroads at the top left of a cell, relative to that cell's origin. */
function locateCrossroads(column, row) {
  const touchesPark = [0, 1].includes(column) && [0, 1].includes(row);
  const spread = touchesPark ? 60 : 1100;
  return [1, 2].map((axis) => spread * (hashIntegers(column, row, -axis) - 0.5));
}

function createRoad(start, end, nextRandom) {
  const bends = [0.25, 0.5, 0.75].map((t) =>
    [0, 1].map((axis) => start[axis] + t * (end[axis] - start[axis]) + nextRandom(-90, 90)),
  );
  return smoothCurve([start, ...bends, end]);
}

function createRoads(column, row, nextRandom) {
  const start = locateCrossroads(column, row);
  const [eastX, eastY] = locateCrossroads(column + 1, row);
  const [southX, southY] = locateCrossroads(column, row + 1);
  return [
    { end: [eastX + CELL_GRID.width, eastY], isMain: (row - 1) % 4 === 0 },
    { end: [southX, southY + CELL_GRID.height], isMain: (column - 1) % 5 === 0 },
  ]
    .filter(({ isMain }) => isMain || nextRandom() < 0.72)
    .map(({ end, isMain }) => ({ isMain, points: createRoad(start, end, nextRandom) }));
}

function createFields(column, row, nextRandom) {
  const count = FIELD_COUNT_PER_SIDE;
  const locateVertex = (x, y) => {
    const getOffset = (axis) => 0.6 * hashIntegers(column * count + x, row * count + y, -axis);
    return [
      ((x + getOffset(3) - 0.3) * CELL_GRID.width) / count,
      ((y + getOffset(4) - 0.3) * CELL_GRID.height) / count,
    ];
  };
  return Array.from({ length: count * count }, (_, index) => {
    const [x, y] = [index % count, Math.floor(index / count)];
    const corners = listRectangleCorners({ x, y, width: 1, height: 1 }).map((corner) =>
      locateVertex(corner.x, corner.y),
    );
    return { path: createPath([[...corners, corners[0]]]), shade: nextRandom() };
  });
}

function createHouses(street, nextRandom) {
  return street.slice(3, -2).flatMap(([x, y], index) => {
    if (index % 2 === 1) return [];
    const [nextX, nextY] = street[index + 4];
    const length = Math.hypot(nextX - x, nextY - y);
    const [alongX, alongY] = [(nextX - x) / length, (nextY - y) / length];
    return [-1, 1].map((side) => {
      const [width, back] = [nextRandom(20, 30), nextRandom(44, 56)];
      return [0, width, width, 0].map((along, corner) => {
        const across = side * (corner < 2 ? 22 : back);
        return [x + along * alongX - across * alongY, y + along * alongY + across * alongX];
      });
    });
  });
}

function createVillage([x, y], nextRandom) {
  // Each street curves from one through road to the next, in one quadrant of the crossroads.
  const streets = [0, 1, 2, 3].flatMap((quadrant) =>
    [190, 370].slice(0, Math.floor(nextRandom(1, 3))).map((radius) =>
      smoothCurve(
        [0, 0.5, 1].map((t) => {
          const angleRad = (Math.PI / 2) * (quadrant + t);
          const length = radius * nextRandom(0.9, 1.1) * (t === 0.5 ? 1.2 : 1);
          return [x + length * Math.cos(angleRad), y + length * Math.sin(angleRad)];
        }),
      ),
    ),
  );
  return {
    name: pickItem(NAME_PREFIXES, nextRandom) + pickItem(NAME_SUFFIXES, nextRandom),
    center: [x, y],
    outline: createBlob([x, y], 520, nextRandom),
    streets,
    houses: streets.flatMap((street) => createHouses(street, nextRandom)),
  };
}

/** The features of one cell, in paper pixels relative to its origin. */
export function createCountrysideCell(column, row) {
  const nextRandom = createRandomSequence(column, row);
  const isPark = column === 0 && row === 0;
  const createInnerBlob = (margin, minRadius, maxRadius) => {
    const center = [CELL_GRID.width, CELL_GRID.height].map((side) =>
      nextRandom(margin, side - margin),
    );
    return createBlob(center, nextRandom(minRadius, maxRadius), nextRandom);
  };
  const hasVillage = (column === 0 && row === 1) || nextRandom() < 0.2;
  const woodlandCount = isPark ? 0 : Math.floor(nextRandom(1, 6));
  return {
    fields: createFields(column, row, nextRandom),
    woodlands: Array.from({ length: woodlandCount }, () => createInnerBlob(450, 200, 750)),
    lakes: !isPark && nextRandom() < 0.22 ? [createInnerBlob(1100, 140, 420)] : [],
    roads: createRoads(column, row, nextRandom),
    village: hasVillage ? createVillage(locateCrossroads(column, row), nextRandom) : null,
  };
}
