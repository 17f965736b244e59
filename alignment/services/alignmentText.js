// What the preview tells the user about an alignment.
import {
  checkImageSeparation,
  isCompletePoint,
  measureImageSeparation,
} from '../../geodesy/fitting/validation.js';
import { analyzeAlignment } from '../../geodesy/transform.js';
import { getPointLabel, hasSide } from './controlPoints.js';

/** Below this share of the image's diagonal, picking error is magnified at least fourfold. */
const MIN_SPREAD_FRACTION = 0.2;
const SUGGESTED_PHOTO_POINT_COUNT = 4;
const MIN_REPORTED_ERROR_M = 1;

const CORNER_ADVICE = [
  'Pick a landmark near a corner',
  'Now near the opposite corner',
  'Pick a landmark near a third corner',
  'Pick a landmark near the last corner',
];

const PROBLEM_TEXTS = {
  disagree: {
    title: 'The points disagree',
    message: 'Check each one, or add another point to find the one that is off.',
  },
  layout: {
    title: 'Spread the points out',
    message:
      'They disagree, and cover too little of the image to show why. Add one far from the others.',
  },
  mirrored: {
    title: 'The points disagree',
    message: 'They would mirror the image. Check whether two of them are swapped.',
  },
  distorted: {
    title: 'The points disagree',
    message: 'They would twist or stretch the image too far. Check each one on the map.',
  },
};

/** Formats an error, without claiming a precision that picking cannot give. */
export function formatPointError(errorM, formatLength) {
  return errorM < MIN_REPORTED_ERROR_M
    ? `under ${formatLength(MIN_REPORTED_ERROR_M)}`
    : formatLength(errorM);
}

function createErrorNotice({ error, detail }) {
  return { tone: 'error', title: error, message: detail };
}

/** Returns the notice for a rule that the picks so far already break, or null. */
export function describeViolation(points, imageSize) {
  const imagePoints = points.filter((point) => hasSide(point, 'image'));
  if (imagePoints.length < 2) return null;
  const result = points.every(isCompletePoint)
    ? analyzeAlignment(points, imageSize)
    : checkImageSeparation(imagePoints);
  return result?.error ? createErrorNotice(result) : null;
}

function describeProblem({ problem, mismatchIndex, errorsM }, formatLength) {
  if (problem !== 'mismatch') return PROBLEM_TEXTS[problem];
  return {
    title: `Check point ${getPointLabel(mismatchIndex)}`,
    message: `It is ${formatLength(errorsM[mismatchIndex])} from where the other points put it`,
  };
}

/** An image from the gallery or a file can be a photo or a scan, and nothing in it says which. */
function canBeTilted({ sourceKind }) {
  return sourceKind !== 'pdf';
}

function describeHint({ isExtrapolated }, points, overlay) {
  const diagonalPx = Math.hypot(overlay.widthPx, overlay.heightPx);
  if (isExtrapolated || measureImageSeparation(points) < MIN_SPREAD_FRACTION * diagonalPx) {
    return {
      tone: 'warning',
      title: 'Spread the points out',
      message:
        'They cover little of the image, so its edges may be off. Add one far from the others.',
    };
  }
  if (overlay.sourceKind === 'camera' && points.length < SUGGESTED_PHOTO_POINT_COUNT) {
    return {
      tone: 'info',
      title: 'Photos fit best with four points',
      message: 'One near each corner corrects for the tilt of the camera.',
    };
  }
  return null;
}

function describeAgreement({ errorsM }, { points, overlay, formatLength }) {
  if (errorsM) {
    const withinM = Math.max(MIN_REPORTED_ERROR_M, ...errorsM);
    return {
      title: 'The points agree',
      message: `All ${points.length} are within ${formatLength(withinM)} of their spots on the map`,
    };
  }
  const advice =
    canBeTilted(overlay) && points.length < SUGGESTED_PHOTO_POINT_COUNT
      ? 'A photo fits best with four points, one near each corner.'
      : 'Add a point to see how accurate it is.';
  return { title: 'Ready to save', message: `Check that paths and edges line up. ${advice}` };
}

/**
 * @param {ReturnType<import('../../geodesy/transform.js').analyzeAlignment>} analysis
 * @returns {{ tone: 'error' | 'warning' | 'info' | 'success', title: string, message: string }}
 */
export function describeAlignment(analysis, { points, overlay, formatLength }) {
  if (analysis.error) return createErrorNotice(analysis);
  if (analysis.problem) return { tone: 'warning', ...describeProblem(analysis, formatLength) };
  return (
    describeHint(analysis, points, overlay) ?? {
      tone: 'success',
      ...describeAgreement(analysis, { points, overlay, formatLength }),
    }
  );
}

function describeImageAdvice(pointIndex, overlay) {
  if (canBeTilted(overlay) && pointIndex < CORNER_ADVICE.length) return CORNER_ADVICE[pointIndex];
  if (pointIndex === 0) return 'Put the cross on a landmark';
  return pointIndex === 1 ? 'Pick a spot far from A' : 'Pick a spot far from the others';
}

/** @param {import('./wizard.js').Step} step */
export function describeStep({ pointIndex, side }, overlay) {
  const label = getPointLabel(pointIndex);
  return side === 'image'
    ? {
        title: `Pick point ${label} on the image`,
        advice: describeImageAdvice(pointIndex, overlay),
      }
    : { title: `Find point ${label} on the map`, advice: 'Put the cross on the same spot' };
}
