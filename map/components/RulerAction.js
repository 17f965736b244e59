import { StyleSheet } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, radii, sizes } from '../../ui/theme.js';

/** An icon above a caption, so that four fit across the narrowest phone. */
export default function RulerAction({ icon, caption, label = caption, ...surfaceProps }) {
  return (
    <PressableSurface label={label} style={styles.button} {...surfaceProps}>
      <Icon name={icon} size={20} color={mapColors.text} />
      <AppText variant="badge" color={mapColors.text} isCentered>
        {caption}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    backgroundColor: mapColors.secondary,
  },
});
