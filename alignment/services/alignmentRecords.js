import { createAlignmentChange, pickPointFields } from '../../storage/alignmentChange.js';
import { findOverlay, listControlPoints } from '../../storage/recordQueries.js';

/** @returns {import('./controlPoints.js').DraftPoint[]} */
export function listSavedPoints(state, overlayId) {
  return listControlPoints(state, overlayId).map(pickPointFields);
}

/** Stores unsaved points apart from the saved ones. No points remove the draft. */
export function saveDraft(recordStore, overlayId, points) {
  const alignmentDraft = points.length > 0 ? { points } : undefined;
  return recordStore.updateOverlay(overlayId, { alignmentDraft });
}

/** Saves the wizard's points, and makes the overlay visible and active. */
export function saveAlignment({ recordStore, createUuid }, overlayId, points) {
  return recordStore.commit((state) => {
    const overlay = { ...findOverlay(state, overlayId), visible: true };
    return {
      ...createAlignmentChange(state, overlay, points, createUuid),
      settings: { activeOverlayId: overlayId },
    };
  });
}

/** Replaces the saved points and nothing else: a draft in the wizard stays. */
export function replaceSavedPoints({ recordStore, createUuid }, overlayId, points) {
  return recordStore.commit((state) => {
    const overlay = findOverlay(state, overlayId);
    // An undo can arrive after the overlay has been deleted.
    if (!overlay) return null;
    const change = createAlignmentChange(state, overlay, points, createUuid);
    const overlays = [{ ...change.put.overlays[0], alignmentDraft: overlay.alignmentDraft }];
    return { ...change, put: { ...change.put, overlays } };
  });
}
