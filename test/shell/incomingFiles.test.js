import { act, fireEvent, screen } from '@testing-library/react-native';

import { createArchiveBytes } from '../support/archiveBytes.js';
import { createWaypoints } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createGpx, createWpt, encodeText } from '../support/waypointFiles.js';

const GPX_FILE = { name: 'Gate.gpx', bytes: encodeText(createGpx(createWpt('<name>Gate</name>'))) };

silenceWarnings();
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('of two files that arrive together, the second waits for the dialog of the first', async () => {
  const bytes = await createArchiveBytes({ waypoints: createWaypoints(3) });
  const { drivers, controls } = await renderApp();
  const { openReader } = drivers.fileStore;
  // A native call takes longer than a timer without a delay.
  drivers.fileStore.openReader = async (uri) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    return openReader(uri);
  };
  await act(async () => {
    controls.sendIncomingFile({ name: 'backup.zip', bytes });
    controls.sendIncomingFile(GPX_FILE);
  });

  await screen.findByText('Restore this backup?');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/^1 imported/)).toBeNull();

  fireEvent.press(screen.getByText('Cancel'));
  expect(await screen.findByText(/^1 imported/)).toBeOnTheScreen();
});

test('a refused file is reported as such although its copy cannot be deleted', async () => {
  const { drivers, controls } = await renderApp();
  drivers.fileStore.remove = () => Promise.reject(new Error('EBUSY'));
  await act(async () => controls.sendIncomingFile({ name: 'a.txt', bytes: encodeText('Text') }));
  expect(await screen.findByText('Unsupported file')).toBeOnTheScreen();
});
