import CropEditor from './containers/CropEditor.js';
import OverlayGate from './containers/OverlayGate.js';

export default function CropModal({ route }) {
  return (
    <OverlayGate overlayId={route.params.overlayId} title="Crop">
      {(overlayProps) => <CropEditor {...overlayProps} />}
    </OverlayGate>
  );
}
