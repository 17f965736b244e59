import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../ui/theme.js';

/** The heights of the Map tab's parts, and the `padding` of MapView that they cover. */
export function useMapLayout(hasPanel) {
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height - sizes.tabBar - insets.bottom;
  const [measuredPanelHeight, setMeasuredPanelHeight] = useState(0);
  const panelHeight = hasPanel ? measuredPanelHeight : 0;
  const controlsTop = insets.top + spacing.small;
  const padding = useMemo(
    () => ({ top: controlsTop + sizes.button, bottom: panelHeight }),
    [controlsTop, panelHeight],
  );
  return {
    mapHeight,
    panelHeight,
    controlsTop,
    padding,
    onPanelHeightChange: setMeasuredPanelHeight,
  };
}
