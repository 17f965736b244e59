import { RefusalError } from '../formats/RefusalError.js';
import { fitTransform } from '../geodesy/transform.js';
import { listControlPoints } from './recordQueries.js';

/** The fields of a control point that the user chose. */
export function pickPointFields({ imgX, imgY, lat, lon, accuracyM }) {
  return { imgX, imgY, lat, lon, ...(typeof accuracyM === 'number' && { accuracyM }) };
}

/**
 * Returns the change that gives `overlay` exactly these control points, derives its transform and
 * state from them and clears its draft. No points make it unaligned. `overlay` may be new.
 * @param {Array<{ imgX, imgY, lat, lon, accuracyM? }>} points
 * @throws {RefusalError} When the points do not fit.
 */
export function createAlignmentChange(state, overlay, points, createUuid) {
  const controlPoints = points.map((point, index) => ({
    id: createUuid(),
    overlayId: overlay.id,
    index,
    ...pickPointFields(point),
  }));
  const fit = points.length > 0 ? fitTransform(controlPoints, overlay) : { transform: null };
  if (fit.error) throw new RefusalError('invalidAlignment', fit.error);

  const updatedOverlay = {
    ...overlay,
    state: fit.transform ? 'aligned' : 'unaligned',
    transform: fit.transform,
    updatedAt: new Date().toISOString(),
  };
  delete updatedOverlay.alignmentDraft;
  return {
    put: { overlays: [updatedOverlay], controlPoints },
    remove: { controlPointIds: listControlPoints(state, overlay.id).map(({ id }) => id) },
  };
}
