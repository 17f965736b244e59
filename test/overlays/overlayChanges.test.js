import fc from 'fast-check';

import { moveOverlay } from '../../overlays/services/overlayChanges.js';
import { sortOverlays } from '../../storage/recordQueries.js';
import { createOverlay } from '../support/records.js';
import { createImportContext } from './importContext.js';

const listIds = (recordStore) => sortOverlays(recordStore.getState().overlays).map(({ id }) => id);

test('the overlay with the highest sortOrder is listed first', () => {
  const overlays = [3, 9, 5].map((sortOrder) => createOverlay({ sortOrder }));
  expect(sortOverlays(overlays).map(({ sortOrder }) => sortOrder)).toEqual([9, 5, 3]);
});

test('of two overlays with the same sortOrder, the later one is listed first', () => {
  const overlays = ['Earlier', 'Later'].map((name) => createOverlay({ name, sortOrder: 4 }));
  expect(sortOverlays(overlays).map(({ name }) => name)).toEqual(['Later', 'Earlier']);
});

test('a move swaps two neighbours and nothing else, whatever the stored sortOrder values', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -2, max: 3 }), { minLength: 1, maxLength: 6 }),
      fc.nat(),
      fc.constantFrom(-1, 1),
      async (sortOrders, indexSeed, indexOffset) => {
        const { recordStore } = await createImportContext();
        const overlays = sortOrders.map((sortOrder) => createOverlay({ sortOrder }));
        await recordStore.replaceAllRecords({ overlays });
        const expectedIds = listIds(recordStore);
        const index = indexSeed % overlays.length;
        const [movedId] = expectedIds.splice(index, 1);
        expectedIds.splice(Math.max(0, index + indexOffset), 0, movedId);

        await moveOverlay(recordStore, movedId, indexOffset);
        expect(listIds(recordStore)).toEqual(expectedIds);
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
