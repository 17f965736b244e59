import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import Icon from './Icon.js';
import { colors, mapColors, radii } from './theme.js';

export const THUMBNAIL_SIDE = 64;

/** @param {{ image?: import('../storage/overlayImageState.js').OverlayImage, size?: number }} props */
export default function OverlayThumbnail({ image, size = THUMBNAIL_SIDE }) {
  const frameStyle = { width: size, height: size, borderRadius: radii.control };
  if (image?.thumbnailUri) {
    return (
      <Image aria-hidden source={{ uri: image.thumbnailUri }} style={[frameStyle, styles.paper]} />
    );
  }
  const isLoading = !image || image.status === 'building';
  return (
    <View aria-hidden style={[frameStyle, styles.empty]}>
      {isLoading ? (
        <ActivityIndicator color={colors.textMuted} />
      ) : (
        <Icon name="alert-circle-outline" size={28} color={colors.error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Dark lines on a transparent image would vanish on the dark page.
  paper: { backgroundColor: mapColors.paper },
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
});
