import { StyleSheet } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, sizes } from '../../ui/theme.js';

/** A muted line of a map sheet that acts when pressed. `icon` follows the text. */
export default function SheetDetailButton({ text, icon, color = mapColors.textMuted, ...props }) {
  return (
    <PressableSurface accessibilityHint={text} style={styles.button} {...props}>
      <AppText variant="label" color={color} numberOfLines={2} isTabular style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={15} color={color} />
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
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
