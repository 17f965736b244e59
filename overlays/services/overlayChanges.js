import { sortOverlays } from '../../storage/recordQueries.js';

/** The record store also removes the overlay's control points, image and pyramid. */
export function deleteOverlay(recordStore, overlayId) {
  return recordStore.commit(() => ({ remove: { overlayIds: [overlayId] } }));
}

/** Swaps an overlay with its neighbour in the list. `indexOffset` is -1 for up and 1 for down. */
export function moveOverlay(recordStore, overlayId, indexOffset) {
  return recordStore.commit((state) => {
    const overlays = sortOverlays(state.overlays);
    const index = overlays.findIndex(({ id }) => id === overlayId);
    const neighborIndex = index + indexOffset;
    if (index === -1 || !overlays[neighborIndex]) return null;
    [overlays[index], overlays[neighborIndex]] = [overlays[neighborIndex], overlays[index]];
    // Restored records can share a sortOrder, so swapping two values is not enough.
    const renumberedOverlays = overlays
      .reverse()
      .flatMap((overlay, sortOrder) =>
        overlay.sortOrder === sortOrder ? [] : [{ ...overlay, sortOrder }],
      );
    return { put: { overlays: renumberedOverlays } };
  });
}
