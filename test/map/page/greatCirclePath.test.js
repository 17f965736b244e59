import { traceGreatCirclePath } from '../../../map/page/greatCirclePath.js';

test('follows the great circle the short way across the antimeridian', () => {
  const path = traceGreatCirclePath([
    { lat: 45, lon: 135 },
    { lat: 45, lon: -135 },
  ]);
  // The vertex of this arc is at atan(tan 45° / cos 45°).
  expect(path[128]).toEqual({ lat: expect.closeTo(54.7356, 3), lon: expect.closeTo(180, 6) });
  expect(path.at(-1)).toEqual({ lat: 45, lon: 225 });
});
