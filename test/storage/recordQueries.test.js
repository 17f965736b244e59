import { getActiveOverlay, listControlPoints, listGroups } from '../../storage/recordQueries.js';
import { createControlPoint, createOverlay, createWaypoint } from '../support/records.js';

describe('getActiveOverlay', () => {
  const bottom = createOverlay({ state: 'aligned', sortOrder: 0 });
  const top = createOverlay({ state: 'aligned', sortOrder: 1 });
  const hidden = createOverlay({ state: 'aligned', sortOrder: 2, visible: false });
  const unaligned = createOverlay({ sortOrder: 3 });
  const findActiveOverlay = (activeOverlayId) =>
    getActiveOverlay({ overlays: [top, bottom, hidden, unaligned], settings: { activeOverlayId } });

  test('returns the chosen overlay', () => {
    expect(findActiveOverlay(bottom.id)).toBe(bottom);
  });

  test.each([
    ['none', null],
    ['a hidden one', hidden.id],
    ['an unaligned one', unaligned.id],
  ])('returns the top drawn overlay when %s is chosen', (_, id) => {
    expect(findActiveOverlay(id)).toBe(top);
  });
});

test('listControlPoints returns the points of one overlay in index order', () => {
  const [second, other, first] = [
    createControlPoint({ overlayId: 'a', index: 1 }),
    createControlPoint({ overlayId: 'b', index: 0 }),
    createControlPoint({ overlayId: 'a', index: 0 }),
  ];
  expect(listControlPoints({ controlPoints: [second, other, first] }, 'a')).toEqual([
    first,
    second,
  ]);
});

test('listGroups returns each name once, with 2 before 10', () => {
  const waypoints = ['Day 10', 'caches', 'Day 2', 'Day 10'].map((group) =>
    createWaypoint({ group }),
  );
  expect(listGroups(waypoints)).toEqual(['caches', 'Day 2', 'Day 10']);
});
