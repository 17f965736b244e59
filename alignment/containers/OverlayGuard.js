import { useNavigation } from '@react-navigation/native';

import { useOverlayImage } from '../../storage/overlayImageState.js';
import { useRecords } from '../../storage/recordHooks.js';
import { findOverlay } from '../../storage/recordQueries.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import ModalScreen from '../../ui/ModalScreen.js';
import { isImageViewable } from '../components/ImagePane.js';

function describeUnavailability(overlay, image) {
  if (!overlay) return { title: 'Overlay not found', message: 'It has been deleted or replaced.' };
  if (image?.status === 'missing') {
    return {
      title: 'The image is missing',
      message: 'Its file is no longer on this phone. Restore a backup, or add the image again.',
    };
  }
  if (image?.status === 'failed' && !isImageViewable(image)) {
    return {
      title: 'The image could not be prepared',
      message: 'Free some storage space, then choose Try again in the overlay’s actions.',
    };
  }
  return null;
}

/** Renders `children({ overlay, image })`, or says why the overlay cannot be worked on. */
export default function OverlayGuard({ overlayId, title, children }) {
  const navigation = useNavigation();
  const overlay = useRecords((state) => findOverlay(state, overlayId));
  const image = useOverlayImage(overlayId);
  const unavailability = describeUnavailability(overlay, image);
  if (!unavailability) return children({ overlay, image });

  return (
    <ModalScreen title={title}>
      <EmptyState icon="image-outline" {...unavailability}>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ModalScreen>
  );
}
