function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Returns text such as "Lake caches · GC1ABCD · D2 T3". */
export function formatWaypointSummary({ group, externalCode, geocache }) {
  const { difficulty, terrain } = geocache ?? {};
  const ratings = joinParts([difficulty && `D${difficulty}`, terrain && `T${terrain}`], ' ');
  return joinParts([group, externalCode, ratings]);
}

/** Returns text such as "GC1ABCD · Traditional". */
export function formatGeocacheTitle({ externalCode, geocache }) {
  const cacheType = geocache?.cacheType?.replace(/ cache$/i, '').replace(/^Unknown$/, 'Mystery');
  return joinParts([externalCode, cacheType]) || 'Geocache';
}

/** Returns text such as "Difficulty 2 · Terrain 3 · Small", which can be empty. */
export function formatGeocacheDetails({ difficulty, terrain, containerSize }) {
  return joinParts([
    difficulty && `Difficulty ${difficulty}`,
    terrain && `Terrain ${terrain}`,
    containerSize,
  ]);
}
