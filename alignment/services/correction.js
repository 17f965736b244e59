// "I am here": one more control point, from the user's position.
import { computeDistance } from '../../geodesy/greatCircle.js';
import { projectToMercator, unprojectFromMercator } from '../../geodesy/mercator.js';
import { analyzeAlignment, projectImagePoint } from '../../geodesy/transform.js';
import { describeAlignment, formatPointError } from './alignmentText.js';

/** Translates `points` by the Mercator offset from `from` to `to`. */
function translatePoints(points, from, to) {
  const start = projectToMercator(from);
  const end = projectToMercator(to);
  return points.map((point) => {
    const { x, y } = projectToMercator(point);
    return {
      ...point,
      ...unprojectFromMercator({ x: x + end.x - start.x, y: y + end.y - start.y }),
    };
  });
}

/**
 * Adds `newPoint` to the saved points. With `isTranslated`, they first move together by the new
 * point's offset, which corrects an overlay that is consistent but displaced as a whole.
 */
export function planCorrection({ overlay, savedPoints, newPoint, isTranslated }) {
  const predicted = projectImagePoint(overlay.transform, newPoint);
  const basePoints = isTranslated ? translatePoints(savedPoints, predicted, newPoint) : savedPoints;
  const points = [...basePoints, newPoint];
  const analysis = analyzeAlignment(points, overlay);
  return {
    points,
    analysis,
    isTranslated,
    offsetM: computeDistance(predicted, newPoint),
    isOutlier: analysis.mismatchIndex === savedPoints.length,
  };
}

function describeCorrectionResult({ analysis, isTranslated }, formatLength) {
  if (isTranslated) return 'All of it has moved by that much.';
  if (!analysis.errorsM) return 'The spot you picked is now at your position.';
  const errorText = formatPointError(analysis.errorsM.at(-1), formatLength);
  return `It is now ${errorText} off, balanced with the other points.`;
}

/** Returns the props of the notice that explains a planned correction. */
export function describeCorrection(correction, { overlay, formatLength }) {
  const { points, analysis, offsetM, isOutlier } = correction;
  const offsetText = formatPointError(offsetM, formatLength);
  if (isOutlier) {
    return {
      tone: 'warning',
      title: `That spot is ${offsetText} from your position`,
      message: 'The other points agree without it. Pick it again, or move the whole overlay.',
    };
  }
  if (analysis.error || analysis.problem) {
    return describeAlignment(analysis, { points, overlay, formatLength });
  }
  return {
    tone: 'success',
    title: `The overlay was ${offsetText} off here`,
    message: describeCorrectionResult(correction, formatLength),
  };
}
