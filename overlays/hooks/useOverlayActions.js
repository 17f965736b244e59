import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useOverlayImageStore } from '../../storage/overlayImageState.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { createOverlayActions } from '../services/overlayActions.js';

/** The result keeps its identity, so that a change to one overlay renders one row. */
export function useOverlayActions() {
  const navigation = useNavigation();
  const drivers = useDrivers();
  const recordStore = useRecordStore();
  const imageStore = useOverlayImageStore();
  const dialogs = useDialogs();
  return useMemo(
    () => createOverlayActions({ navigation, drivers, recordStore, imageStore, dialogs }),
    [navigation, drivers, recordStore, imageStore, dialogs],
  );
}
