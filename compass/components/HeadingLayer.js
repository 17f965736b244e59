import { SMOOTHING_INTERVAL_MS } from '../../location/createHeadingTracker.js';
import { useHeadingDeg } from '../../location/locationHooks.js';
import RotatingLayer from './RotatingLayer.js';

/** Keeps the top of its children towards true north. They do not re-render as the phone turns. */
export default function HeadingLayer({ children }) {
  const headingDeg = useHeadingDeg() ?? 0;
  return (
    <RotatingLayer angleDeg={-headingDeg} durationMs={2 * SMOOTHING_INTERVAL_MS}>
      {children}
    </RotatingLayer>
  );
}
