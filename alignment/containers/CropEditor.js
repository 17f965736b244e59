import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listImageCorners } from '../../geodesy/transform.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import Button from '../../ui/Button.js';
import HelpButton from '../../ui/HelpButton.js';
import ModalScreen from '../../ui/ModalScreen.js';
import { useDiscardGuard } from '../../ui/useDiscardGuard.js';
import ImagePane from '../components/ImagePane.js';
import StepHeader from '../components/StepHeader.js';
import {
  findCropProblem,
  findNearestCornerIndex,
  isSameOutline,
  moveCorner,
} from '../services/crop.js';

const CORNER_LABELS = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
];

export default function CropEditor({ overlay, image }) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const imageCorners = listImageCorners(overlay);
  const savedCorners = overlay.cropPolygon ?? imageCorners;
  const [corners, setCorners] = useState(savedCorners);
  const [cameraRequest] = useState({ fitPoints: imageCorners });
  const problem = findCropProblem(corners);
  const isWholeImage = isSameOutline(corners, imageCorners);
  const hasChanges = !isSameOutline(corners, savedCorners);
  const finishWith = useDiscardGuard(hasChanges);

  const markers = useMemo(
    () =>
      corners.map((point, index) => ({
        accessibilityLabel: CORNER_LABELS[index],
        id: String(index),
        kind: 'handle',
        point,
        isDraggable: true,
      })),
    [corners],
  );
  const lines = useMemo(
    () => [{ id: 'crop', kind: 'crop', points: corners, isClosed: true }],
    [corners],
  );

  function handleCornerMove(cornerIndex, point) {
    setCorners((current) => moveCorner(current, cornerIndex, point, overlay));
  }

  async function saveAndClose() {
    await recordStore.updateOverlay(overlay.id, {
      cropPolygon: isWholeImage ? undefined : corners,
    });
    navigation.goBack();
  }

  const footer = (
    <>
      <Button
        label="Show all"
        variant="outline"
        isDisabled={isWholeImage}
        onPress={() => setCorners(imageCorners)}
      />
      <Button
        label="Save"
        isDisabled={!hasChanges || problem !== null}
        onPress={() => finishWith(saveAndClose)}
        style={styles.saveButton}
      />
    </>
  );

  return (
    <ModalScreen
      title={`Crop ${overlay.name}`}
      actions={<HelpButton page="alignment" />}
      footer={footer}
    >
      <StepHeader
        title="Drag the four corners"
        advice={problem ?? 'The rest is hidden, not deleted'}
        isError={problem !== null}
      />
      <ImagePane
        overlay={overlay}
        image={image}
        cameraRequest={cameraRequest}
        markers={markers}
        lines={lines}
        onMarkerDrag={(markerId, point) => handleCornerMove(Number(markerId), point)}
        onTap={(point) => handleCornerMove(findNearestCornerIndex(corners, point), point)}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
