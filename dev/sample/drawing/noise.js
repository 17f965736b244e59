import { createSeededRandom } from '../../seededRandom.js';

/** A repeatable pseudo-random value from 0 up to 1 for three integers. */
export function hashIntegers(first, second, third = 0) {
  let hash = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15) ^ Math.imul(third, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a function that yields a repeatable sequence of values from `min` up to `max`. */
export function createRandomSequence(firstSeed, secondSeed = 0) {
  const generateRandom = createSeededRandom(hashIntegers(firstSeed, secondSeed, 1) * 2 ** 32);
  return (min = 0, max = 1) => min + (max - min) * generateRandom();
}

function interpolateSmoothly(start, end, fraction) {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from -0.5 to 0.5, with features about one unit wide. */
export function sampleNoise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex) =>
    interpolateSmoothly(
      hashIntegers(column, rowIndex),
      hashIntegers(column + 1, rowIndex),
      x - column,
    );
  return interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row) - 0.5;
}
