import { createAlignmentChange } from '../../storage/alignmentChange.js';
import { createAlignedOverlay, createOverlay, createTestId } from '../support/records.js';
import { createDevice } from '../support/storedData.js';

const POINTS = [
  { imgX: 0, imgY: 0, lat: 0, lon: 0 },
  { imgX: 1000, imgY: 0, lat: 0, lon: 0.01 },
];

async function commitAlignment(records, points) {
  const { recordStore } = await createDevice(records);
  await recordStore.commit((state) =>
    createAlignmentChange(state, state.overlays[0], points, createTestId),
  );
  return recordStore.getState();
}

function createAlignedRecords() {
  const { overlay, controlPoints } = createAlignedOverlay();
  return { overlays: [overlay], controlPoints };
}

test('the new control points replace the previous ones', async () => {
  const { controlPoints } = await commitAlignment(createAlignedRecords(), POINTS);
  expect(controlPoints).toMatchObject(POINTS);
});

test('the transform is derived from the new control points', async () => {
  const { overlays } = await commitAlignment(createAlignedRecords(), POINTS);
  // 0.01° along the equator is 1,113.19 m.
  expect(overlays[0].transform.scale).toBeCloseTo(1.11319, 4);
});

test('the draft is cleared', async () => {
  const overlay = createOverlay({ alignmentDraft: { points: [POINTS[0]] } });
  const { overlays } = await commitAlignment({ overlays: [overlay] }, POINTS);
  expect(overlays[0]).not.toHaveProperty('alignmentDraft');
});

test('points that do not fit are refused', async () => {
  const points = [POINTS[0], { ...POINTS[1], imgX: 5 }];
  await expect(commitAlignment({ overlays: [createOverlay()] }, points)).rejects.toThrow(
    'Points too close or mismatched',
  );
});
