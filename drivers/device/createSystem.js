import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';

/** iOS has a public link only to the app's own settings page. */
async function openSettingsPage(androidAction, androidParameters) {
  if (Platform.OS === 'android') await startActivityAsync(androidAction, androidParameters);
  else await Linking.openSettings();
}

function subscribeToForeground(onChange) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is 'inactive' while a permission prompt or the Control Centre covers the app.
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
}

/** @returns {import('../driverTypes.js').System} */
export function createSystem() {
  const { version, android } = Constants.expoConfig;
  return {
    openPermissionSettings: () =>
      openSettingsPage(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${android.package}`,
      }),
    openLocationSettings: () => openSettingsPage(ActivityAction.LOCATION_SOURCE_SETTINGS),
    openUrl: (url) => Linking.openURL(url),
    getRegionCode: () => getLocales()[0].regionCode,
    getAppVersion: () => version,
    subscribeToForeground,
    createUuid: randomUUID,
    hideSplashScreen: hideAsync,
  };
}
