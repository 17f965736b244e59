import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import Button from '../../ui/Button.js';
import DialogProvider from '../../ui/dialogs/DialogProvider.js';
import ToastSlot from '../../ui/dialogs/ToastSlot.js';
import { useDialogs } from '../../ui/useDialogs.js';

function ScreenWithSlot({ isActive }) {
  const { showToast } = useDialogs();
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
      <View testID="slot">
        <ToastSlot isActive={isActive}>
          <Text>Notice</Text>
        </ToastSlot>
      </View>
    </>
  );
}

function renderWithToast() {
  render(<ScreenWithSlot isActive />, { wrapper: DialogProvider });
  fireEvent.press(screen.getByLabelText('Save'));
}

test('an active slot draws the only toast', () => {
  renderWithToast();
  expect(screen.getByTestId('slot')).toContainElement(screen.getByText('Saved'));
});

test("the toast replaces an active slot's children", () => {
  renderWithToast();
  expect(within(screen.getByTestId('slot')).queryByText('Notice')).toBeNull();
});

test('the host draws the toast once the slot is inactive', () => {
  renderWithToast();
  screen.rerender(<ScreenWithSlot isActive={false} />);
  expect(screen.getByTestId('slot')).not.toContainElement(screen.getByText('Saved'));
});
