import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../../App.js';
import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import FakeMapView from '../../dev/fakes/FakeMapView.js';
import { addAppDrivers } from '../../shell/addAppDrivers.js';
import { storeRecords } from './storedData.js';

// React Native's Jest mock ends a native animation after the first delay. BottomTabView updates its
// state after the second, also on mounting, which React reports when it happens outside act().
const MOCK_ANIMATION_MS = 16;
const TAB_DETACH_DELAY_MS = 32;

async function waitForTabTransition() {
  const onEnd = jest.fn();
  setTimeout(() => setTimeout(onEnd, TAB_DETACH_DELAY_MS), MOCK_ANIMATION_MS);
  await waitFor(() => expect(onEnd).toHaveBeenCalled());
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await waitForTabTransition();
}

/**
 * Renders the real App over fake drivers and waits for its tabs. `drivers` replaces single drivers;
 * `setUp({ drivers, controls })` runs before the render.
 */
export async function renderApp({ drivers: replacedDrivers, records, setUp } = {}) {
  const { drivers: platformDrivers, controls } = createFakeDrivers();
  const drivers = {
    ...addAppDrivers({ ...platformDrivers, ...replacedDrivers }),
    MapView: FakeMapView,
    ...replacedDrivers,
  };
  if (records) await storeRecords(drivers, records);
  await setUp?.({ drivers, controls });
  render(
    <SafeAreaProvider>
      <App drivers={drivers} />
    </SafeAreaProvider>,
  );
  await screen.findByLabelText('Overlays');
  await waitForTabTransition();
  return { drivers, controls };
}
