import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../storage/useFormatters.js';
import Button from '../../ui/Button.js';
import ModalScreen from '../../ui/ModalScreen.js';
import Notice from '../../ui/Notice.js';
import { spacing } from '../../ui/theme.js';
import { useBackHandler } from '../../ui/useBackHandler.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { useDiscardGuard } from '../../ui/useDiscardGuard.js';
import OverlayPreviewPane from '../components/OverlayPreviewPane.js';
import { useAlignmentStore } from '../hooks/useAlignmentStore.js';
import { listSavedPoints, replaceSavedPoints } from '../services/alignmentRecords.js';
import { describeCorrection, planCorrection } from '../services/correction.js';
import { createMapCamera } from '../services/pickCameras.js';

/** Shows the alignment with `newPoint` added, and saves it with a way to undo. */
export default function CorrectionPreviewStep({ overlay, image, newPoint, screenProps, onBack }) {
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { formatLength } = useFormatters();
  const alignmentStore = useAlignmentStore();
  // Fixed at mount: saving changes the records while this screen is still sliding away.
  const [original] = useState(() => ({
    overlay,
    savedPoints: listSavedPoints(alignmentStore.recordStore.getState(), overlay.id),
  }));
  const [isTranslated, setIsTranslated] = useState(false);
  const correction = useMemo(
    () => planCorrection({ ...original, newPoint, isTranslated }),
    [original, newPoint, isTranslated],
  );
  const [cameraRequest] = useState(() =>
    createMapCamera(correction.points, correction.points.length - 1, overlay),
  );
  const finishWith = useDiscardGuard(true);
  useBackHandler(true, onBack);

  async function saveCorrection() {
    await replaceSavedPoints(alignmentStore, overlay.id, correction.points);
    showToast({
      message: 'Alignment corrected',
      actionLabel: 'Undo',
      onAction: () => replaceSavedPoints(alignmentStore, overlay.id, original.savedPoints),
    });
    navigation.goBack();
  }

  const footer = (
    <>
      <Button label="Back" variant="outline" onPress={onBack} />
      {correction.isOutlier ? (
        <Button
          label="Move whole overlay"
          onPress={() => setIsTranslated(true)}
          style={styles.primaryButton}
        />
      ) : (
        <Button
          label="Save"
          isDisabled={Boolean(correction.analysis.error)}
          onPress={() => finishWith(saveCorrection)}
          style={styles.primaryButton}
        />
      )}
    </>
  );

  return (
    <ModalScreen {...screenProps} footer={footer}>
      <OverlayPreviewPane
        overlay={overlay}
        image={image}
        points={correction.points}
        analysis={correction.analysis}
        cameraRequest={cameraRequest}
      />
      <Notice
        isFlat
        {...describeCorrection(correction, { overlay, formatLength })}
        style={styles.summary}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
  summary: { paddingHorizontal: spacing.page },
});
