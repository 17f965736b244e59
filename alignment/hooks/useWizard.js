import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { openTab } from '../../ui/navigation.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { listSavedPoints, saveAlignment, saveDraft } from '../services/alignmentRecords.js';
import { createWizard } from '../services/wizard.js';
import { useAlignmentStore } from './useAlignmentStore.js';

const CLOSE_OPTIONS = [
  {
    value: 'keep',
    icon: 'bookmark-outline',
    label: 'Keep as a draft',
    subtitle: 'Carry on later from Re-align',
  },
  { value: 'discard', icon: 'trash-outline', label: 'Discard changes', isDestructive: true },
];

/** Holds the wizard's state, and writes every change of its points to the overlay's draft. */
export function useWizard(overlay) {
  const navigation = useNavigation();
  const { chooseOption, showToast } = useDialogs();
  const alignmentStore = useAlignmentStore();
  const { recordStore } = alignmentStore;
  const [wizard, setWizard] = useState(() =>
    createWizard(
      overlay.alignmentDraft?.points ?? listSavedPoints(recordStore.getState(), overlay.id),
    ),
  );

  // The state changes first, so that a failed write costs the user no point.
  async function updateWizard(nextWizard) {
    setWizard(nextWizard);
    if (nextWizard.points !== wizard.points) {
      await saveDraft(recordStore, overlay.id, nextWizard.points);
    }
  }

  async function saveAndClose() {
    await saveAlignment(alignmentStore, overlay.id, wizard.points);
    openTab(navigation, 'Map', { focus: { overlayId: overlay.id } });
  }

  async function requestClose() {
    if (overlay.alignmentDraft && overlay.state === 'aligned') {
      const choice = await chooseOption({
        title: 'Leave without saving?',
        message: 'The overlay keeps its saved alignment either way.',
        options: CLOSE_OPTIONS,
      });
      if (choice === null) return;
      if (choice === 'discard') await saveDraft(recordStore, overlay.id, []);
    } else if (overlay.alignmentDraft) {
      showToast({ message: 'Your points are kept as a draft' });
    }
    navigation.goBack();
  }

  return { wizard, updateWizard, saveAndClose, requestClose };
}
