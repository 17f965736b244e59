import { fireEvent, screen } from '@testing-library/react-native';

import FakeMapView from '../../dev/fakes/FakeMapView.js';
import { openTab, renderApp } from '../support/renderApp.js';

function FaultyMapView() {
  throw new Error('The map failed to render.');
}

// React logs each error that a boundary catches.
let errorSpy;
beforeEach(() => {
  errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => errorSpy.mockRestore());

test('a tab that throws while rendering shows the error message', async () => {
  await renderApp({ drivers: { MapView: FaultyMapView } });
  expect(screen.getByText(/The map failed to render/)).toBeOnTheScreen();
});

test('a tab that throws while rendering leaves the other tabs usable', async () => {
  await renderApp({ drivers: { MapView: FaultyMapView } });
  await openTab('Waypoints');
  expect(await screen.findByText('Add your first waypoint')).toBeOnTheScreen();
});

test('a retry renders the tab again', async () => {
  let MapImplementation = FaultyMapView;
  await renderApp({ drivers: { MapView: (props) => <MapImplementation {...props} /> } });
  MapImplementation = FakeMapView;
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
});
