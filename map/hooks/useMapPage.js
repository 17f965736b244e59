import { useEffect, useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { installWebPage } from '../../drivers/installWebPage.js';
import { RefusalError } from '../../formats/RefusalError.js';
import mapPage from '../generated/mapPage.json';

const PAGE_DIRECTORY_PATH = 'map-page';

// Systems also kill an idle WebView in the background, so only terminations close together count.
const MAX_RESTART_COUNT = 3;
const RESTART_WINDOW_MS = 60_000;

const INITIAL_STATE = { uri: null, failure: null, attemptIndex: 0, terminationTimesMs: [] };

function createFailure(detail, cause) {
  return new RefusalError('mapUnavailable', 'The map could not be shown', { detail, cause });
}

function recordTermination(state, nowMs) {
  const terminationTimesMs = [...state.terminationTimesMs, nowMs].filter(
    (timeMs) => nowMs - timeMs < RESTART_WINDOW_MS,
  );
  if (terminationTimesMs.length <= MAX_RESTART_COUNT) {
    return { ...INITIAL_STATE, attemptIndex: state.attemptIndex + 1, terminationTimesMs };
  }
  const detail = 'The phone may be short of memory. Close other apps or hide some overlays.';
  return { ...state, uri: null, failure: createFailure(detail) };
}

/** Installs the page and restarts it after a termination. `uri` is null while no page should run. */
export function useMapPage() {
  const { fileStore } = useDrivers();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    installWebPage(fileStore, PAGE_DIRECTORY_PATH, mapPage).then(
      (uri) => setState((current) => ({ ...current, uri })),
      (error) => {
        const failure = createFailure('The phone may be full. Free some storage space.', error);
        setState((current) => ({ ...current, failure }));
      },
    );
  }, [fileStore, state.attemptIndex]);

  return {
    uri: state.uri,
    failure: state.failure,
    handleTerminate() {
      const nowMs = Date.now();
      setState((current) => recordTermination(current, nowMs));
    },
    reloadPage: () => setState({ ...INITIAL_STATE, attemptIndex: state.attemptIndex + 1 }),
  };
}
