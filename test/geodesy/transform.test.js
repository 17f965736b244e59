import fc from 'fast-check';

import { computeDistance } from '../../geodesy/greatCircle.js';
import {
  analyzeAlignment,
  computeCorners,
  computeDistanceToOverlay,
  fitTransform,
  projectImagePoint,
  unprojectCoordinate,
} from '../../geodesy/transform.js';
import { createSheet, NEAR_CORNERS } from './support/alignmentSimulation.js';

const SIZE = { widthPx: 1000, heightPx: 500 };
const RULE_ERROR = 'Points too close or mismatched';
const MERCATOR_METRES_PER_DEGREE = 111_319.490_793;
const TOP_LEFT = { imgX: 0, imgY: 0, lat: 0, lon: 0 };
const TOP_RIGHT = { imgX: 1000, imgY: 0, lat: 0, lon: 0.01 };

const createCloseMatcher = ({ lat, lon }) => ({
  lat: expect.closeTo(lat, 7),
  lon: expect.closeTo(lon, 7),
});

describe('two points', () => {
  test('a north-up image has no rotation, and a scale in Mercator metres per pixel', () => {
    expect(fitTransform([TOP_LEFT, TOP_RIGHT], SIZE)).toEqual({
      transform: {
        scale: expect.closeTo((0.01 * MERCATOR_METRES_PER_DEGREE) / 1000, 9),
        rotationRad: expect.closeTo(0, 12),
        originMercX: expect.closeTo(0, 6),
        originMercY: expect.closeTo(0, 6),
      },
    });
  });

  test('image y points south in a north-up image', () => {
    const { transform } = fitTransform([TOP_LEFT, TOP_RIGHT], SIZE);
    expect(computeCorners(transform, SIZE)[2]).toEqual(
      createCloseMatcher({ lat: -0.005, lon: 0.01 }),
    );
  });

  test('an image whose top edge runs north is rotated a quarter turn anticlockwise', () => {
    const { transform } = fitTransform([TOP_LEFT, { ...TOP_RIGHT, lat: 0.01, lon: 0 }], SIZE);
    expect(transform.rotationRad).toBeCloseTo(Math.PI / 2, 9);
    expect(computeCorners(transform, SIZE)[3]).toEqual(createCloseMatcher({ lat: 0, lon: 0.005 }));
  });

  test('two exact points place a whole flat sheet, anywhere and at any rotation', () => {
    const sheetOptions = fc.record({
      northRad: fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
      center: fc.record({
        lat: fc.integer({ min: -80, max: 80 }),
        lon: fc.integer({ min: -180, max: 180 }),
      }),
    });
    fc.assert(
      fc.property(sheetOptions, (options) => {
        const { size, locatePoint, checkPoints } = createSheet(options);
        const { transform } = fitTransform(NEAR_CORNERS.slice(0, 2).map(locatePoint), size);
        for (const point of checkPoints) {
          expect(computeDistance(projectImagePoint(transform, point), point)).toBeLessThan(0.001);
        }
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  test('a sheet crosses the antimeridian the short way', () => {
    const points = [
      { ...TOP_LEFT, lon: 179.995 },
      { ...TOP_RIGHT, lon: -179.995 },
    ];
    const { transform } = fitTransform(points, SIZE);
    expect(projectImagePoint(transform, { imgX: 750, imgY: 0 }).lon).toBeCloseTo(-179.9975, 7);
  });

  test('no error is reported, because two points always fit', () => {
    expect(analyzeAlignment([TOP_LEFT, TOP_RIGHT], SIZE).errorsM).toBeNull();
  });
});

describe('validation', () => {
  test.each([
    ['image points 19.9 px apart', { imgX: 19.9 }, /farther apart on the image/],
    ['map points 0.9 m apart', { imgX: 100, lon: 0.9 / MERCATOR_METRES_PER_DEGREE }, /same spot/],
    ['a scale under 0.001', { imgX: 2000, lon: 1.9 / MERCATOR_METRES_PER_DEGREE }, /too small/],
    ['a scale over 10,000', { imgX: 100, lon: 9 }, /too large/],
  ])('refuses %s and says what to change', (_, fields, detail) => {
    expect(analyzeAlignment([TOP_LEFT, { ...TOP_RIGHT, ...fields }], SIZE)).toEqual({
      error: RULE_ERROR,
      detail: expect.stringMatching(detail),
    });
  });

  test.each([
    ['image points 20 px apart', { imgX: 20 }],
    ['map points 1.01 m apart', { imgX: 100, lon: 1.01 / MERCATOR_METRES_PER_DEGREE }],
    ['a scale just under 10,000', { imgX: 100, lon: 8.98 }],
  ])('accepts %s', (_, fields) => {
    expect(fitTransform([TOP_LEFT, { ...TOP_RIGHT, ...fields }], SIZE)).toHaveProperty('transform');
  });

  test('the map separation is in ground metres', () => {
    const lon = 1.5 / MERCATOR_METRES_PER_DEGREE;
    const points = [TOP_LEFT, { ...TOP_RIGHT, lon }].map((point) => ({ ...point, lat: 60 }));
    expect(fitTransform(points, SIZE)).toEqual({ error: RULE_ERROR });
  });

  test.each([
    ['no points', []],
    ['one point', [TOP_LEFT]],
    ['a point without a coordinate', [TOP_LEFT, { imgX: 500, imgY: 0 }]],
    ['a pixel that is not a number', [TOP_LEFT, { ...TOP_RIGHT, imgY: NaN }]],
  ])('refuses %s', (_, points) => {
    expect(fitTransform(points, SIZE)).toEqual({ error: 'Points are missing' });
  });

  test('refuses more than 64 points', () => {
    const points = Array(64).fill(TOP_LEFT).concat(TOP_RIGHT);
    expect(fitTransform(points, SIZE)).toEqual({ error: 'Too many points' });
  });
});

describe('unprojectCoordinate', () => {
  test.each([10.6, 180])(
    'finds the pixel of a coordinate on a tilted photo at longitude %f',
    (lon) => {
      const { size, locatePoint, checkPoints } = createSheet({
        tiltDeg: 20,
        center: { lat: -17, lon },
      });
      const { transform } = fitTransform(NEAR_CORNERS.map(locatePoint), size);
      for (const point of checkPoints) {
        expect(unprojectCoordinate(transform, point)).toEqual({
          imgX: expect.closeTo(point.imgX, 3),
          imgY: expect.closeTo(point.imgY, 3),
        });
      }
    },
  );
});

describe('computeDistanceToOverlay', () => {
  const overlay = { ...SIZE, ...fitTransform([TOP_LEFT, TOP_RIGHT], SIZE) };

  test('is 0 on the overlay', () => {
    expect(computeDistanceToOverlay(overlay, { lat: -0.002, lon: 0.004 })).toBe(0);
  });

  test('measures to the nearest edge', () => {
    expect(computeDistanceToOverlay(overlay, { lat: 0.001, lon: 0.004 })).toBeCloseTo(111.2, 1);
  });

  test('does not count the part that a crop hides', () => {
    const cropPolygon = [
      { imgX: 500, imgY: 0 },
      { imgX: 1000, imgY: 0 },
      { imgX: 1000, imgY: 500 },
      { imgX: 500, imgY: 500 },
    ];
    const coordinate = { lat: -0.002, lon: 0.004 };
    expect(computeDistanceToOverlay({ ...overlay, cropPolygon }, coordinate)).toBeCloseTo(111.2, 1);
  });
});
