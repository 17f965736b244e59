import { act, fireEvent, screen } from '@testing-library/react-native';
import { createWaypoint } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';

const TARGET = { lat: 47.6205, lon: -122.3493 };
const FAR_POSITION = { lat: 47.61, lon: -122.3493 };

async function renderCompass() {
  const waypoint = createWaypoint(TARGET);
  const app = await renderApp({
    records: { waypoints: [waypoint], settings: { navTargetId: waypoint.id } },
    setUp: ({ controls }) => controls.setPosition(FAR_POSITION),
  });
  fireEvent.press(await screen.findByLabelText(`Compass to ${waypoint.name}`));
  await screen.findByLabelText('Heading: 0° N');
  return app;
}

const runInAct = (callback) =>
  act(async () => {
    callback();
  });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a heading update does not re-render the distance or the dial', async () => {
  const { controls } = await renderCompass();
  await runInAct(() => controls.setPosition(null));
  // An element's props are a new object each time its parent renders.
  const readProps = () =>
    ['Distance: 1.17 km', 'Compass dial'].map((label) => screen.getByLabelText(label).props);
  const earlierProps = readProps();

  await runInAct(() => controls.setHeading({ headingDeg: 90 }));
  await advanceTime(2000);

  expect(screen.getByLabelText('Heading: 90° E')).toBeOnTheScreen();
  readProps().forEach((props, index) => expect(props).toBe(earlierProps[index]));
});

test('returning after leaving plays the arrival haptic again', async () => {
  const { controls } = await renderCompass();
  for (const position of [TARGET, FAR_POSITION, TARGET]) {
    await runInAct(() => controls.setPosition(position));
  }
  expect(controls.getCallLog().haptics).toEqual(['success', 'success']);
});

test('a stale fix at the target names its cause instead of "Arrived"', async () => {
  const { controls } = await renderCompass();
  await runInAct(() => controls.setPosition({ ...TARGET, ageMs: 60_000 }));
  expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  expect(screen.queryByText('Arrived')).toBeNull();
});

test.each([
  [{ permission: 'denied' }, 'permission'],
  [{ isApproximate: true }, 'permission'],
  [{ isServiceEnabled: false }, 'location'],
])('access changed to %j leads to the %s settings', async (access, expectedSettings) => {
  const { controls } = await renderCompass();
  controls.setLocationAccess(access);
  await advanceTime(2000);

  fireEvent.press(screen.getByLabelText('Open settings'));
  await screen.findByLabelText('Not now');
  await runInAct(() => fireEvent.press(screen.getByLabelText('Open settings')));

  expect(controls.getCallLog().openedSettings).toEqual([expectedSettings]);
});
