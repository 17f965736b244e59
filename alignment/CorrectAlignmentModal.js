import { useState } from 'react';

import HelpButton from '../ui/HelpButton.js';
import CorrectionPickStep from './containers/CorrectionPickStep.js';
import CorrectionPreviewStep from './containers/CorrectionPreviewStep.js';
import OverlayGuard from './containers/OverlayGuard.js';

const TITLE = 'I am here';

/** Adds the user's position as a control point of an aligned overlay. */
export default function CorrectAlignmentModal({ route }) {
  const [newPoint, setNewPoint] = useState(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const screenProps = { title: TITLE, actions: <HelpButton page="alignment" /> };

  function handlePick(point) {
    setNewPoint(point);
    setIsPreviewing(true);
  }

  return (
    <OverlayGuard overlayId={route.params.overlayId} title={TITLE}>
      {(overlayProps) =>
        isPreviewing ? (
          <CorrectionPreviewStep
            {...overlayProps}
            newPoint={newPoint}
            screenProps={screenProps}
            onBack={() => setIsPreviewing(false)}
          />
        ) : (
          <CorrectionPickStep
            {...overlayProps}
            previousPoint={newPoint}
            screenProps={screenProps}
            onPick={handlePick}
          />
        )
      }
    </OverlayGuard>
  );
}
