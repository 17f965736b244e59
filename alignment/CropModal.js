import CropEditor from './containers/CropEditor.js';
import OverlayGuard from './containers/OverlayGuard.js';

export default function CropModal({ route }) {
  return (
    <OverlayGuard overlayId={route.params.overlayId} title="Crop">
      {(overlayProps) => <CropEditor {...overlayProps} />}
    </OverlayGuard>
  );
}
