import { computeCorners, computeDistanceToOverlay } from '../../geodesy/transform.js';
import { useOverlayImageStore } from '../../storage/overlayImageState.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { getActiveOverlay, sortOverlays } from '../../storage/recordQueries.js';
import { formatOpacity } from '../../ui/formatOpacity.js';
import OverlayThumbnail from '../../ui/OverlayThumbnail.js';
import { useDialogs } from '../../ui/useDialogs.js';

/** The function lets the user choose the active overlay, which it unhides and brings into view. */
export function useOverlayChooser(camera) {
  const recordStore = useRecordStore();
  const imageStore = useOverlayImageStore();
  const { chooseOption } = useDialogs();

  function listOptions(state) {
    const activeOverlay = getActiveOverlay(state);
    return sortOverlays(state.overlays)
      .filter((overlay) => overlay.transform)
      .map((overlay) => ({
        value: overlay,
        label: overlay.name,
        subtitle: overlay.visible ? `${formatOpacity(overlay.opacity)} opacity` : 'Hidden',
        leading: <OverlayThumbnail image={imageStore.getState()[overlay.id]} size={44} />,
        isSelected: overlay === activeOverlay,
      }));
  }

  return async function chooseOverlay() {
    const options = listOptions(recordStore.getState());
    const overlay = await chooseOption({ title: 'Overlay to adjust', options });
    if (!overlay) return;
    if (!overlay.visible) await recordStore.updateOverlay(overlay.id, { visible: true });
    await recordStore.updateSettings({ activeOverlayId: overlay.id });
    if (computeDistanceToOverlay(overlay, camera.getView()) > 0) {
      camera.showPoints(computeCorners(overlay.transform, overlay));
    }
  };
}
