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
  const fitPoints = Array.from({ length: 101 }, (_, index) => ({
    lat: index / 20,
    lon: index / 10,
  }));
  expect(encodeCameraRequest({ fitPoints }, 'map').fitPoints).toEqual([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 10 },
    { lat: 5, lon: 10 },
    { lat: 5, lon: 0 },
  ]);
});
