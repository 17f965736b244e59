/**
 * Turns a driver's asynchronous watch function into a switch. Changes are applied in order, so a
 * watch that is switched off while it starts is still stopped, and off then on keeps it running.
 * @param {{ startWatch: Function, onValue: Function, onError: (error: Error) => void }} options
 *   A watch that fails is switched off before `onError` is called.
 */
export function createSensorWatch({ startWatch, onValue, onError }) {
  let isEnabled = false;
  let stopWatch = null;
  let pendingChange = Promise.resolve();

  function handleValue(value) {
    if (isEnabled) onValue(value);
  }

  function handleError(error) {
    if (!isEnabled) {
      console.warn('A sensor watch failed after it was switched off.', error);
      return;
    }
    setEnabled(false);
    onError(error);
  }

  async function applyChange() {
    if (isEnabled && !stopWatch) {
      stopWatch = await startWatch(handleValue, handleError);
    } else if (!isEnabled && stopWatch) {
      const stopRunningWatch = stopWatch;
      stopWatch = null;
      stopRunningWatch();
    }
  }

  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    pendingChange = pendingChange.then(applyChange).catch(handleError);
  }

  return { setEnabled };
}
