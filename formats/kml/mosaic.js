import { fitModel, PROJECTIVE } from '../../geodesy/fitting/models.js';
import { applyHomography, computeHomography } from '../../geodesy/homography.js';
import { projectToMercator, unprojectFromMercator } from '../../geodesy/mercator.js';
import { computeBoundingRectangle, listRectangleCorners } from '../../geodesy/rectangles.js';
import { createGeoreference, WHOLE_REGION } from '../georeference.js';
import { computeArea, projectIntoTile } from './tileGroups.js';

// Enough tiles, spread over the map, to fit its position.
const MAX_FITTED_TILE_COUNT = 32;

// A LatLonBox is linear in degrees. A quad is drawn as a perspective image on the Mercator map,
// which is also how Groundsheet exports its own overlays.
const BOX_PLANE = { project: (point) => point, unproject: ({ x, y }) => ({ lat: y, lon: x }) };
const QUAD_PLANE = {
  project: ({ x, y }) => projectToMercator({ lat: y, lon: x }),
  unproject: unprojectFromMercator,
};

function computeRegions(tiles) {
  const frameTile = tiles.reduce((largest, tile) =>
    computeArea(tile.bounds) > computeArea(largest.bounds) ? tile : largest,
  );
  const regions = tiles.map((tile) => computeBoundingRectangle(projectIntoTile(frameTile, tile)));
  const bounds = computeBoundingRectangle(regions.flatMap(listRectangleCorners));
  return regions.map(({ x, y, width, height }) => ({
    x: (x - bounds.x) / bounds.width,
    y: (y - bounds.y) / bounds.height,
    width: width / bounds.width,
    height: height / bounds.height,
  }));
}

function fitImageToPlane(tiles, regions, plane) {
  if (tiles.length === 1) {
    return computeHomography(
      listRectangleCorners(WHOLE_REGION),
      tiles[0].outline.map(plane.project),
    );
  }
  const step = Math.ceil(tiles.length / MAX_FITTED_TILE_COUNT);
  const pairs = tiles.flatMap((tile, tileIndex) =>
    tileIndex % step === 0
      ? listRectangleCorners(regions[tileIndex]).map((source, index) => ({
          source,
          target: plane.project(tile.outline[index]),
          sigma: 1,
        }))
      : [],
  );
  return fitModel(PROJECTIVE, pairs);
}

/** Returns the georeference of the image that `tiles` make up, and each tile's region in it. */
export function computeMosaic(tiles) {
  const regions = tiles.length === 1 ? [WHOLE_REGION] : computeRegions(tiles);
  const plane = tiles[0].isQuad ? QUAD_PLANE : BOX_PLANE;
  const matrix = fitImageToPlane(tiles, regions, plane);
  const locatePoint = (point) => plane.unproject(applyHomography(matrix, point));
  return { regions, georeference: createGeoreference(locatePoint) };
}
