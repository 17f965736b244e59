import fc from 'fast-check';

export function createNumberArbitrary(min, max) {
  const stepCount = 1_000_000_000;
  return fc
    .integer({ min: 0, max: stepCount })
    .map((step) => min + ((max - min) * step) / stepCount);
}

export function createCoordinateArbitrary(maxLat = 90) {
  return fc.record({
    lat: createNumberArbitrary(-maxLat, maxLat),
    lon: createNumberArbitrary(-180, 180),
  });
}

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 1, numRuns: 300 });
}
