/** Returns a generator of repeatable values from 0 up to 1 (the mulberry32 algorithm). */
export function createSeededRandom(seed) {
  let state = seed >>> 0;
  return function generateRandom() {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
