import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Keeps the splash screen up until the fonts have loaded. The system font replaces a failed one. */
export default function FontLoader({ children }) {
  const { system } = useDrivers();
  const [isLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSettled = isLoaded || fontError !== null;

  useEffect(() => {
    if (!isSettled) return;
    if (fontError) console.warn('Loading the bundled fonts failed.', fontError);
    system
      .hideSplashScreen()
      .catch((error) => console.warn('Hiding the splash screen failed.', error));
  }, [isSettled, fontError, system]);

  return isSettled ? children : null;
}
