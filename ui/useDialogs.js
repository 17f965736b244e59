import { useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

import Button from './Button.js';
import DialogCard from './dialogs/DialogCard.js';
import { useDialogStore } from './dialogs/dialogStore.js';
import OptionList from './dialogs/OptionList.js';
import ProgressDialog from './dialogs/ProgressDialog.js';
import TextPrompt from './dialogs/TextPrompt.js';

function createDialogs({ openLayer, reportError, setToast }) {
  /**
   * Centres `render({ close })`, usually a DialogCard, above the screen. Resolves to the value
   * passed to `close`, or to null when dismissed.
   */
  function showDialog(render, { isDismissible } = {}) {
    return openLayer({ kind: 'dialog', render, isDismissible }).result;
  }

  function showMessage({ tone, title, message }) {
    return showDialog(({ close }) => (
      <DialogCard
        tone={tone}
        title={title}
        message={message}
        actions={<Button label="OK" onPress={() => close()} />}
      />
    ));
  }

  async function confirm({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...cardProps }) {
    const result = await showDialog(({ close }) => (
      <DialogCard
        {...cardProps}
        actions={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructiveFilled' : 'primary'}
              onPress={() => close(true)}
            />
            <Button label={cancelLabel} variant="link" onPress={() => close(false)} />
          </>
        }
      />
    ));
    return result === true;
  }

  /** Takes TextPrompt's props. Resolves to the trimmed text, or to null when cancelled. */
  function promptText(promptProps) {
    // A tap beside the dialog is often meant to hide the keyboard, and must not discard the text.
    return showDialog(({ close }) => <TextPrompt {...promptProps} onClose={close} />, {
      isDismissible: false,
    });
  }

  /** Takes OptionList's props. Resolves to the chosen option's value, or to null. */
  function chooseOption(listProps) {
    const render = ({ close }) => <OptionList {...listProps} onSelect={close} />;
    return openLayer({ kind: 'sheet', render }).result;
  }

  /**
   * Runs `task({ signal, onProgress })` behind a progress dialog and settles as the task does. A
   * cancelled task rejects with CancellationError, which `showError` and buttons ignore.
   */
  async function runWithProgress({ title, message, isCancellable = true }, task) {
    const controller = new AbortController();
    const progressStore = createStore(() => ({ percent: 0, isCancelling: false }));

    function handleCancel() {
      progressStore.setState({ isCancelling: true });
      controller.abort();
    }

    function handleProgress(fraction) {
      const percent = Math.round(fraction * 100);
      if (percent !== progressStore.getState().percent) progressStore.setState({ percent });
    }

    const { close } = openLayer({
      kind: 'dialog',
      isDismissible: false,
      onBack: () => isCancellable && handleCancel(),
      render: () => (
        <ProgressDialog
          title={title}
          message={message}
          progressStore={progressStore}
          onCancel={isCancellable ? handleCancel : undefined}
        />
      ),
    });
    try {
      return await task({ signal: controller.signal, onProgress: handleProgress });
    } finally {
      close();
    }
  }

  return {
    showDialog,
    showMessage,
    confirm,
    promptText,
    chooseOption,
    runWithProgress,
    showError: reportError,
    /** Takes `{ message, actionLabel?, onAction? }`. The toast stays when its screen closes. */
    showToast: setToast,
  };
}

/** The result keeps its identity for the life of the app. */
export function useDialogs() {
  const dialogStore = useDialogStore();
  return useMemo(() => createDialogs(dialogStore), [dialogStore]);
}
