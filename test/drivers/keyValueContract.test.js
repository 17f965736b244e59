import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

describe.each(DRIVER_IMPLEMENTATIONS)('%s keyValueStore', (_name, createDrivers) => {
  test('a missing key reads as null', async () => {
    expect(await createDrivers().drivers.keyValueStore.getItem('root')).toBeNull();
  });

  test('a second write replaces the value', async () => {
    const { keyValueStore } = createDrivers().drivers;
    await keyValueStore.setItem('root', 'first');
    await keyValueStore.setItem('root', 'second');
    expect(await keyValueStore.getItem('root')).toBe('second');
  });

  test('only the removed keys leave the key list', async () => {
    const { keyValueStore } = createDrivers().drivers;
    await Promise.all(['a', 'b', 'c'].map((key) => keyValueStore.setItem(key, key)));
    await keyValueStore.removeItems(['a', 'c', 'missing']);
    expect(await keyValueStore.listKeys()).toEqual(['b']);
  });
});
