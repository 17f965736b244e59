import { createFakeDrivers } from '../../../dev/fakes/createFakeDrivers.js';
import { createLocationService } from '../../../location/createLocationService.js';

/** Starts a service over the fake phone. The caller enables Jest's fake timers first. */
export async function startLocationService({ hasHeading = false, setUp } = {}) {
  const { drivers, controls } = createFakeDrivers();
  setUp?.(controls, drivers.locationProvider);
  const service = createLocationService(drivers);
  service.followForeground();
  const stopTracking = service.startTracking({ hasHeading });
  await jest.advanceTimersByTimeAsync(0);
  return {
    service,
    controls,
    stopTracking,
    getStatus: () => service.store.getState().status,
    getHeadingState: () => service.headingStore.getState(),
    listWatches: () => [...controls.getCallLog().activeWatches].sort(),
  };
}
