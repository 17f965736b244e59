import { useEffect, useState } from 'react';

const INITIAL_OUTCOME = { search: null, results: [], hasFailed: false };

/**
 * Runs `search(signal)` whenever its identity changes, and aborts the previous run. The previous
 * results stay until the next ones arrive, so that a list does not blink on each keystroke.
 */
export function useSearchResults(search) {
  const [outcome, setOutcome] = useState(INITIAL_OUTCOME);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    search(signal).then(
      (results) => {
        if (!signal.aborted) setOutcome({ search, results, hasFailed: false });
      },
      (error) => {
        if (signal.aborted) return;
        console.warn('The search failed.', error);
        setOutcome({ search, results: [], hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [search, retryCount]);

  function retrySearch() {
    setOutcome(INITIAL_OUTCOME);
    setRetryCount(retryCount + 1);
  }

  const { results, hasFailed } = outcome;
  return { results, hasFailed, isPending: outcome.search !== search, retrySearch };
}
