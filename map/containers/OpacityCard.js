import { StyleSheet, View } from 'react-native';

import { useOverlayImage } from '../../storage/overlayImageState.js';
import AppText from '../../ui/AppText.js';
import { formatOpacity } from '../../ui/formatOpacity.js';
import Icon from '../../ui/Icon.js';
import OpacitySlider from '../../ui/OpacitySlider.js';
import OverlayThumbnail from '../../ui/OverlayThumbnail.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, mapShadow, radii, sizes, spacing } from '../../ui/theme.js';
import { useOverlayChooser } from '../hooks/useOverlayChooser.js';

/** The opacity slider of the active overlay. `preview` is the result of useOpacityPreview. */
export default function OpacityCard({ overlay, preview, camera, onHeightChange }) {
  const chooseOverlay = useOverlayChooser(camera);
  const image = useOverlayImage(overlay.id);
  const opacity = preview.getOpacity(overlay);

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + spacing.mapEdge)}
      style={styles.card}
    >
      <OverlayThumbnail image={image} size={46} />
      <View style={styles.controls}>
        <View style={styles.titleRow}>
          <PressableSurface
            label="Choose overlay"
            accessibilityHint={overlay.name}
            onPress={chooseOverlay}
            style={styles.chooser}
          >
            <AppText variant="chip" color={mapColors.text} numberOfLines={1} style={styles.name}>
              {overlay.name}
            </AppText>
            <Icon name="chevron-down" size={16} color={mapColors.textMuted} />
          </PressableSurface>
          <AppText variant="label" color={mapColors.textMuted} isTabular>
            {formatOpacity(opacity)}
          </AppText>
        </View>
        <OpacitySlider
          label="Overlay opacity"
          value={opacity}
          isOnMap
          onChange={(value) => preview.previewOpacity(overlay.id, value)}
          onCommit={(value) => preview.saveOpacity(overlay.id, value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.mapEdge,
    right: spacing.mapEdge,
    bottom: spacing.mapEdge,
    paddingHorizontal: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
  controls: { flex: 1 },
  // The slider's touch area overlaps the empty lower edge of this row.
  titleRow: {
    marginBottom: -16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  chooser: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
});
