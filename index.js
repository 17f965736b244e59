import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import App from './App.js';
import { createDeviceDrivers } from './drivers/device/createDeviceDrivers.js';
import { addAppDrivers } from './shell/addAppDrivers.js';

preventAutoHideAsync();

const drivers = addAppDrivers(createDeviceDrivers());

function DeviceApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App drivers={drivers} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DeviceApp);
