import {
  computeChiSquareTail,
  computeNestedFitTail,
} from '../../../geodesy/fitting/significance.js';

test.each([
  [9.21, 2],
  [13.277, 4],
  [37.566, 20],
])(
  '%f is the 1%% critical value of chi-square with %i degrees of freedom',
  (criticalValue, degreesOfFreedom) => {
    expect(computeChiSquareTail(criticalValue, degreesOfFreedom)).toBeCloseTo(0.01, 4);
  },
);

test.each([
  [19.0, 2],
  [4.103, 10],
])(
  '%f is the 5%% critical value of F with 2 and %i degrees of freedom',
  (criticalValue, degreesOfFreedom) => {
    const simplerChiSquare = degreesOfFreedom + 2 * criticalValue;
    expect(computeNestedFitTail(simplerChiSquare, degreesOfFreedom, degreesOfFreedom)).toBeCloseTo(
      0.05,
      4,
    );
  },
);
