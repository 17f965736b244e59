import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { averageFixes } from '../geodesy/averaging.js';
import { computeDistance } from '../geodesy/greatCircle.js';
import { useFormatters } from '../storage/useFormatters.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import DialogCard from '../ui/dialogs/DialogCard.js';
import Notice from '../ui/Notice.js';
import { colors, spacing } from '../ui/theme.js';
import { useWakeLock } from '../ui/useWakeLock.js';
import FixScatterPlot from './FixScatterPlot.js';
import { useLocationStatus, useLocationTracking } from './locationHooks.js';
import { LOCATION_STATUS_TEXT } from './locationStatusText.js';
import Reading from './Reading.js';
import ReadingRow from './ReadingRow.js';
import { useCollectedFixes } from './useCollectedFixes.js';

/** A fix this many times its own accuracy from the average is unlikely to be noise. */
const MOVEMENT_ACCURACY_FACTOR = 3;
const PLOT_WINDOW_HEIGHT_SHARE = 0.16;

function findNoticeProps({ status, fixes, average, clearFixes }) {
  if (status !== 'ready') {
    // Before the first fix, a stale position from earlier is not used either.
    const shownStatus = status === 'stale' && !average ? 'searching' : status;
    const { icon, title, advice } = LOCATION_STATUS_TEXT[shownStatus];
    return { tone: shownStatus === 'searching' ? 'info' : 'warning', icon, title, message: advice };
  }
  const latestFix = fixes.at(-1);
  const hasMoved =
    computeDistance(average, latestFix) > MOVEMENT_ACCURACY_FACTOR * latestFix.accuracyM;
  return hasMoved
    ? {
        icon: 'walk-outline',
        title: 'You have moved',
        actionLabel: 'Restart',
        onAction: clearFixes,
      }
    : null;
}

/** Calls `onClose` with `{ lat, lon, accuracyM }`, or with null when the user cancels. */
export default function AveragingDialog({ title, onClose }) {
  const { formatAccuracy, formatCoordinates, formatLength } = useFormatters();
  const plotSize = Math.round(useWindowDimensions().height * PLOT_WINDOW_HEIGHT_SHARE);
  const status = useLocationStatus();
  const { fixes, clearFixes } = useCollectedFixes();
  const average = fixes.length > 0 ? averageFixes(fixes) : null;
  const noticeProps = findNoticeProps({ status, fixes, average, clearFixes });
  const handleCancel = () => onClose(null);
  const handleUse = () =>
    onClose({ lat: average.lat, lon: average.lon, accuracyM: average.accuracyM });

  useLocationTracking();
  useWakeLock(true);

  return (
    <DialogCard
      title={title}
      message={noticeProps ? null : 'Use it now, or stand still for a better result.'}
      actions={
        <>
          <Button label="Use this position" isDisabled={!average} onPress={handleUse} />
          <Button label="Cancel" variant="link" onPress={handleCancel} />
        </>
      }
    >
      {noticeProps && <Notice {...noticeProps} />}
      <View style={styles.plot}>
        <FixScatterPlot fixes={fixes} average={average} size={plotSize} />
        {average && (
          <AppText variant="chip" isTabular isCentered>
            {formatCoordinates(average)}
          </AppText>
        )}
      </View>
      <ReadingRow style={styles.readings}>
        <Reading label="Samples" value={String(fixes.length)} />
        <Reading label="Spread" value={fixes.length > 1 ? formatLength(average.spreadM) : null} />
        <Reading label="Accuracy" value={average && formatAccuracy(average.accuracyM)} />
      </ReadingRow>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  plot: { paddingVertical: 4, alignItems: 'center', gap: spacing.small },
  readings: { backgroundColor: colors.inset },
});
