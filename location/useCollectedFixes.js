import { useEffect, useState } from 'react';
import { useLocationService, useLocationStatus, usePosition } from './locationHooks.js';

/** Ten minutes at one fix a second; averaging gains little after that. */
const MAX_FIX_COUNT = 600;

/** Collects each precise, current fix that arrives while the caller is mounted. */
export function useCollectedFixes() {
  const { store } = useLocationService();
  const position = usePosition();
  const status = useLocationStatus();
  const [fixes, setFixes] = useState([]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.status !== 'ready' || state.position === previousState.position) return;
        setFixes((earlierFixes) => [...earlierFixes, state.position].slice(-MAX_FIX_COUNT));
      }),
    [store],
  );

  // The fix from before the caller mounted can be several steps away, so it is used only until
  // a new one arrives.
  const initialFixes = status === 'ready' ? [position] : [];
  return { fixes: fixes.length > 0 ? fixes : initialFixes, clearFixes: () => setFixes([]) };
}
