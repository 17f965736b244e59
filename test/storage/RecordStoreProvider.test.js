import { renderHook, waitFor } from '@testing-library/react-native';

import { DriversContext } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import RecordStoreProvider from '../../storage/RecordStoreProvider.js';
import { createOverlay, createWaypoint } from '../support/records.js';
import { createDevice, reloadState } from '../support/storedData.js';

async function mountProvider(drivers) {
  const wrapper = ({ children }) => (
    <DriversContext value={drivers}>
      <RecordStoreProvider>{children}</RecordStoreProvider>
    </DriversContext>
  );
  const { result, unmount } = renderHook(useRecordStore, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  return { recordStore: result.current, unmount };
}

test('a task that outlives a remount and a later edit are both stored', async () => {
  const overlay = createOverlay();
  const waypoint = createWaypoint();
  const { drivers } = await createDevice({ overlays: [overlay] });
  const firstMount = await mountProvider(drivers);
  firstMount.unmount();
  const secondMount = await mountProvider(drivers);

  await firstMount.recordStore.updateOverlay(overlay.id, { name: 'Renamed' });
  await secondMount.recordStore.commit(() => ({ put: { waypoints: [waypoint] } }));

  expect(await reloadState(drivers)).toMatchObject({
    status: 'ready',
    overlays: [{ name: 'Renamed' }],
    waypoints: [waypoint],
  });
});
