import { DEFAULT_OPACITY } from '../../formats/records.js';
import { createAlignmentChange } from '../../storage/alignmentChange.js';
import { findOverlay, getNextSortOrder } from '../../storage/recordQueries.js';
import { createUniqueName } from './overlayNames.js';

/**
 * @typedef {{ drivers: import('../../drivers/driverTypes.js').Drivers, recordStore }} ImportContext
 *
 * @typedef {object} NewOverlay
 * @property {Partial<import('../../formats/records.js').Overlay>} fields At least the name, the
 *   source kind and a StoredImage.
 * @property {Array<{ imgX, imgY, lat, lon, accuracyM? }>} [points] None leaves it unaligned.
 *
 * @typedef {object} ImportResult
 * @property {import('../../formats/records.js').Overlay[]} overlays
 * @property {string} [alignmentNotice] Why a georeferenced file needs manual alignment.
 * @property {string[]} [warnings] Parts of the file that were left out or reduced.
 */

/**
 * Commits `newOverlays` under new ids, above the existing ones, and returns their records.
 * @param {ImportContext} context
 * @param {NewOverlay[]} newOverlays
 */
export async function addOverlays({ drivers, recordStore }, newOverlays, signal) {
  const { createUuid } = drivers.system;
  const put = { overlays: [], controlPoints: [] };

  function createChange(state) {
    for (const { fields, points = [] } of newOverlays) {
      const otherOverlays = [...state.overlays, ...put.overlays];
      const overlay = {
        pdfPage: null,
        ...fields,
        id: createUuid(),
        name: createUniqueName(fields.name, otherOverlays),
        // A hidden or fully transparent overlay would look like a failed import.
        visible: true,
        opacity: fields.opacity || DEFAULT_OPACITY,
        sortOrder: getNextSortOrder(otherOverlays),
        createdAt: new Date().toISOString(),
      };
      const change = createAlignmentChange(state, overlay, points, createUuid);
      const { alignmentDraft } = fields;
      put.overlays.push({ ...change.put.overlays[0], ...(alignmentDraft && { alignmentDraft }) });
      put.controlPoints.push(...change.put.controlPoints);
    }
    const topOverlay = put.overlays.at(-1);
    return topOverlay.transform ? { put, settings: { activeOverlayId: topOverlay.id } } : { put };
  }

  await recordStore.commit(createChange, { signal });
  return put.overlays.map(({ id }) => findOverlay(recordStore.getState(), id));
}
