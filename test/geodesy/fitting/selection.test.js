import fc from 'fast-check';

import { computeDistance } from '../../../geodesy/greatCircle.js';
import { projectToMercator } from '../../../geodesy/mercator.js';
import {
  analyzeAlignment,
  computeCorners,
  listImageCorners,
  projectImagePoint,
} from '../../../geodesy/transform.js';
import { createSheet, displacePoint, NEAR_CORNERS } from '../support/alignmentSimulation.js';

const flatSheet = createSheet();
const tiltedSheet = createSheet({ tiltDeg: 15, tiltAxisRad: 0.7 });
const { size } = flatSheet;
const FIVE_POSITIONS = [...NEAR_CORNERS, [0.1, 0.2]];
const SEVEN_POSITIONS = [...FIVE_POSITIONS, [-0.3, 0], [0, -0.35]];

function pickPoints(sheet, positions, { blunderIndex, blunderM } = {}) {
  return positions
    .map(sheet.locatePoint)
    .map((point, index) => (index === blunderIndex ? displacePoint(point, blunderM, 0) : point));
}

function stretchImageX(points, factor) {
  return points.map((point) => ({ ...point, imgX: 2000 + (point.imgX - 2000) * factor }));
}

function measureMaxError(transform, points) {
  return Math.max(
    ...points.map((point) => computeDistance(projectImagePoint(transform, point), point)),
  );
}

describe('the simplest model that explains the points', () => {
  test('is a similarity for a flat scan', () => {
    const points = pickPoints(flatSheet, FIVE_POSITIONS, { blunderIndex: 2, blunderM: 5 });
    expect(analyzeAlignment(points, size)).toMatchObject({
      modelName: 'similarity',
      problem: undefined,
    });
  });

  test.each([3, 5])('is affine for a stretched scan with %i points', (pointCount) => {
    const points = stretchImageX(pickPoints(flatSheet, FIVE_POSITIONS), 0.9);
    const { modelName, transform } = analyzeAlignment(points.slice(0, pointCount), size);
    expect(modelName).toBe('affine');
    expect(measureMaxError(transform, points)).toBeLessThan(0.001);
  });

  test.each([4, 7])('is projective for a tilted photo with %i points', (pointCount) => {
    const points = pickPoints(tiltedSheet, SEVEN_POSITIONS.slice(0, pointCount));
    const { modelName, transform } = analyzeAlignment(points, size);
    expect(modelName).toBe('projective');
    expect(measureMaxError(transform, tiltedSheet.checkPoints)).toBeLessThan(0.001);
  });

  test('is projective for four corner points of a photo that was cropped off centre', () => {
    const cropPoint = (point) => ({ ...point, imgX: point.imgX - 1500 });
    const positions = NEAR_CORNERS.map(([x, y]) => [0.17 + x * 0.7, y]);
    const points = pickPoints(tiltedSheet, positions).map(cropPoint);
    expect(analyzeAlignment(points, { widthPx: 2500, heightPx: 3000 }).modelName).toBe(
      'projective',
    );
  });

  test('is not skewed by a GPS point that is off by less than its accuracy', () => {
    const points = pickPoints(flatSheet, NEAR_CORNERS, { blunderIndex: 3, blunderM: 30 });
    points[3].accuracyM = 40;
    const { transform } = analyzeAlignment(points, size);
    expect(measureMaxError(transform, flatSheet.checkPoints)).toBeLessThan(1);
  });
});

describe('errors per point', () => {
  test('are absent when four points determine a projective fit', () => {
    expect(analyzeAlignment(pickPoints(tiltedSheet, NEAR_CORNERS), size).errorsM).toBeNull();
  });

  test('are in ground metres at high latitude', () => {
    const sheet = createSheet({ center: { lat: 70, lon: 25 } });
    const points = pickPoints(sheet, FIVE_POSITIONS, { blunderIndex: 4, blunderM: 41 });
    expect(analyzeAlignment(points, size).errorsM[4]).toBeCloseTo(41, 0);
  });
});

describe('a mismatched point', () => {
  describe.each([
    ['a flat scan', 4, 150, flatSheet],
    ['a flat scan', 5, 41, flatSheet],
    ['a flat scan', 5, 500_000, flatSheet],
    ['a tilted photo', 7, 150, tiltedSheet],
  ])('on %s with %i points, %i m off', (_, pointCount, blunderM, sheet) => {
    const positions = SEVEN_POSITIONS.slice(0, pointCount);
    const points = pickPoints(sheet, positions, { blunderIndex: 1, blunderM });

    test('is named', () => {
      expect(analyzeAlignment(points, size)).toMatchObject({
        problem: 'mismatch',
        mismatchIndex: 1,
      });
    });

    test('is left out of the fit', () => {
      const { transform } = analyzeAlignment(points, size);
      expect(measureMaxError(transform, sheet.checkPoints)).toBeLessThan(0.001);
    });
  });

  test('is not named among five points of a tilted photo, of which any four fit', () => {
    const points = pickPoints(tiltedSheet, FIVE_POSITIONS, { blunderIndex: 4, blunderM: 150 });
    expect(analyzeAlignment(points, size)).toMatchObject({
      problem: 'disagree',
      mismatchIndex: undefined,
    });
  });
});

describe('a model that the points cannot support', () => {
  const createBlunderedPoints = (positions) =>
    pickPoints(flatSheet, positions, { blunderIndex: 2, blunderM: 30 });
  const triangle = pickPoints(flatSheet, NEAR_CORNERS.slice(0, 3));
  const [a, b, c, d] = pickPoints(flatSheet, NEAR_CORNERS);

  test.each([
    ['nearly collinear', createBlunderedPoints([...NEAR_CORNERS.slice(0, 2), [0, 0.02]]), 'layout'],
    ['bunched', createBlunderedPoints(NEAR_CORNERS.map(([x, y]) => [x / 20, y / 20])), 'layout'],
    ['mirrored', stretchImageX(triangle, -1), 'mirrored'],
    ['stretched 3:1', stretchImageX(triangle, 1 / 3), 'distorted'],
    [
      'crossed over',
      [a, { ...b, lat: d.lat, lon: d.lon }, c, { ...d, lat: b.lat, lon: b.lon }],
      'distorted',
    ],
  ])('is not taken when they are %s', (_, points, problem) => {
    expect(analyzeAlignment(points, size)).toMatchObject({ modelName: 'similarity', problem });
  });

  test('arbitrary points are refused or give an image that is neither mirrored nor folded', () => {
    const arbitraryPoint = fc.record({
      imgX: fc.integer({ min: 0, max: 8 }).map((step) => step * 500),
      imgY: fc.integer({ min: 0, max: 6 }).map((step) => step * 500),
      lat: fc.integer({ min: 0, max: 8 }).map((step) => 47 + step / 400),
      lon: fc.integer({ min: 0, max: 8 }).map((step) => 10 + step / 400),
      accuracyM: fc.constantFrom(undefined, 0, 5),
    });
    fc.assert(
      fc.property(fc.array(arbitraryPoint, { minLength: 2, maxLength: 7 }), (points) => {
        const { transform } = analyzeAlignment(points, size);
        fc.pre(transform !== undefined);
        const corners = computeCorners(transform, size).map(projectToMercator);
        corners.forEach((p, index) => {
          const [q, r] = [corners[(index + 1) % 4], corners[(index + 2) % 4]];
          expect((q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x)).toBeLessThan(0);
        });
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe('exact points from a georeferenced file', () => {
  const squareSize = { widthPx: 1000, heightPx: 1000 };
  const createPlateCarreePoint = ({ imgX, imgY }, { north, west, degreesPerPixel }) => ({
    imgX,
    imgY,
    lat: north - imgY * degreesPerPixel,
    lon: ((west + imgX * degreesPerPixel + 540) % 360) - 180,
    accuracyM: 0,
  });
  const createGrid = (stepsPx) =>
    stepsPx.flatMap((imgY) => stepsPx.map((imgX) => ({ imgX, imgY })));

  test.each([
    ['its corners', listImageCorners(squareSize)],
    ['a 7 × 7 grid', createGrid([0, 150, 300, 500, 700, 850, 1000])],
  ])('fit a plate carrée image at 78° N to a fraction of a pixel from %s', (_, pixels) => {
    const extent = { north: 78, west: 179.99, degreesPerPixel: 0.00002 };
    const points = pixels.map((pixel) => createPlateCarreePoint(pixel, extent));
    const { transform, problem } = analyzeAlignment(points, squareSize);
    // A pixel is 2.2 m high.
    expect(measureMaxError(transform, points)).toBeLessThan(0.5);
    expect(problem).toBeUndefined();
  });

  test('follow a distortion that picking error would hide', () => {
    const points = pickPoints(flatSheet, NEAR_CORNERS, { blunderIndex: 0, blunderM: 2 }).map(
      (point) => ({ ...point, accuracyM: 0 }),
    );
    expect(measureMaxError(analyzeAlignment(points, size).transform, points)).toBeLessThan(0.001);
  });

  test('can span more than 180° of longitude', () => {
    const extent = { north: 5, west: -125, degreesPerPixel: 0.25 };
    const points = [0, 40]
      .flatMap((imgY) => [0, 500, 1000].map((imgX) => ({ imgX, imgY })))
      .map((pixel) => createPlateCarreePoint(pixel, extent))
      .map((point) => ({ ...point, imgX: point.imgX * 4, imgY: point.imgY * 4 }));
    const { transform } = analyzeAlignment(points, { widthPx: 4000, heightPx: 160 });
    expect(projectImagePoint(transform, { imgX: 3000, imgY: 80 }).lon).toBeCloseTo(62.5, 3);
  });
});
