// The Align wizard as pure state transitions.
import { isCompletePoint } from '../../geodesy/fitting/validation.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { hasSide, measurePixelDistance } from './controlPoints.js';

/**
 * @typedef {{ pointIndex: number, side: 'image' | 'map' }} Step
 *
 * @typedef {object} Wizard
 * @property {import('./controlPoints.js').DraftPoint[]} points Keeps its identity while no point
 *   changes, so that such a transition writes no draft.
 * @property {Step[]} steps The picks that lead to the preview.
 * @property {number} stepIndex Equal to `steps.length` in the preview.
 * @property {boolean} isEditing The steps add or move one point, starting from the preview.
 */

// Passing through a step again without moving the pane must not count as a new pick.
const UNMOVED_TOLERANCE_PX = 0.01;
const UNMOVED_TOLERANCE_M = 0.01;

function listPointSteps(pointIndex) {
  return [
    { pointIndex, side: 'image' },
    { pointIndex, side: 'map' },
  ];
}

const TWO_POINT_STEPS = [...listPointSteps(0), ...listPointSteps(1)];

function findFirstIncompleteStepIndex(points, steps) {
  const index = steps.findIndex(({ pointIndex, side }) => !hasSide(points[pointIndex], side));
  return index === -1 ? steps.length : index;
}

/**
 * Opens at the first pick that `points` lack, or at the preview.
 * @returns {Wizard}
 */
export function createWizard(points) {
  const incompleteIndex = points.findIndex((point) => !isCompletePoint(point));
  const isEditing = incompleteIndex >= 2;
  const steps = isEditing ? listPointSteps(incompleteIndex) : TWO_POINT_STEPS;
  return { points, steps, stepIndex: findFirstIncompleteStepIndex(points, steps), isEditing };
}

/** @returns {Step | undefined} Undefined in the preview. */
export function getCurrentStep(wizard) {
  return wizard.steps[wizard.stepIndex];
}

function setImageSide(point, { imgX, imgY }) {
  const isUnmoved =
    hasSide(point, 'image') && measurePixelDistance(point, { imgX, imgY }) < UNMOVED_TOLERANCE_PX;
  if (isUnmoved) return point;
  // An accuracy of 0 applies to the pixel as well; a GPS accuracy describes the coordinate only.
  const { accuracyM, ...sides } = point;
  return { ...sides, imgX, imgY, ...(accuracyM > 0 && { accuracyM }) };
}

function setMapSide(point, { lat, lon, accuracyM }) {
  const isUnmoved =
    hasSide(point, 'map') && computeDistance(point, { lat, lon }) < UNMOVED_TOLERANCE_M;
  if (isUnmoved && !accuracyM) return point;
  return { imgX: point.imgX, imgY: point.imgY, lat, lon, ...(accuracyM > 0 && { accuracyM }) };
}

/** Replaces the point at `pointIndex`, or appends one. */
function putPoint(points, pointIndex, point) {
  if (points[pointIndex] === point) return points;
  return [...points.slice(0, pointIndex), point, ...points.slice(pointIndex + 1)];
}

function goToPreview(points) {
  return createWizard(points.every(isCompletePoint) ? points : points.filter(isCompletePoint));
}

/** Stores `pick`, an image point or a coordinate, for the current step and advances. */
export function completeStep(wizard, pick) {
  const { pointIndex, side } = getCurrentStep(wizard);
  const previousPoint = wizard.points[pointIndex] ?? {};
  const point =
    side === 'image' ? setImageSide(previousPoint, pick) : setMapSide(previousPoint, pick);
  const points = putPoint(wizard.points, pointIndex, point);

  const stepIndex = wizard.stepIndex + 1;
  return stepIndex < wizard.steps.length ? { ...wizard, points, stepIndex } : createWizard(points);
}

/** With more than two points the preview has no previous step: each point has its own row. */
export function canGoBack(wizard) {
  if (!getCurrentStep(wizard)) return wizard.points.length === 2;
  return wizard.stepIndex > 0 || wizard.isEditing;
}

/** Going back from the first step of a new point drops that point. */
export function returnToPreviousStep(wizard) {
  return wizard.stepIndex > 0
    ? { ...wizard, stepIndex: wizard.stepIndex - 1 }
    : goToPreview(wizard.points);
}

export function startAddingPoint({ points }) {
  return { points, steps: listPointSteps(points.length), stepIndex: 0, isEditing: true };
}

/** @param {Step} step */
export function startMovingPoint({ points }, step) {
  return { points, steps: [step], stepIndex: 0, isEditing: true };
}

export function removePoint({ points }, pointIndex) {
  return createWizard(points.filter((_, index) => index !== pointIndex));
}
