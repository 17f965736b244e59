import { useMemo, useState } from 'react';

import { useRecordStore } from '../../storage/recordHooks.js';
import { useMapOverlays } from './useMapOverlays.js';

/** The map's overlays with the opacity that is being dragged. Only `saveOpacity` writes. */
export function useOpacityPreview() {
  const recordStore = useRecordStore();
  const savedOverlays = useMapOverlays();
  const [draft, setDraft] = useState(null);

  const overlays = useMemo(
    () =>
      savedOverlays.map((overlay) =>
        overlay.id === draft?.id ? { ...overlay, opacity: draft.opacity } : overlay,
      ),
    [savedOverlays, draft],
  );

  async function saveOpacity(id, opacity) {
    const finalDraft = { id, opacity };
    setDraft(finalDraft);
    try {
      await recordStore.updateOverlay(id, { opacity });
    } finally {
      // A drag that began during the write keeps its own draft.
      setDraft((current) => (current === finalDraft ? null : current));
    }
  }

  return {
    overlays,
    getOpacity: (overlay) => (overlay.id === draft?.id ? draft : overlay).opacity,
    previewOpacity: (id, opacity) => setDraft({ id, opacity }),
    saveOpacity,
  };
}
