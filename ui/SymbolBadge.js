import IconBadge from './IconBadge.js';
import { symbolStyles } from './theme.js';

const TINT_ALPHA_HEX = '26';

/** A waypoint's symbol in a tinted circle. */
export default function SymbolBadge({ symbol, size }) {
  const { icon, color } = symbolStyles[symbol];
  return (
    <IconBadge icon={icon} color={color} backgroundColor={color + TINT_ALPHA_HEX} size={size} />
  );
}
