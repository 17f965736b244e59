import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../ui/theme.js';

/** The heights of the Map tab's parts, and the `padding` of MapView that they cover. */
export function useMapLayout({ hasSheet, hasOpacityCard }) {
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height - sizes.tabBar - insets.bottom;
  const [measuredPanelHeight, setMeasuredPanelHeight] = useState(0);
  const panelHeight = hasSheet || hasOpacityCard ? measuredPanelHeight : 0;
  const controlsTop = insets.top + spacing.small;
  const [noticesHeight, setNoticesHeight] = useState(0);
  // A sheet leaves so little of the map that the notices would cover its centre.
  const top = controlsTop + sizes.button + (hasSheet ? noticesHeight : 0);
  const padding = useMemo(() => ({ top, bottom: panelHeight }), [top, panelHeight]);
  return {
    mapHeight,
    panelHeight,
    controlsTop,
    padding,
    onPanelHeightChange: setMeasuredPanelHeight,
    onNoticesHeightChange: setNoticesHeight,
  };
}
