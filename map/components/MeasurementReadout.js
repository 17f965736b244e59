import { StyleSheet, View } from 'react-native';

import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { colors, mapColors, spacing } from '../../ui/theme.js';
import BearingArrow from '../containers/BearingArrow.js';

/** The distance and initial bearing from `from` to `to`. */
export default function MeasurementReadout({ from, to, camera }) {
  const { formatLength, formatBearing, northLabel } = useFormatters();
  const azimuthDeg = computeBearing(from, to);
  return (
    <View style={styles.row}>
      <AppText variant="value" color={mapColors.text} isTabular>
        {formatLength(computeDistance(from, to))}
      </AppText>
      <View style={styles.bearing}>
        <BearingArrow camera={camera} azimuthDeg={azimuthDeg} />
        <AppText variant="section" color={colors.primary} isTabular>
          {formatBearing(azimuthDeg, from)}
          <AppText variant="label" color={mapColors.textMuted}>
            {` ${northLabel}`}
          </AppText>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
