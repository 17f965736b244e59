import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAlignedOverlay, createWaypoint } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { getMapProps, pressButton, sendMapEvent } from './mapTabSupport.js';

// On a meridian, 0.01° is 1,112 m.
const HOME = { lat: 47.6, lon: -122.3 };
const SPOT = { lat: 47.61, lon: -122.3 };
const NEAR_WAYPOINT = createWaypoint({ name: 'Near', lat: 47.612, lon: -122.3, note: 'Gate' });
const FAR_WAYPOINT = createWaypoint({ name: 'Far', lat: 47.58, lon: -122.3 });
const waypoints = [FAR_WAYPOINT, NEAR_WAYPOINT];

async function renderLocatedApp(records) {
  const app = await renderApp({ records, setUp: ({ controls }) => controls.setPosition(HOME) });
  await waitFor(() => expect(getMapProps().position).toMatchObject(HOME));
  return app;
}

function renderWithAccess(access, records) {
  return renderApp({ records, setUp: ({ controls }) => controls.setLocationAccess(access) });
}

describe('location status', () => {
  test('the first launch asks for the permission', async () => {
    await renderWithAccess({ permission: 'undetermined' });
    await waitFor(() => expect(getMapProps().position).not.toBeNull());
  });

  test.each([
    ['Location access is off', (controls) => controls.setLocationAccess({ permission: 'denied' })],
    [
      'Location is switched off',
      (controls) => controls.setLocationAccess({ isServiceEnabled: false }),
    ],
    [
      'Approximate location only',
      (controls) => controls.setLocationAccess({ isApproximate: true }),
    ],
    ['Searching for GPS', (controls) => controls.setPosition(null)],
    ['GPS signal lost', (controls) => controls.setPosition({ ...HOME, ageMs: 600_000 })],
  ])('the notice reads "%s"', async (title, setStatus) => {
    await renderApp({ setUp: ({ controls }) => setStatus(controls) });
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a stale position is not marked as a waypoint', async () => {
    await renderApp({ setUp: ({ controls }) => controls.setPosition({ ...HOME, ageMs: 600_000 }) });
    await waitFor(() => expect(getMapProps().position?.isStale).toBe(true));
    await pressButton('Mark my position');
    await pressButton('OK');
    expect(screen.queryByLabelText('Latitude')).toBeNull();
  });

  test('one button marks the current position', async () => {
    await renderLocatedApp();
    await pressButton('Mark my position');
    expect(await screen.findByDisplayValue('47.60000')).toBeOnTheScreen();
  });
});

describe('the sheet of a spot', () => {
  async function saveSpot() {
    await renderLocatedApp();
    await sendMapEvent('onTap', { lat: 47.6123456789, lon: -122.3123456789 });
    await pressButton('Save as waypoint');
    await pressButton('Save');
  }

  test('labels a magnetic bearing', async () => {
    await renderLocatedApp({ settings: { northReference: 'magnetic' } });
    await sendMapEvent('onTap', SPOT);
    // The declination in Seattle is about 15° east.
    expect(screen.getByText(/^34[4-7]° N magnetic$/)).toBeOnTheScreen();
  });

  test('copies the coordinates in the chosen format', async () => {
    const { drivers } = await renderLocatedApp({
      settings: { coordinateFormat: 'degreesMinutes' },
    });
    await sendMapEvent('onTap', SPOT);
    await pressButton('Copy coordinates');
    expect(await drivers.clipboard.getText()).toBe('N 47° 36.600 W 122° 18.000');
  });

  test('becomes the sheet of the waypoint that is saved from it', async () => {
    await saveSpot();
    expect(await screen.findByLabelText('Waypoint details')).toBeOnTheScreen();
    expect(getMapProps().markers).toEqual([]);
  });

  test('stays with the saved waypoint when another one is added', async () => {
    await saveSpot();
    await pressButton('Mark my position');
    await pressButton('Save');
    await waitFor(() => expect(getMapProps().waypoints).toHaveLength(2));
    expect(await screen.findByLabelText('Waypoint details')).toBeOnTheScreen();
  });

  test('does not return when the saved waypoint is deleted', async () => {
    await saveSpot();
    await pressButton('Edit');
    await pressButton('Delete');
    await waitFor(() => expect(getMapProps().waypoints).toEqual([]));
    expect(getMapProps().markers).toEqual([]);
  });

  test('opens the compass for the unsaved spot', async () => {
    await renderLocatedApp();
    await sendMapEvent('onTap', SPOT);
    await pressButton('Compass');
    expect(await screen.findByRole('heading', { name: 'Compass' })).toBeOnTheScreen();
  });
});

describe('measuring with location denied', () => {
  async function tapWithoutLocation(records) {
    await renderWithAccess({ permission: 'denied' }, records);
    await sendMapEvent('onTap', SPOT);
  }

  test('uses the nearest waypoint', async () => {
    await tapWithoutLocation({ waypoints });
    expect(screen.getByText('222 m')).toBeOnTheScreen();
  });

  test('prefers the navigation target', async () => {
    await tapWithoutLocation({ waypoints, settings: { navTargetId: FAR_WAYPOINT.id } });
    expect(screen.getByText('3.34 km')).toBeOnTheScreen();
  });

  test('lets the user choose another waypoint', async () => {
    await tapWithoutLocation({ waypoints });
    await pressButton('Change the waypoint to measure to');
    await pressButton('Far');
    expect(screen.getByText('180° S true')).toBeOnTheScreen();
  });

  test('says what is missing when there is no waypoint', async () => {
    await tapWithoutLocation();
    expect(screen.getByText('A distance needs your position or a waypoint.')).toBeOnTheScreen();
  });
});

describe('waypoints', () => {
  test('the sheet of a pin sends the waypoint as text', async () => {
    const { controls } = await renderLocatedApp({ waypoints });
    await sendMapEvent('onWaypointPress', NEAR_WAYPOINT.id);
    await pressButton('Send as text');
    expect(controls.getSharedItems()[0].text).toMatch(/^Near\n47\.61200, -122\.30000\nGate/);
  });

  async function moveWhileNavigating() {
    const settings = { navTargetId: NEAR_WAYPOINT.id };
    const { controls } = await renderLocatedApp({ waypoints, settings });
    await act(async () => controls.setPosition(SPOT));
  }

  test('the distance to the navigation target follows the position', async () => {
    await moveWhileNavigating();
    expect(screen.getByText('222 m')).toBeOnTheScreen();
  });

  test('the navigation line follows the position', async () => {
    await moveWhileNavigating();
    expect(getMapProps().lines).toMatchObject([
      { kind: 'navigation', points: [SPOT, { lat: 47.612 }] },
    ]);
  });

  test('navigation can be stopped from the map', async () => {
    await renderLocatedApp({ waypoints, settings: { navTargetId: NEAR_WAYPOINT.id } });
    await pressButton('Stop navigating');
    await waitFor(() => expect(getMapProps().lines).toEqual([]));
  });
});

describe('sensor updates', () => {
  async function startHeadingUp() {
    const app = await renderLocatedApp();
    await pressButton('Locate me');
    await pressButton('Turn the map with my heading');
    return app;
  }

  test('heading-up keeps the screen awake until a pan', async () => {
    const { controls } = await startHeadingUp();
    expect(controls.getCallLog().wakeLocks).toHaveLength(1);
    await sendMapEvent('onUserPan');
    expect(controls.getCallLog().wakeLocks).toEqual([]);
  });

  test('a heading and a fix reach the map without re-rendering the tab', async () => {
    const { controls } = await startHeadingUp();
    // Each render of the tab creates this handler anew.
    const { onTap } = getMapProps();
    await act(async () => {
      controls.setHeading({ headingDeg: 90 });
      controls.setPosition(SPOT);
    });
    await waitFor(() => expect(getMapProps().azimuthDeg).toBeGreaterThan(45));
    expect(getMapProps().position).toMatchObject(SPOT);
    expect(getMapProps().onTap).toBe(onTap);
  });
});

test('the picker changes the base view', async () => {
  await renderLocatedApp();
  await pressButton('Base map');
  await pressButton('Terrain');
  await waitFor(() => expect(getMapProps().baseView).toBe('terrain'));
});

describe('an opacity that cannot be saved', () => {
  silenceWarnings();

  async function commitOpacityWithFailingWrite() {
    const { overlay, controlPoints } = createAlignedOverlay();
    const { drivers } = await renderLocatedApp({ overlays: [overlay], controlPoints });
    jest.spyOn(drivers.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await act(async () =>
      fireEvent(screen.getByLabelText('Overlay opacity'), 'slidingComplete', 0.2),
    );
  }

  test('is reported', async () => {
    await commitOpacityWithFailingWrite();
    expect(await screen.findByRole('heading', { name: 'Could not save' })).toBeOnTheScreen();
  });

  test('reverts', async () => {
    await commitOpacityWithFailingWrite();
    await pressButton('OK');
    expect(getMapProps().overlays[0].opacity).toBe(0.7);
  });
});
