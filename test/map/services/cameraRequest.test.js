import { encodeCameraRequest } from '../../../map/services/cameraRequest.js';

const encodeLongitudes = (longitudes) =>
  encodeCameraRequest(
    { fitPoints: longitudes.map((lon) => ({ lat: 0, lon })) },
    'map',
  ).fitPoints.map(({ lon }) => lon);

test('fits across the antimeridian when that is narrower', () => {
  expect(encodeLongitudes([170, -175])).toEqual([170, 185]);
});

test('fits across the prime meridian when that is narrower', () => {
  expect(encodeLongitudes([-100, -10, 10, 100])).toEqual([-100, -10, 10, 100]);
});

test('reduces many points to their bounding box', () => {
  expect(encodeLongitudes(Array.from({ length: 1001 }, (_, index) => index / 100))).toEqual([
    0, 10, 0, 10,
  ]);
});
