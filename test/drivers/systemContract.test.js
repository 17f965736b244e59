import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

describe.each(DRIVER_IMPLEMENTATIONS)('%s system drivers', (_name, createDrivers) => {
  let drivers;
  let controls;

  beforeEach(() => {
    ({ drivers, controls } = createDrivers());
  });

  test('a shared file reaches the share sheet under its name', async () => {
    const uri = drivers.fileStore.getCacheUri('share/Lake caches.gpx');
    const details = { mimeType: 'application/gpx+xml', title: 'Waypoints' };
    await drivers.fileStore.writeFile(uri, Uint8Array.of(7));
    await drivers.shareSheet.shareFile({ uri, ...details });
    expect(controls.getSharedItems()).toEqual([
      { name: 'Lake caches.gpx', bytes: Uint8Array.of(7), ...details },
    ]);
  });

  test('shared text reaches the share sheet', async () => {
    await drivers.shareSheet.shareText('Car 50.9, -114.6');
    expect(controls.getSharedItems()).toEqual([{ text: 'Car 50.9, -114.6' }]);
  });

  test('the clipboard returns what was copied', async () => {
    await drivers.clipboard.setText('50.9, -114.6');
    expect(await drivers.clipboard.getText()).toBe('50.9, -114.6');
  });

  test('each haptic plays its own effect', async () => {
    await drivers.haptics.playSelection();
    await drivers.haptics.playSuccess();
    expect(controls.getCallLog().haptics).toEqual(['selection', 'success']);
  });

  test('releasing one wake lock keeps the other', async () => {
    await drivers.wakeLock.acquire('compass');
    await drivers.wakeLock.acquire('import');
    await drivers.wakeLock.release('compass');
    expect(controls.getCallLog().wakeLocks).toEqual(['import']);
  });

  test("the permission link opens the app's own settings page", async () => {
    await drivers.system.openPermissionSettings();
    expect(controls.getCallLog().openedSettings).toEqual(['permission']);
  });

  test('a URL opens outside the app', async () => {
    await drivers.system.openUrl('https://tiles.example/copyright');
    expect(controls.getCallLog().openedUrls).toEqual(['https://tiles.example/copyright']);
  });

  test('the region code follows the device', () => {
    controls.setRegionCode('US');
    expect(drivers.system.getRegionCode()).toBe('US');
  });

  test('each change between foreground and background is reported once', () => {
    const states = [];
    drivers.system.subscribeToForeground((isForeground) => states.push(isForeground));
    controls.setForeground(false);
    controls.setForeground(true);
    expect(states).toEqual([false, true]);
  });
});
