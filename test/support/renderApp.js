import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../../App.js';
import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import FakeMapView from '../../dev/fakes/FakeMapView.js';
import { addAppDrivers } from '../../shell/addAppDrivers.js';
import { storeRecords } from './storedData.js';

/**
 * Renders the real App over fake drivers and waits for its tabs, unless `shouldWaitForTabs` is
 * false. `drivers` replaces single drivers; `setUp({ drivers, controls })` runs before the render.
 */
export async function renderApp({
  drivers: replacedDrivers,
  records,
  setUp,
  shouldWaitForTabs = true,
} = {}) {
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
  if (shouldWaitForTabs) await screen.findByLabelText('Overlays');
  return { drivers, controls };
}
