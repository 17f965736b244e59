import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { computeDistance } from '../../geodesy/greatCircle.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import IconButton from '../../ui/IconButton.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, mapColors, mapShadow, radii, sizes, spacing } from '../../ui/theme.js';
import { useMapPosition } from '../hooks/useMapPosition.js';

/** The navigation target and its distance. It opens the compass. */
export default function NavigationCard({ target }) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const { formatLength } = useFormatters();
  const position = useMapPosition();
  const distanceText = position ? formatLength(computeDistance(position, target)) : undefined;

  return (
    <View style={styles.card}>
      <PressableSurface
        label={`Compass to ${target.name}`}
        accessibilityHint={distanceText}
        onPress={() => navigation.navigate('Compass', { waypointId: target.id })}
        style={styles.target}
      >
        <Icon name="compass" size={24} color={colors.primary} />
        <View style={styles.text}>
          {distanceText && (
            <AppText variant="rowTitle" color={mapColors.text} isTabular>
              {distanceText}
            </AppText>
          )}
          <AppText variant="label" color={mapColors.textMuted} numberOfLines={1}>
            To {target.name}
          </AppText>
        </View>
      </PressableSurface>
      <IconButton
        icon="close"
        label="Stop navigating"
        size={20}
        color={mapColors.textMuted}
        onPress={() => recordStore.updateSettings({ navTargetId: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
  target: {
    flexShrink: 1,
    minHeight: sizes.button,
    paddingLeft: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  text: { flexShrink: 1, paddingVertical: 4 },
});
