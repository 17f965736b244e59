import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import PressableSurface from './PressableSurface.js';
import { mapColors, radii, sizes, spacing } from './theme.js';

/** A cream notice over the map. With `onPress` it is a button. */
export default function MapNotice({ icon, title, message, onPress, style }) {
  const content = (
    <>
      <Icon name={icon} size={19} color={mapColors.noticeText} />
      <View style={styles.text}>
        <AppText variant="chip" color={mapColors.noticeText}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="label" color={mapColors.noticeText}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={[styles.notice, style]}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      label={[title, message].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.notice, styles.pressable, style]}
    >
      {content}
      <Icon name="chevron-forward" size={16} color={mapColors.noticeText} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderWidth: 1,
    borderColor: mapColors.noticeBorder,
    borderRadius: radii.control,
    backgroundColor: mapColors.noticeSurface,
  },
  pressable: { minHeight: sizes.touchTarget },
  text: { flexShrink: 1 },
});
