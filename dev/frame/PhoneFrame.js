import { useWindowDimensions } from 'react-native';

import { getSafeAreaInsets } from './getSafeAreaInsets.js';

const VERTICAL_MARGIN = 64;

/** Loads this page again in an iframe, so that the app's window has the phone's size. */
export default function PhoneFrame({ width, height }) {
  const insets = getSafeAreaInsets(height);
  const scale = Math.min(1, (useWindowDimensions().height - VERTICAL_MARGIN) / height);
  const hasHomeIndicator = insets.bottom > 0;
  return (
    <div className="phone-slot" style={{ width: width * scale, height: height * scale }}>
      <div
        className="phone"
        style={{ width, height, scale, borderRadius: hasHomeIndicator ? 44 : 6 }}
      >
        <iframe src={window.location.href} title="Groundsheet" />
        <div className="phone-clock" style={{ height: insets.top }} aria-hidden>
          9:41
        </div>
        {hasHomeIndicator && <div className="phone-home-indicator" />}
      </div>
    </div>
  );
}
