import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RefusalError } from '../../formats/RefusalError.js';
import Button from '../../ui/Button.js';
import DialogProvider from '../../ui/dialogs/DialogProvider.js';
import Toast from '../../ui/dialogs/Toast.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { describeOnAndroid, pressBack } from '../support/androidBack.js';

function ActionButton({ action }) {
  const dialogs = useDialogs();
  return <Button label="Run" onPress={() => action(dialogs)} />;
}

async function renderAndPress(action) {
  render(<ActionButton action={action} />, { wrapper: DialogProvider });
  await act(async () => fireEvent.press(screen.getByLabelText('Run')));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a second press is ignored while the first is pending', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  await renderAndPress(action);
  fireEvent.press(screen.getByLabelText('Run'));
  expect(action).toHaveBeenCalledTimes(1);
});

test('a refusal from a button is shown with its advice', async () => {
  const refusal = new RefusalError('diskFull', 'The phone is full', { detail: 'Free some space.' });
  await renderAndPress(() => Promise.reject(refusal));
  expect(await screen.findByText('Free some space.')).toBeOnTheScreen();
});

test('an unexpected error from a button is shown', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderAndPress(() => Promise.reject(new Error('EIO')));
  expect(await screen.findByText(/EIO/)).toBeOnTheScreen();
});

test('Cancel aborts the signal of a task with progress', async () => {
  const task = jest.fn(() => new Promise(() => {}));
  await renderAndPress(({ runWithProgress }) => runWithProgress({ title: 'Working' }, task));
  fireEvent.press(await screen.findByLabelText('Cancel'));
  await waitFor(() => expect(task.mock.calls[0][0].signal.aborted).toBe(true));
});

test('the keyboard is dismissed before a dialog opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderAndPress(({ confirm }) => confirm({ title: 'Discard?', confirmLabel: 'Discard' }));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a toast that moves to another screen keeps its expiry time', () => {
  jest.useFakeTimers();
  const onDismiss = jest.fn();
  const expiresAtMs = Date.now() + 3000;
  const createToast = (screenName) => (
    <SafeAreaProvider>
      <Toast key={screenName} message="Saved" expiresAtMs={expiresAtMs} onDismiss={onDismiss} />
    </SafeAreaProvider>
  );
  render(createToast('first'));
  jest.advanceTimersByTime(2000);
  screen.rerender(createToast('second'));
  jest.advanceTimersByTime(1000);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describeOnAndroid("Android's Back", () => {
  test('aborts the signal of a task with progress', async () => {
    const task = jest.fn(() => new Promise(() => {}));
    await renderAndPress(({ runWithProgress }) => runWithProgress({ title: 'Working' }, task));
    await pressBack();
    expect(task.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('leaves a task that cannot be cancelled on screen', async () => {
    await renderAndPress(({ runWithProgress }) =>
      runWithProgress({ title: 'Working', isCancellable: false }, () => new Promise(() => {})),
    );
    await pressBack();
    expect(screen.getByText('Working')).toBeOnTheScreen();
  });
});
