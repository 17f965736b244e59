import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocationService } from '../../location/locationHooks.js';
import { colors } from '../../ui/theme.js';
import PlaceSearchPanel from '../components/PlaceSearchPanel.js';

// A wider view than this says nothing about where the user is looking.
const MIN_ORIGIN_ZOOM = 5;

/** The search panel over the whole tab. Results near the middle of the view rank higher. */
export default function MapSearch({ camera, onSelect, onClose }) {
  const insets = useSafeAreaInsets();
  const position = useLocationService().getPosition();
  const view = camera.getView();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.area, { marginTop: insets.top }]}>
        <PlaceSearchPanel
          origin={view.zoom >= MIN_ORIGIN_ZOOM ? view : position}
          position={position}
          onSelect={onSelect}
          onClose={onClose}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  area: { flex: 1 },
});
