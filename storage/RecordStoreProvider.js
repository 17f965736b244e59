import { useEffect, useState } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';
import { createOverlayImageStore, OverlayImageContext } from './overlayImageState.js';
import { RecordStoreContext } from './recordHooks.js';
import { openRecordStore } from './recordStore.js';

/** Renders `children` once the records have loaded. A failure goes to the error boundary. */
export default function RecordStoreProvider({ children }) {
  const drivers = useDrivers();
  const [overlayImageStore] = useState(createOverlayImageStore);
  const [{ recordStore, error }, setResult] = useState({});

  useEffect(() => {
    openRecordStore(drivers).then(
      (openedStore) => setResult({ recordStore: openedStore }),
      (openError) => setResult({ error: openError }),
    );
  }, [drivers]);

  if (error) throw error;
  if (!recordStore) return null;
  return (
    <RecordStoreContext value={recordStore}>
      <OverlayImageContext value={overlayImageStore}>{children}</OverlayImageContext>
    </RecordStoreContext>
  );
}
