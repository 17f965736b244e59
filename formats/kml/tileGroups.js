// Finds the ground overlays that are tiles of one map: Garmin custom maps and super-overlays.
import { unwrapLongitude } from '../../geodesy/angles.js';
import { applyHomography, computeHomography, invertHomography } from '../../geodesy/homography.js';
import { computeBoundingRectangle, listRectangleCorners } from '../../geodesy/rectangles.js';
import { WHOLE_REGION } from '../georeference.js';
import { createKmzLimitError } from './kmzErrors.js';

// Fractions of a tile's side or area.
const EDGE_TOLERANCE = 0.02;
const MAX_ADJACENT_OVERLAP = 0.25;
const MIN_COVERAGE = 0.95;
const MAX_FINER_AREA = 0.9;
// A pyramid of 5,000 tiles has about 70,000 pairs that touch. A stack of them has 12 million.
const MAX_NEAR_PAIR_COUNT = 200_000;

export function computeArea({ width, height }) {
  return width * height;
}

/** Adds `outline`, with x as longitude and y as latitude, its `bounds`, and `toTileMatrix`. */
function createTile(overlay, referenceLon) {
  const lonOffset = unwrapLongitude(overlay.corners[0].lon, referenceLon) - overlay.corners[0].lon;
  const outline = overlay.corners.map(({ lat, lon }) => ({ x: lon + lonOffset, y: lat }));
  const toGroundMatrix = computeHomography(listRectangleCorners(WHOLE_REGION), outline);
  const toTileMatrix = invertHomography(toGroundMatrix);
  return { ...overlay, outline, bounds: computeBoundingRectangle(outline), toTileMatrix };
}

/** Returns the corners of `tile` in the frame in which `frameTile` is the unit square. */
export function projectIntoTile(frameTile, tile) {
  return tile.outline.map((point) => applyHomography(frameTile.toTileMatrix, point));
}

/** Returns the region of `tile` in `frameTile`'s frame, or null unless their edges are parallel. */
function findParallelRegion(frameTile, tile) {
  const corners = projectIntoTile(frameTile, tile);
  const region = computeBoundingRectangle(corners);
  const tolerance = EDGE_TOLERANCE * Math.max(region.width, region.height);
  const isParallel = listRectangleCorners(region).every(
    ({ x, y }, index) => Math.hypot(x - corners[index].x, y - corners[index].y) <= tolerance,
  );
  return isParallel ? region : null;
}

/** The overlap of `region` with the unit square. A negative side is a gap. */
function measureOverlap({ x, y, width, height }) {
  return {
    width: Math.min(x + width, 1) - Math.max(x, 0),
    height: Math.min(y + height, 1) - Math.max(y, 0),
  };
}

/** Lists the pairs of parallel tiles that touch or overlap, by a sweep from west to east. */
async function listTilePairs(tiles, awaitCheckpoint) {
  const sortedTiles = [...tiles].sort((first, second) => first.bounds.x - second.bounds.x);
  const tilePairs = [];
  let nearPairCount = 0;
  for (const [index, tile] of sortedTiles.entries()) {
    const { x, y, width, height } = tile.bounds;
    const [marginX, marginY] = [EDGE_TOLERANCE * width, EDGE_TOLERANCE * height];
    for (let next = index + 1; sortedTiles[next]?.bounds.x <= x + width + marginX; next += 1) {
      const other = sortedTiles[next];
      const isNear =
        other.bounds.y <= y + height + marginY &&
        other.bounds.y + other.bounds.height >= y - marginY;
      if (!isNear) continue;
      nearPairCount += 1;
      if (nearPairCount > MAX_NEAR_PAIR_COUNT) {
        throw createKmzLimitError('about 600 images on top of each other');
      }
      const [larger, smaller] =
        computeArea(other.bounds) > computeArea(tile.bounds) ? [other, tile] : [tile, other];
      const region = findParallelRegion(larger, smaller);
      if (region) tilePairs.push({ larger, smaller, region, overlap: measureOverlap(region) });
    }
    await awaitCheckpoint();
  }
  return tilePairs;
}

function measureOverlapRatio({ region, overlap }) {
  return (Math.max(overlap.width, 0) * Math.max(overlap.height, 0)) / computeArea(region);
}

/** A pyramid can omit empty fine tiles, so Region elements decide where the file has them. */
function findCoarseTiles(tilePairs) {
  const coarseTiles = new Set();
  const coverages = new Map();
  for (const tilePair of tilePairs.filter((pair) => measureOverlapRatio(pair) >= MIN_COVERAGE)) {
    const { larger, smaller, region } = tilePair;
    const isPyramid = larger.hasRegion && smaller.hasRegion;
    if (computeArea(region) <= MAX_FINER_AREA) {
      coverages.set(larger, (coverages.get(larger) ?? 0) + computeArea(region));
      if (isPyramid || coverages.get(larger) >= MIN_COVERAGE) coarseTiles.add(larger);
    } else if (isPyramid && larger.drawOrder !== smaller.drawOrder) {
      coarseTiles.add(larger.drawOrder < smaller.drawOrder ? larger : smaller);
    }
  }
  return coarseTiles;
}

function isAdjacent(tilePair) {
  const { width, height } = tilePair.overlap;
  return (
    Math.min(width, height) >= -EDGE_TOLERANCE &&
    measureOverlapRatio(tilePair) <= MAX_ADJACENT_OVERLAP
  );
}

/**
 * Drops all but the finest level and groups the tiles that adjoin. An overlay that stands alone,
 * or lies on top of another, is a group of one.
 *
 * @param {import('./groundOverlays.js').GroundOverlay[]} overlays Each with corners.
 */
export async function groupTiles(overlays, awaitCheckpoint) {
  const tiles = overlays.map((overlay) => createTile(overlay, overlays[0].corners[0].lon));
  const tilePairs = await listTilePairs(tiles, awaitCheckpoint);
  const coarseTiles = findCoarseTiles(tilePairs);
  const groupsByTile = new Map(
    tiles.filter((tile) => !coarseTiles.has(tile)).map((tile) => [tile, [tile]]),
  );
  for (const { larger, smaller } of tilePairs.filter(isAdjacent)) {
    const groups = [groupsByTile.get(larger), groupsByTile.get(smaller)];
    if (!groups[0] || !groups[1] || groups[0] === groups[1]) continue;
    const [shorter, longer] = groups.sort((first, second) => first.length - second.length);
    longer.push(...shorter);
    shorter.forEach((tile) => groupsByTile.set(tile, longer));
  }
  return [...new Set(groupsByTile.values())];
}
