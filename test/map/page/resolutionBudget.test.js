import { allocateResolutions } from '../../../map/page/pyramid/resolutionBudget.js';

const allocateForStack = (count, overlay) => allocateResolutions(Array(count).fill(overlay));

test('sheets that lie side by side keep their full resolution', () => {
  expect(allocateForStack(20, { coverage: 0.05, opacity: 1 })).toEqual(Array(20).fill(1));
});

test('overlays deep in a stack get half the resolution', () => {
  expect(allocateForStack(5, { coverage: 1, opacity: 0.7 })).toEqual([0.5, 0.5, 1, 1, 1]);
});

test('a hundred stacked overlays take the canvas area of ten', () => {
  const resolutions = allocateForStack(100, { coverage: 1, opacity: 0.7 });
  expect(resolutions.reduce((sum, resolution) => sum + resolution ** 2, 0)).toBeCloseTo(10);
});
