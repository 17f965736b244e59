import { useEffect, useState } from 'react';

import { useDialogs } from '../../ui/useDialogs.js';

/**
 * Runs `task(signal)` whenever its identity changes, cancelling the previous run. Returns the last
 * completed result, or null before the first. A null `task` keeps the result as it is.
 */
export function useTaskResult(task) {
  const { showError } = useDialogs();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!task) return undefined;
    const controller = new AbortController();
    task(controller.signal).then((value) => {
      if (!controller.signal.aborted) setResult(value);
    }, showError);
    return () => controller.abort();
  }, [task, showError]);

  return result;
}
