import { formatBearing } from '../../geodesy/units.js';
import { useHeadingState } from '../../location/locationHooks.js';
import Reading from '../../location/Reading.js';

/** Re-renders only when the whole degree that it shows changes. */
export default function HeadingReading({ northOffsetDeg }) {
  const source = useHeadingState((state) => state.source);
  const value = useHeadingState(({ headingDeg }) =>
    headingDeg === null ? null : formatBearing(headingDeg - northOffsetDeg),
  );
  return <Reading label={source === 'course' ? 'GPS course' : 'Heading'} value={value} />;
}
