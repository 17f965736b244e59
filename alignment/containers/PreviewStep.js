import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { analyzeAlignment, MAX_CONTROL_POINT_COUNT } from '../../geodesy/transform.js';
import { useFormatters } from '../../storage/useFormatters.js';
import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import ModalScreen from '../../ui/ModalScreen.js';
import Notice from '../../ui/Notice.js';
import { colors, radii, sizes, spacing } from '../../ui/theme.js';
import { useAsyncAction } from '../../ui/useAsyncAction.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { useTextWidth } from '../../ui/useTextWidth.js';
import OverlayPreviewPane from '../components/OverlayPreviewPane.js';
import PointList from '../components/PointList.js';
import { usePaneCamera } from '../hooks/usePaneCamera.js';
import { describeAlignment } from '../services/alignmentText.js';
import { getPointLabel } from '../services/controlPoints.js';
import { createPreviewCamera } from '../services/pickCameras.js';
import {
  canGoBack,
  createWizard,
  returnToPreviousStep,
  removePoint,
  startAddingPoint,
  startMovingPoint,
} from '../services/wizard.js';

// Below this width, "Add point" fits on one line only without its icon.
const MIN_ADD_ICON_WIDTH = 320;

const MOVE_OPTIONS = [
  { value: 'image', icon: 'image-outline', label: 'Move on the image' },
  { value: 'map', icon: 'map-outline', label: 'Move on the map' },
];
const REMOVE_OPTION = {
  value: 'remove',
  icon: 'trash-outline',
  label: 'Remove point',
  isDestructive: true,
};

/** The last step of the wizard: the overlay on the map, how well it fits, and its points. */
export default function PreviewStep({ overlay, image, wizard, screenProps, onChange, onSave }) {
  const { chooseOption, confirm } = useDialogs();
  const formatters = useFormatters();
  const { points } = wizard;
  const { widthPx, heightPx } = overlay;
  const analysis = useMemo(
    () => analyzeAlignment(points, { widthPx, heightPx }),
    [points, widthPx, heightPx],
  );
  const [cameraRequest] = usePaneCamera(points, () =>
    createPreviewCamera(points, analysis.transform, overlay),
  );
  const { formatLength, formatCoordinates } = formatters;

  const handlePointPress = useAsyncAction(async (pointIndex) => {
    const choice = await chooseOption({
      title: `Point ${getPointLabel(pointIndex)}`,
      message: formatCoordinates(points[pointIndex]),
      options: points.length > 2 ? [...MOVE_OPTIONS, REMOVE_OPTION] : MOVE_OPTIONS,
    });
    if (choice === 'remove') await onChange(removePoint(wizard, pointIndex));
    else if (choice) await onChange(startMovingPoint(wizard, { pointIndex, side: choice }));
  });

  async function handleStartOver() {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message: `You pick new points in place of these ${points.length}. A saved alignment stays until you save again.`,
      confirmLabel: 'Start over',
    });
    if (isConfirmed) await onChange(createWizard([]));
  }

  const hasAddIcon = useTextWidth() >= MIN_ADD_ICON_WIDTH;
  const footer = (
    <>
      {canGoBack(wizard) && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => onChange(returnToPreviousStep(wizard))}
          style={styles.backButton}
        />
      )}
      <Button
        label="Add point"
        icon={hasAddIcon && 'add'}
        variant="outline"
        isDisabled={points.length >= MAX_CONTROL_POINT_COUNT}
        onPress={() => onChange(startAddingPoint(wizard))}
        style={styles.addButton}
      />
      <Button
        label="Save"
        isDisabled={Boolean(analysis.error)}
        onPress={onSave}
        style={styles.primaryButton}
      />
    </>
  );

  return (
    <ModalScreen {...screenProps} footer={footer}>
      <OverlayPreviewPane
        overlay={overlay}
        image={image}
        points={points}
        analysis={analysis}
        cameraRequest={cameraRequest}
        onMarkerPress={(markerId) => handlePointPress(Number(markerId))}
      />
      <View style={styles.panel}>
        <ScrollView alwaysBounceVertical={false}>
          <Notice
            isFlat
            {...describeAlignment(analysis, { points, overlay, formatLength })}
            style={styles.summary}
          />
          <PointList
            points={points}
            analysis={analysis}
            formatters={formatters}
            onPointPress={handlePointPress}
          />
          <Button label="Start over" variant="link" isCompact onPress={handleStartOver} />
        </ScrollView>
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
  panel: { maxHeight: '45%' },
  summary: { paddingHorizontal: spacing.page, paddingBottom: spacing.small },
  backButton: {
    width: sizes.button,
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  addButton: { flexShrink: 1, maxWidth: '48%', paddingHorizontal: spacing.medium },
});
