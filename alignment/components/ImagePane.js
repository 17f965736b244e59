import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDrivers } from '../../drivers/DriversContext.js';
import AppText from '../../ui/AppText.js';
import { colors, spacing } from '../../ui/theme.js';

/** Tiles refine the picture as they are cut, so the overview level is enough to start. */
export function isImageViewable(image) {
  return typeof image?.finestReadyLevel === 'number';
}

/** The overlay's picture, zoomable, under `children`. Other props go to the MapView. */
export default function ImagePane({ overlay, image, style, children, ...mapViewProps }) {
  const { MapView } = useDrivers();
  const { widthPx, heightPx } = overlay;
  const imageProps = useMemo(() => ({ widthPx, heightPx, image }), [widthPx, heightPx, image]);

  return (
    <View style={[styles.pane, style]}>
      {isImageViewable(image) ? (
        <>
          <MapView
            mode="image"
            accessibilityLabel="Overlay image"
            image={imageProps}
            style={styles.pane}
            {...mapViewProps}
          />
          {children}
        </>
      ) : (
        <View aria-live="polite" style={styles.loading}>
          <ActivityIndicator color={colors.textMuted} />
          <AppText variant="label" color={colors.textMuted}>
            Preparing the image…
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small },
});
