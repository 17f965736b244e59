import { useRouteParam } from '../ui/navigation.js';
import { useDialogs } from '../ui/useDialogs.js';
import AlignWizard from './containers/AlignWizard.js';
import OverlayGate from './containers/OverlayGate.js';

/** Route parameters: `overlayId`, and a `notice` that says why a file did not align itself. */
export default function AlignModal({ route }) {
  const { overlayId } = route.params;
  const { showMessage } = useDialogs();
  useRouteParam('notice', (message) =>
    showMessage({ tone: 'info', title: 'Align this map by hand', message }),
  );

  return (
    <OverlayGate overlayId={overlayId} title="Align">
      {(overlayProps) => <AlignWizard key={overlayId} {...overlayProps} />}
    </OverlayGate>
  );
}
