import fc from 'fast-check';

import { createWaypointSender } from '../../../map/services/waypointSender.js';
import { createWaypoint, createWaypoints } from '../../support/records.js';

function setUpSender() {
  const messages = [];
  return { messages, sender: createWaypointSender((message) => messages.push(message)) };
}

function replayNames(messages) {
  const namesById = new Map();
  for (const { ids = [], rows = [] } of messages) {
    ids.forEach((id) => namesById.delete(id));
    rows.forEach(([id, , , , name]) => namesById.set(id, name));
  }
  return namesById;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends a long list in bounded batches, one per turn', () => {
  const { messages, sender } = setUpSender();
  sender.setWaypoints(createWaypoints(4500));
  expect(messages).toHaveLength(1);
  jest.runAllTimers();
  expect(messages.map(({ type, rows }) => rows?.length ?? type)).toEqual([
    2000,
    2000,
    500,
    'commitWaypoints',
  ]);
});

test('sends only the edited, removed and added waypoints', () => {
  const { messages, sender } = setUpSender();
  const [kept, removed, edited, last] = createWaypoints(4);
  const added = createWaypoint();
  sender.setWaypoints([kept, removed, edited, last]);
  messages.length = 0;
  sender.setWaypoints([kept, { ...edited, name: 'Gate' }, last, added]);
  jest.runAllTimers();
  expect(messages[0].ids).toEqual([removed.id]);
  expect(messages[1].rows.map(([id]) => id)).toEqual([edited.id, added.id]);
});

test('the page ends with the last list after any sequence of lists', () => {
  const allWaypoints = createWaypoints(8);
  const stepArbitrary = fc.tuple(fc.shuffledSubarray(allWaypoints), fc.nat(8), fc.boolean());
  const property = fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
    const { messages, sender } = setUpSender();
    let waypoints;
    for (const [subset, editedIndex, shouldWait] of steps) {
      waypoints = subset.map((waypoint, index) =>
        index === editedIndex ? { ...waypoint, name: 'Edited' } : waypoint,
      );
      sender.setWaypoints(waypoints);
      if (shouldWait) jest.runAllTimers();
    }
    jest.runAllTimers();
    expect(replayNames(messages)).toEqual(new Map(waypoints.map(({ id, name }) => [id, name])));
  });
  fc.assert(property, { seed: 1 });
});
