import { useLocationStatus, usePosition } from '../../location/locationHooks.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { colors } from '../../ui/theme.js';
import { describeOverlay } from '../services/overlayStatus.js';

/** The only part of a row that a GPS fix renders again. */
export default function OverlayStatusText({ overlay, image }) {
  const { formatLength } = useFormatters();
  const lastPosition = usePosition();
  const position = useLocationStatus() === 'ready' ? lastPosition : null;
  const hasProblem = image?.status === 'missing' || image?.status === 'failed';
  return (
    <AppText variant="label" color={hasProblem ? colors.error : colors.textMuted}>
      {describeOverlay(overlay, { image, position, formatLength })}
    </AppText>
  );
}
