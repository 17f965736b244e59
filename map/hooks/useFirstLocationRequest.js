import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useLocationService, useLocationStatus } from '../../location/locationHooks.js';
import { useDialogs } from '../../ui/useDialogs.js';

/** Shows the system's permission prompt once in a run, if the user has never answered it. */
export function useFirstLocationRequest() {
  const { requestAccess } = useLocationService();
  const { showError } = useDialogs();
  const isUndetermined = useLocationStatus() === 'undetermined';
  const isFocused = useIsFocused();
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (!isUndetermined || !isFocused || hasAskedRef.current) return;
    hasAskedRef.current = true;
    requestAccess().catch(showError);
  }, [isUndetermined, isFocused, requestAccess, showError]);
}
