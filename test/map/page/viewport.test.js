import fc from 'fast-check';

import { computeRequestedPose } from '../../../map/page/cameraTarget.js';
import { MAP_SPACE } from '../../../map/page/spaces.js';
import { createFrame, createViewport } from '../../../map/page/viewport.js';

const FRAME = createFrame({ width: 390, height: 844 }, { top: 100, bottom: 200 });

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const viewports = fc
  .record({
    lat: createRange(-70, 70),
    lon: createRange(-180, 180),
    zoom: createRange(6, 22),
    azimuthDeg: createRange(0, 360),
  })
  .map(({ zoom, azimuthDeg, ...center }) =>
    createViewport(MAP_SPACE, FRAME, {
      center: MAP_SPACE.convertToWorld(center),
      zoom,
      azimuthDeg,
    }),
  );
const screenPoints = fc.record({ x: createRange(0, 390), y: createRange(0, 844) });

test('east is up at bearing 90', () => {
  const viewport = createViewport(MAP_SPACE, FRAME, {
    center: { x: 128, y: 128 },
    zoom: 2,
    azimuthDeg: 90,
  });
  expect(viewport.projectPoint({ lat: 0, lon: 45 })).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(372 - 128),
  });
});

test('a screen point returns to itself through its coordinate', () => {
  const property = fc.property(viewports, screenPoints, (viewport, point) => {
    const { x, y } = viewport.projectPoint(viewport.unprojectPoint(point));
    expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(1e-4);
  });
  fc.assert(property, { seed: 1 });
});

test('fitted points lie between the paddings at any bearing', () => {
  const coordinates = fc.record({ lat: createRange(40, 50), lon: createRange(-5, 20) });
  const property = fc.property(
    viewports,
    fc.array(coordinates, { minLength: 1 }),
    (viewport, fitPoints) => {
      const fitted = createViewport(
        MAP_SPACE,
        FRAME,
        computeRequestedPose(viewport, { fitPoints }),
      );
      for (const { x, y } of fitPoints.map(fitted.projectPoint)) {
        expect(Math.min(x, 390 - x, y - 100, 644 - y)).toBeGreaterThan(0);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
