import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors, radii } from '../../ui/theme.js';
import { DRAWINGS } from './drawings.js';

export default function HelpIllustration({ name, description }) {
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 140">
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    height: 156,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
