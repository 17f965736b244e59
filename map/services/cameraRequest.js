// Above this count only the bounding box crosses the bridge.
const MAX_FIT_POINT_COUNT = 64;

function measureBounds(coordinates) {
  const bounds = { south: 90, north: -90, west: Infinity, east: -Infinity };
  for (const { lat, lon } of coordinates) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  }
  return bounds;
}

function reduceFitCoordinates(coordinates) {
  const candidates = [{ coordinates, ...measureBounds(coordinates) }];
  if (candidates[0].east - candidates[0].west > 180) {
    const shifted = coordinates.map(({ lat, lon }) => ({ lat, lon: lon < 0 ? lon + 360 : lon }));
    candidates.push({ coordinates: shifted, ...measureBounds(shifted) });
  }
  const [narrowest] = candidates.sort((a, b) => a.east - a.west - (b.east - b.west));
  if (coordinates.length <= MAX_FIT_POINT_COUNT) {
    return narrowest.coordinates.map(({ lat, lon }) => ({ lat, lon }));
  }
  const { south, north, west, east } = narrowest;
  return [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
}

/**
 * Returns the request in the form that the page takes: few `fitPoints`, whose longitudes are
 * continuous across the antimeridian when that gives the narrower view.
 */
export function encodeCameraRequest(request, mode) {
  if (mode === 'image' || !request.fitPoints) return request;
  return { ...request, fitPoints: reduceFitCoordinates(request.fitPoints) };
}
