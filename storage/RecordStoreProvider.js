import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDrivers } from '../drivers/DriversContext.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import { colors } from '../ui/theme.js';
import { createOverlayImageStore, OverlayImageContext } from './overlayImageState.js';
import { RecordStoreContext } from './recordHooks.js';
import { openRecordStore } from './recordStore.js';

function loadStore(drivers, setResult) {
  return openRecordStore(drivers).then(
    (recordStore) => setResult({ recordStore }),
    (error) => {
      console.warn('Opening the record store failed.', error);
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
