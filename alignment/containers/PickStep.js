import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useLocationService } from '../../location/locationHooks.js';
import PlaceSearchPanel from '../../map/components/PlaceSearchPanel.js';
import { useSetting } from '../../storage/recordHooks.js';
import Button from '../../ui/Button.js';
import ModalScreen from '../../ui/ModalScreen.js';
import Notice from '../../ui/Notice.js';
import { colors } from '../../ui/theme.js';
import { isImageViewable } from '../components/ImagePane.js';
import StepHeader from '../components/StepHeader.js';
import { usePaneCamera } from '../hooks/usePaneCamera.js';
import { describeStep, describeViolation } from '../services/alignmentText.js';
import { clampToImage, getPointLabel } from '../services/controlPoints.js';
import {
  createMapCamera,
  createSearchCamera,
  createStartCamera,
  createStreetCamera,
} from '../services/pickCameras.js';
import {
  canGoBack,
  completeStep,
  getCurrentStep,
  returnToPreviousStep,
} from '../services/wizard.js';
import ImagePickPane from './ImagePickPane.js';
import MapPickPane from './MapPickPane.js';

/** Below this window height the pane with the crosshair takes the larger share. */
const SHORT_WINDOW_HEIGHT = 700;

/** One pick of the wizard: the image above, the map below, and a crosshair on one of them. */
export default function PickStep({ overlay, image, wizard, screenProps, onChange }) {
  const { haptics } = useDrivers();
  const { getPosition } = useLocationService();
  const lastMapView = useSetting('lastMapView');
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const [searchOrigin, setSearchOrigin] = useState(null);
  const [mapCenter, setMapCenter] = useState(null);
  const imageViewRef = useRef(null);
  const mapViewRef = useRef(null);

  const { points } = wizard;
  const step = getCurrentStep(wizard);
  const isImageStep = step.side === 'image';
  const violation = useMemo(() => describeViolation(points, overlay), [points, overlay]);
  const getPaneStyle = (side) => isShortWindow && step.side === side && styles.enlargedPane;
  const [mapCamera, requestMapCamera] = usePaneCamera(step, createStepMapCamera);

  function createStepMapCamera(isFirstStep) {
    const pointCamera = createMapCamera(points, step.pointIndex, overlay);
    if (pointCamera) return pointCamera;
    if (isFirstStep) return createStartCamera({ points, position: getPosition(), lastMapView });
    // The chips raise the crosshair above the pane's centre, and the view has to follow it.
    return !isImageStep && mapCenter ? { center: mapCenter } : null;
  }

  async function handlePick(pick) {
    await Promise.all([onChange(completeStep(wizard, pick)), haptics.playSelection()]);
  }

  async function handleCoordinate(coordinate) {
    requestMapCamera(createStreetCamera(coordinate));
    await handlePick(coordinate);
  }

  async function handleSetPoint() {
    const { center } = await (isImageStep ? imageViewRef : mapViewRef).current.getCamera();
    await handlePick(isImageStep ? clampToImage(center, overlay) : center);
  }

  async function handleSearch() {
    setSearchOrigin((await mapViewRef.current.getCamera()).center);
  }

  function handleSearchResult(result) {
    setSearchOrigin(null);
    requestMapCamera(createSearchCamera(result));
  }

  const footer = (
    <>
      {canGoBack(wizard) && (
        <Button
          label="Back"
          variant="outline"
          onPress={() => onChange(returnToPreviousStep(wizard))}
        />
      )}
      <Button
        label={`Set point ${getPointLabel(step.pointIndex)}`}
        isDisabled={isImageStep && !isImageViewable(image)}
        onPress={handleSetPoint}
        style={styles.primaryButton}
      />
    </>
  );

  return (
    <ModalScreen {...screenProps} footer={searchOrigin ? null : footer}>
      <View aria-hidden={searchOrigin !== null} collapsable={false} style={styles.fill}>
        <StepHeader
          {...describeStep(step, overlay)}
          stepIndex={wizard.stepIndex}
          stepCount={wizard.isEditing ? 0 : wizard.steps.length + 1}
        />
        {violation && <Notice {...violation} style={styles.violation} />}
        <ImagePickPane
          ref={imageViewRef}
          overlay={overlay}
          image={image}
          points={points}
          step={step}
          style={getPaneStyle('image')}
        />
        <View style={styles.divider} />
        <MapPickPane
          ref={mapViewRef}
          points={points}
          step={step}
          cameraRequest={mapCamera}
          style={getPaneStyle('map')}
          onCenter={({ lat, lon }) => requestMapCamera({ center: { lat, lon }, isAnimated: true })}
          onCameraChange={({ center }) => setMapCenter(center)}
          onSearch={handleSearch}
          onPick={handleCoordinate}
        />
      </View>
      {searchOrigin && (
        <PlaceSearchPanel
          origin={searchOrigin}
          position={getPosition()}
          onSelect={handleSearchResult}
          onClose={() => setSearchOrigin(null)}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
  fill: { flex: 1 },
  violation: { borderRadius: 0 },
  enlargedPane: { flex: 1.7, minHeight: 160 },
  divider: { height: 3, backgroundColor: colors.primary },
});
