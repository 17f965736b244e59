import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDrivers } from '../drivers/DriversContext.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import { colors } from '../ui/theme.js';
import { createOverlayImageStore, OverlayImageContext } from './overlayImageState.js';
import { RecordStoreContext } from './recordHooks.js';
import { openRecordStore } from './recordStore.js';

// Android remounts the app when it recreates the activity, while an import or a restore keeps
// running. A second store over the same storage would delete the chunks of the first.
const storePromisesByDrivers = new WeakMap();

function loadStore(drivers, setResult) {
  if (!storePromisesByDrivers.has(drivers)) {
    storePromisesByDrivers.set(drivers, openRecordStore(drivers));
  }
  return storePromisesByDrivers.get(drivers).then(
    (recordStore) => setResult({ recordStore }),
    (error) => {
      console.warn('Opening the record store failed.', error);
      storePromisesByDrivers.delete(drivers);
      setResult({ error });
    },
  );
}

/** Renders `children` once the records have loaded. */
export default function RecordStoreProvider({ children }) {
  const drivers = useDrivers();
  const [overlayImageStore] = useState(createOverlayImageStore);
  const [{ recordStore, error }, setResult] = useState({});

  useEffect(() => {
    loadStore(drivers, setResult);
  }, [drivers]);

  if (error) {
    const isFull = error.code === 'storageFull';
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={isFull ? error.message : 'Your data could not be opened'}
        message={
          isFull
            ? error.detail
            : 'The phone’s storage did not respond. Nothing has been deleted. If this happens again, restart the phone.'
        }
      >
        <Button label="Try again" onPress={() => loadStore(drivers, setResult)} />
      </EmptyState>
    );
  }
  if (!recordStore) {
    return (
      <ActivityIndicator
        aria-label="Loading your data"
        color={colors.textMuted}
        style={styles.spinner}
      />
    );
  }
  return (
    <RecordStoreContext value={recordStore}>
      <OverlayImageContext value={overlayImageStore}>{children}</OverlayImageContext>
    </RecordStoreContext>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
