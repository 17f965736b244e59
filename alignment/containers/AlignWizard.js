import HelpButton from '../../ui/HelpButton.js';
import { useAsyncAction } from '../../ui/useAsyncAction.js';
import { useBackHandler } from '../../ui/useBackHandler.js';
import { useWizard } from '../hooks/useWizard.js';
import { canGoBack, getCurrentStep, returnToPreviousStep } from '../services/wizard.js';
import PickStep from './PickStep.js';
import PreviewStep from './PreviewStep.js';

export default function AlignWizard({ overlay, image }) {
  const { wizard, updateWizard, saveAndClose, requestClose } = useWizard(overlay);
  const handleBack = useAsyncAction(() =>
    canGoBack(wizard) ? updateWizard(returnToPreviousStep(wizard)) : requestClose(),
  );
  useBackHandler(true, handleBack);

  const stepProps = {
    overlay,
    image,
    wizard,
    onChange: updateWizard,
    screenProps: {
      title: `Align ${overlay.name}`,
      actions: <HelpButton page="alignment" />,
      onClose: requestClose,
    },
  };
  return getCurrentStep(wizard) ? (
    <PickStep {...stepProps} />
  ) : (
    <PreviewStep {...stepProps} onSave={saveAndClose} />
  );
}
