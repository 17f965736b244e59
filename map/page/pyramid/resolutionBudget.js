// Under this much coverage times opacity, little of an overlay shows.
const OBSCURING_COVERAGE = 2;
const OBSCURED_RESOLUTION = 0.5;
// The canvases of all overlays together hold at most this many views at full resolution.
const MAX_TOTAL_COVERAGE = 10;

/**
 * Returns the factor by which each overlay's resolution is multiplied.
 * @param {Array<{ coverage: number, opacity: number }>} overlays Bottom first. `coverage` is the
 *   fraction of the view that an overlay spans.
 */
export function allocateResolutions(overlays) {
  const resolutions = [];
  let coverageAbove = 0;
  let totalCoverage = 0;
  for (const { coverage, opacity } of [...overlays].reverse()) {
    const resolution = coverageAbove < OBSCURING_COVERAGE ? 1 : OBSCURED_RESOLUTION;
    resolutions.unshift(resolution);
    coverageAbove += coverage * opacity;
    totalCoverage += coverage * resolution ** 2;
  }
  const factor = Math.min(1, Math.sqrt(MAX_TOTAL_COVERAGE / totalCoverage));
  return resolutions.map((resolution) => resolution * factor);
}
