import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeGeocoder } from '../support/createFakeGeocoder.js';
import { createWaypoint } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { getMapProps, pressButton } from './mapTabSupport.js';

const LOAD_FAILURE = new Error('The gazetteer is unreadable.');

async function openSearch(geocoder = createFakeGeocoder()) {
  const waypoints = [createWaypoint({ name: 'Alder gate' })];
  await renderApp({ drivers: { geocoder }, records: { waypoints } });
  await pressButton('Search');
}

function typeQuery(text) {
  const field = screen.getByLabelText('Place, waypoint or coordinates');
  return act(async () => fireEvent.changeText(field, text));
}

test('a place shows its country', async () => {
  await openSearch();
  await typeQuery('alder p');
  expect(await screen.findByText('Switzerland')).toBeOnTheScreen();
});

test('choosing a place recentres the map on it', async () => {
  await openSearch();
  await typeQuery('alder');
  await pressButton('Alder Peak');
  expect(getMapProps().cameraRequest.center).toEqual({ lat: 46.5, lon: 9.8 });
});

test('text that matches nothing says so', async () => {
  await openSearch();
  await typeQuery('birch');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('coordinates out of range name the cause', async () => {
  await openSearch();
  await typeQuery('95.2, 10.5');
  expect(await screen.findByText(/latitude/i)).toBeOnTheScreen();
});

test('a slow geocoder shows a spinner until its places arrive', async () => {
  const geocoder = createFakeGeocoder();
  await openSearch(geocoder);
  const endDelay = geocoder.delayNextSearch();
  await typeQuery('alder');
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
  await act(async () => endDelay());
  expect(screen.getByText('Alderton')).toBeOnTheScreen();
});

test('a late result of an earlier query is dropped', async () => {
  const geocoder = createFakeGeocoder();
  await openSearch(geocoder);
  const endDelay = geocoder.delayNextSearch();
  await typeQuery('alder');
  await typeQuery('alder p');
  await act(async () => endDelay());
  expect(screen.queryByText('Alderton')).toBeNull();
});

describe('when the geocoder throws', () => {
  silenceWarnings();

  async function searchWithFailure() {
    const geocoder = createFakeGeocoder();
    geocoder.setFailure(LOAD_FAILURE);
    await openSearch(geocoder);
    await typeQuery('alder');
    await screen.findByText('Search unavailable');
    return geocoder;
  }

  test('waypoints are still found', async () => {
    await searchWithFailure();
    expect(await screen.findByText('Alder gate')).toBeOnTheScreen();
  });

  test('"Try again" repeats the search', async () => {
    (await searchWithFailure()).setFailure(null);
    await pressButton('Try again');
    expect(await screen.findByText('Alderton')).toBeOnTheScreen();
  });
});
