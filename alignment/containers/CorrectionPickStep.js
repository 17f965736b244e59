import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { computeDistanceToOverlay, unprojectCoordinate } from '../../geodesy/transform.js';
import { useLocationService, useLocationTracking } from '../../location/locationHooks.js';
import { usePositionCapture } from '../../location/usePositionCapture.js';
import Button from '../../ui/Button.js';
import ModalScreen from '../../ui/ModalScreen.js';
import Crosshair from '../components/Crosshair.js';
import ImagePane, { isImageViewable } from '../components/ImagePane.js';
import StepHeader from '../components/StepHeader.js';
import { clampToImage } from '../services/controlPoints.js';
import { createImageCamera } from '../services/pickCameras.js';

function locateOnImage(overlay, position) {
  const isOnOverlay = position && computeDistanceToOverlay(overlay, position) === 0;
  return isOnOverlay ? unprojectCoordinate(overlay.transform, position) : undefined;
}

/** Opens at `previousPoint`, or where the alignment puts the user. `onPick` gets a control point. */
export default function CorrectionPickStep({ overlay, image, previousPoint, screenProps, onPick }) {
  const { haptics } = useDrivers();
  const { getPosition } = useLocationService();
  const capturePosition = usePositionCapture();
  const imageViewRef = useRef(null);
  const [cameraRequest, setCameraRequest] = useState(() =>
    createImageCamera(previousPoint ?? locateOnImage(overlay, getPosition()), overlay),
  );
  useLocationTracking();

  async function handleConfirm() {
    const { center } = await imageViewRef.current.getCamera();
    const position = await capturePosition({ title: 'Stand still for a moment' });
    if (!position) return;
    onPick({ ...clampToImage(center, overlay), ...position });
    await haptics.playSelection();
  }

  const footer = (
    <Button
      label="I am here"
      isDisabled={!isImageViewable(image)}
      onPress={handleConfirm}
      style={styles.primaryButton}
    />
  );

  return (
    <ModalScreen {...screenProps} footer={footer}>
      <StepHeader
        title="Show where you really are"
        advice="Put the cross where you stand"
        stepIndex={0}
        stepCount={2}
      />
      <ImagePane
        ref={imageViewRef}
        overlay={overlay}
        image={image}
        cameraRequest={cameraRequest}
        onTap={(point) =>
          setCameraRequest({ center: clampToImage(point, overlay), isAnimated: true })
        }
      >
        <Crosshair />
      </ImagePane>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
