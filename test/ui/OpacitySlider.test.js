import { fireEvent, render, screen } from '@testing-library/react-native';

import DialogProvider from '../../ui/dialogs/DialogProvider.js';
import OpacitySlider from '../../ui/OpacitySlider.js';

function renderSlider() {
  const onCommit = jest.fn();
  render(<OpacitySlider label="Opacity" value={0.5} onChange={jest.fn()} onCommit={onCommit} />, {
    wrapper: DialogProvider,
  });
  return { slider: screen.getByLabelText('Opacity'), onCommit };
}

test('a drag commits only its last value', () => {
  const { slider, onCommit } = renderSlider();
  fireEvent(slider, 'slidingStart', 0.5);
  fireEvent(slider, 'valueChange', 0.6);
  fireEvent(slider, 'slidingComplete', 0.7);
  expect(onCommit.mock.calls).toEqual([[0.7]]);
});

test("a screen reader's step is committed", () => {
  const { slider, onCommit } = renderSlider();
  fireEvent(slider, 'valueChange', 0.55);
  expect(onCommit.mock.calls).toEqual([[0.55]]);
});
