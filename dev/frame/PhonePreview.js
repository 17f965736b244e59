import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import App from '../../App.js';
import { colors } from '../../ui/theme.js';
import { startPreview } from '../browser/startPreview.js';
import { getSafeAreaInsets } from './getSafeAreaInsets.js';

/** The app alone, filling the window, with the safe-area insets of a phone of that size. */
export default function PhonePreview() {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const [drivers, setDrivers] = useState(null);

  useEffect(() => {
    startPreview().then(setDrivers);
  }, []);

  return (
    <View style={styles.screen}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={getSafeAreaInsets(height)}>
          {drivers && <App drivers={drivers} />}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
