import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from './theme.js';

/** A decorative Ionicons glyph. The control around it carries the label. */
export default function Icon({ name, size = 22, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
