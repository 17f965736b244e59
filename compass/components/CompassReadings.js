import { StyleSheet } from 'react-native';
import { computeDeclination } from '../../geodesy/declination.js';
import { formatDeclination } from '../../geodesy/units.js';
import Reading from '../../location/Reading.js';
import ReadingRow from '../../location/ReadingRow.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { colors } from '../../ui/theme.js';
import HeadingReading from './HeadingReading.js';

const NORTH_NAMES = { true: 'True north', magnetic: 'Magnetic north' };

export default function CompassReadings({ position, guidance, northOffsetDeg }) {
  const { formatAccuracy, formatBearing, northLabel } = useFormatters();
  const declinationText =
    position && ` · declination ${formatDeclination(computeDeclination(position, new Date()))}`;

  return (
    <>
      <ReadingRow>
        <Reading
          label={`Bearing, ${northLabel}`}
          value={guidance && formatBearing(guidance.azimuthDeg, position)}
        />
        <HeadingReading northOffsetDeg={northOffsetDeg} />
        <Reading label="GPS accuracy" value={position && formatAccuracy(position.accuracyM)} />
      </ReadingRow>
      <AppText variant="label" color={colors.textMuted} isCentered style={styles.caption}>
        {NORTH_NAMES[northLabel]}
        {declinationText}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 2 },
});
