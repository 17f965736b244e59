import { useRouteParam } from '../ui/navigation.js';
import { useDialogs } from '../ui/useDialogs.js';
import AlignWizard from './containers/AlignWizard.js';
import OverlayGuard from './containers/OverlayGuard.js';

/** Route parameters: `overlayId`, and a `notice` that says why a file did not align itself. */
export default function AlignModal({ route }) {
  const { overlayId } = route.params;
  const { showMessage } = useDialogs();
  useRouteParam('notice', (message) =>
    showMessage({ tone: 'info', title: 'Align this map by hand', message }),
  );

  return (
    <OverlayGuard overlayId={overlayId} title="Align">
      {(overlayProps) => <AlignWizard key={overlayId} {...overlayProps} />}
    </OverlayGuard>
  );
}
