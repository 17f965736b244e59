import { fireEvent, screen } from '@testing-library/react-native';
import { describeOnAndroid, pressBack } from '../support/androidBack.js';
import { renderApp } from '../support/renderApp.js';

async function startCapture(setUpControls) {
  await renderApp({ setUp: ({ controls }) => setUpControls(controls) });
  fireEvent.press(await screen.findByLabelText('Tools'));
  fireEvent.press(await screen.findByText('Mark an averaged position'));
}

test('the first fix after granting the permission is usable', async () => {
  await startCapture((controls) => controls.setLocationAccess({ permission: 'undetermined' }));
  await screen.findByLabelText('Accuracy: ±5 m');
  expect(screen.getByLabelText('Use this position')).toBeEnabled();
});

test('an approximate permission is explained instead of averaged', async () => {
  await startCapture((controls) => controls.setLocationAccess({ isApproximate: true }));
  await screen.findByText(/within a few kilometres/);
  expect(screen.queryByLabelText('Use this position')).toBeNull();
});

test('a stale fix cannot be used', async () => {
  await startCapture((controls) => controls.setPosition({ lat: 47, lon: 8, ageMs: 60_000 }));
  expect(await screen.findByLabelText('Use this position')).toBeDisabled();
});

describeOnAndroid("Android's Back", () => {
  test('cancels the capture', async () => {
    await startCapture(() => {});
    await screen.findByLabelText('Use this position');
    await pressBack();
    expect(screen.queryByLabelText('Use this position')).toBeNull();
  });
});
