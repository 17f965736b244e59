import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DriversContext } from './drivers/DriversContext.js';
import LocationStateProvider from './location/LocationStateProvider.js';
import OverlayImageLoader from './overlays/OverlayImageLoader.js';
import ErrorBoundary from './shell/ErrorBoundary.js';
import FontLoader from './shell/FontLoader.js';
import RootNavigator from './shell/RootNavigator.js';
import RecordStoreProvider from './storage/RecordStoreProvider.js';
import DialogProvider from './ui/dialogs/DialogProvider.js';
import { colors } from './ui/theme.js';

/** @param {{ drivers: import('./drivers/driverTypes.js').Drivers }} props */
export default function App({ drivers }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <DriversContext value={drivers}>
        <FontLoader>
          <DialogProvider>
            <RecordStoreProvider>
              <LocationStateProvider>
                <OverlayImageLoader />
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </LocationStateProvider>
            </RecordStoreProvider>
          </DialogProvider>
        </FontLoader>
      </DriversContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
