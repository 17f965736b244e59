import { computeDistance } from '../../geodesy/greatCircle.js';
import { computeCorners, computeDistanceToOverlay } from '../../geodesy/transform.js';

/** Whether the overlay has, or is about to have, an image to align and draw. */
export function isImageUsable(image) {
  if (image?.status === 'failed') return image.finestReadyLevel !== null;
  return image?.status !== 'missing';
}

function describeDraft(draft) {
  const points = draft?.points ?? [];
  const setCount = points.filter(({ imgX, lat }) => [imgX, lat].every(Number.isFinite)).length;
  if (setCount === 0) return points.length > 0 ? 'Point A started' : 'No points yet';
  return setCount === 1 ? 'Point A set' : `${setCount} points set`;
}

function describeLocation(overlay, position, formatLength) {
  if (!position) {
    const [topLeft, topRight] = computeCorners(overlay.transform, overlay);
    return `${formatLength(computeDistance(topLeft, topRight))} wide`;
  }
  const distanceM = computeDistanceToOverlay(overlay, position);
  return distanceM === 0 ? 'You are on this map' : `${formatLength(distanceM)} away`;
}

/**
 * Returns the line under an overlay's name.
 * @param {{ image?: object, position: object | null, formatLength: (lengthM: number) => string }} state
 *   `position` is null unless the fix is current and precise.
 */
export function describeOverlay(overlay, { image, position, formatLength }) {
  if (image?.status === 'missing') return 'Image missing';
  if (image?.status === 'failed') return 'Image not prepared';
  if (overlay.state === 'unaligned') return describeDraft(overlay.alignmentDraft);
  return overlay.visible ? describeLocation(overlay, position, formatLength) : 'Hidden';
}
