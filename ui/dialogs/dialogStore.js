import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { RefusalError } from '../../formats/RefusalError.js';
import { CancellationError } from '../../formats/taskControl.js';

/**
 * @typedef {object} Layer
 * @property {number} id
 * @property {'dialog' | 'sheet' | 'error'} kind
 * @property {(props: { close(result?: unknown): void }) => import('react').ReactNode} [render]
 * @property {{ title: string, message?: string }} [errorText] For the kind 'error'.
 * @property {boolean} isDismissible Whether the backdrop closes it.
 * @property {() => void} [onBack] Handles Android's Back, which otherwise closes the layer.
 * @property {boolean} isClosing True while a sheet animates out.
 * @property {(result?: unknown) => void} close
 */

export const SHEET_ANIMATION_MS = 200;
const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 10_000;

export const DialogStoreContext = createContext(null);

export function useDialogStore() {
  return useContext(DialogStoreContext);
}

/** Whether leaving the current screen would interrupt a dialog, a task or an unsaved form. */
export function isUserBusy({ layers, unsavedFormCount }) {
  return layers.length > 0 || unsavedFormCount > 0;
}

function describeError(error) {
  if (error instanceof RefusalError) {
    if (error.cause) console.warn(`An action was refused with code ${error.code}.`, error.cause);
    return { title: error.message, message: error.detail };
  }
  console.warn('An action failed with an unexpected error.', error);
  return { title: 'That didn’t work', message: `Please try again.\n\n${error.message}` };
}

/** The open dialogs, sheets and toast of one app instance. They outlive the screen that opened them. */
export function createDialogStore() {
  const store = createStore(() => ({
    layers: [],
    toast: null,
    pressPoint: null,
    screenHostCount: 0,
    toastSlotCount: 0,
    unsavedFormCount: 0,
  }));
  let nextId = 1;

  function updateLayers(update) {
    store.setState(({ layers }) => ({ layers: update(layers) }));
  }

  /** Resolves to the value passed to `close`, or to null when the layer is dismissed. */
  function openLayer({ isDismissible = true, ...content }) {
    const id = nextId++;
    const removeLayer = () => updateLayers((layers) => layers.filter((layer) => layer.id !== id));
    const markClosing = (layer) => (layer.id === id ? { ...layer, isClosing: true } : layer);
    let resolveResult;
    const result = new Promise((resolve) => {
      resolveResult = resolve;
    });

    function close(value = null) {
      if (content.kind === 'sheet') {
        updateLayers((layers) => layers.map(markClosing));
        setTimeout(removeLayer, SHEET_ANIMATION_MS);
      } else {
        removeLayer();
      }
      resolveResult(value);
    }

    // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    updateLayers((layers) => [
      ...layers,
      { ...content, id, isDismissible, isClosing: false, close },
    ]);
    return { result, close };
  }

  /** Shows any failure except a cancellation. */
  async function reportError(error) {
    if (error instanceof CancellationError) return;
    await openLayer({ kind: 'error', errorText: describeError(error) }).result;
  }

  function setToast(toast) {
    const durationMs = toast?.actionLabel ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const expiresAtMs = Date.now() + durationMs;
    store.setState({ toast: toast && { ...toast, id: nextId++, expiresAtMs } });
  }

  /** Returns the function that reverts the increment. */
  function incrementCount(name) {
    const addToCount = (change) => store.setState((state) => ({ [name]: state[name] + change }));
    addToCount(1);
    return () => addToCount(-1);
  }

  return {
    store,
    openLayer,
    reportError,
    setToast,
    setPressPoint: (pressPoint) => store.setState({ pressPoint }),
    registerScreenHost: () => incrementCount('screenHostCount'),
    registerToastSlot: () => incrementCount('toastSlotCount'),
    registerUnsavedForm: () => incrementCount('unsavedFormCount'),
  };
}
