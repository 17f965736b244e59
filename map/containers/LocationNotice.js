import { useEffect, useState } from 'react';

import { useLocationStatus } from '../../location/locationHooks.js';
import { LOCATION_STATUS_TEXT } from '../../location/locationStatusText.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import MapNotice from '../../ui/MapNotice.js';

// The sensors restart whenever the tab returns, and a fix usually follows within this time.
const FIX_GRACE_PERIOD_MS = 2500;

function DelayedNotice(noticeProps) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), FIX_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <MapNotice {...noticeProps} />;
}

/** Says why the position is missing or unreliable. `isCompact` leaves out the advice. */
export default function LocationNotice({ isCompact }) {
  const status = useLocationStatus();
  const resolveLocationProblem = useLocationProblemResolver();
  if (status === 'ready') return null;

  const { icon, title, advice, actionLabel } = LOCATION_STATUS_TEXT[status];
  const noticeProps = { icon, title, message: isCompact ? undefined : advice };
  if (!actionLabel) return <DelayedNotice {...noticeProps} />;
  return <MapNotice {...noticeProps} onPress={resolveLocationProblem} />;
}
