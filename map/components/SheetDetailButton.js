import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, sizes } from '../../ui/theme.js';

/**
 * A muted line of a map sheet that acts when pressed: `prefix`, `text`, then `icon`. A narrow line
 * wraps after the prefix, which keeps a coordinate in one piece.
 */
export default function SheetDetailButton({
  prefix,
  text,
  icon,
  color = mapColors.textMuted,
  ...surfaceProps
}) {
  return (
    <PressableSurface
      accessibilityHint={[prefix, text].filter(Boolean).join(', ')}
      style={styles.button}
      {...surfaceProps}
    >
      {prefix && <AppText variant="label" color={color}>{`${prefix} ·`}</AppText>}
      <View style={styles.value}>
        <AppText variant="label" color={color} numberOfLines={2} isTabular style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} size={15} color={color} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without spacing the lines apart.
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: -10,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 4,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
