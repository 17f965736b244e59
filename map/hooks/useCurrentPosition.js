import { useLocationService } from '../../location/locationHooks.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';

/** The function resolves to a fresh, precise position, or explains why not and resolves to null. */
export function useCurrentPosition() {
  const { store } = useLocationService();
  const resolveLocationProblem = useLocationProblemResolver();

  return async function requireCurrentPosition() {
    if (store.getState().status !== 'ready') await resolveLocationProblem();
    const { status, position } = store.getState();
    return status === 'ready' ? position : null;
  };
}
