import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Icon from '../../ui/Icon.js';
import { mapColors, sizes, spacing } from '../../ui/theme.js';

export default function MapFailure({ failure, padding, onReload }) {
  return (
    <ScrollView
      style={[styles.panel, { paddingTop: padding.top, paddingBottom: padding.bottom }]}
      contentContainerStyle={styles.content}
    >
      <Icon name="map-outline" size={40} color={mapColors.textMuted} />
      <AppText role="heading" variant="section" color={mapColors.text} isCentered>
        {failure.message}
      </AppText>
      <AppText color={mapColors.noticeText} isCentered>
        {failure.detail}
      </AppText>
      <Button label="Reload map" icon="refresh" style={styles.button} onPress={onReload} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: mapColors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.page,
    // Clears the column of buttons that floats over the map.
    paddingHorizontal: sizes.button + 2 * spacing.mapEdge,
  },
  button: { marginTop: spacing.small },
});
