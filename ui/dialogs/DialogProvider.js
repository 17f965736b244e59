import { useState } from 'react';
import { useStore } from 'zustand';

import DialogHost from './DialogHost.js';
import { createDialogStore, DialogStoreContext } from './dialogStore.js';

/** Owns the dialog state, and shows dialogs itself while no screen is mounted. */
export default function DialogProvider({ children }) {
  const [dialogStore] = useState(createDialogStore);
  const hasScreenHost = useStore(dialogStore.store, (state) => state.screenHostCount > 0);
  return (
    <DialogStoreContext value={dialogStore}>
      <DialogHost isActive={!hasScreenHost}>{children}</DialogHost>
    </DialogStoreContext>
  );
}
