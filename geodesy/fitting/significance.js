// Each point adds two equations and each model two parameters, so degrees of freedom are always
// even and both distributions have closed forms (Abramowitz and Stegun, 26.4.5 and 26.6.4).

/** Returns P(X > chiSquare) for X chi-square distributed with an even `degreesOfFreedom`. */
export function computeChiSquareTail(chiSquare, degreesOfFreedom) {
  let term = Math.exp(-chiSquare / 2);
  let probability = 0;
  for (let order = 1; order <= degreesOfFreedom / 2; order += 1) {
    probability += term;
    term *= chiSquare / 2 / order;
  }
  return probability;
}

/** Returns the p-value of the F-test of a fit against a nested one with two fewer parameters. */
export function computeNestedFitTail(simplerChiSquare, richerChiSquare, richerDegreesOfFreedom) {
  return (richerChiSquare / simplerChiSquare) ** (richerDegreesOfFreedom / 2);
}
