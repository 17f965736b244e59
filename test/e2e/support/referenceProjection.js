// The slippy-map formulas of the OpenStreetMap wiki, written apart from the code under test.

const VIEW_CENTER = { x: 195, y: 300 };

function convertToPixels({ lat, lon }, zoom) {
  const latRad = (lat * Math.PI) / 180;
  const y = (1 - Math.log(Math.tan(latRad) + 1 / Math.cos(latRad)) / Math.PI) / 2;
  return { x: ((lon + 180) / 360) * 256 * 2 ** zoom, y: y * 256 * 2 ** zoom };
}

/** Where a camera draws `coordinate` in the 390×600 view of `openFileMap`. */
export function computeExpectedScreenPoint({ center, zoom, azimuthDeg = 0 }, coordinate) {
  const origin = convertToPixels(center, zoom);
  const target = convertToPixels(coordinate, zoom);
  const distance = Math.hypot(target.x - origin.x, target.y - origin.y);
  const azimuthRad =
    Math.atan2(target.x - origin.x, origin.y - target.y) - (azimuthDeg * Math.PI) / 180;
  return {
    x: VIEW_CENTER.x + distance * Math.sin(azimuthRad),
    y: VIEW_CENTER.y - distance * Math.cos(azimuthRad),
  };
}

export function getTileCorner({ z, x, y }) {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;
  return { lat, lon: (x / 2 ** z) * 360 - 180 };
}

export function expectNearPoint(actual, expected, tolerancePx = 0.05) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(tolerancePx);
}
