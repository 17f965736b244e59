import { computeBoundingRectangle, listRectangleCorners } from '../../geodesy/rectangles.js';

// Above this count only the bounding box crosses the bridge.
const MAX_FIT_POINT_COUNT = 64;

/** A point's `x` is its longitude and its `y` its latitude. */
function chooseNarrowerLongitudes(points) {
  const { width } = computeBoundingRectangle(points);
  if (width <= 180) return points;
  const shiftedPoints = points.map(({ x, y }) => ({ x: x < 0 ? x + 360 : x, y }));
  return computeBoundingRectangle(shiftedPoints).width < width ? shiftedPoints : points;
}

function reduceFitCoordinates(coordinates) {
  const points = chooseNarrowerLongitudes(coordinates.map(({ lat, lon }) => ({ x: lon, y: lat })));
  const fitPoints =
    points.length > MAX_FIT_POINT_COUNT
      ? listRectangleCorners(computeBoundingRectangle(points))
      : points;
  return fitPoints.map(({ x, y }) => ({ lat: y, lon: x }));
}

/**
 * Returns the request in the form that the page takes: few `fitPoints`, whose longitudes are
 * continuous across the antimeridian when that gives the narrower view.
 */
export function encodeCameraRequest(request, mode) {
  if (mode === 'image' || !request.fitPoints) return request;
  return { ...request, fitPoints: reduceFitCoordinates(request.fitPoints) };
}
