import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';

test('a value over 2 MB of UTF-8 is written but cannot be read, as on Android', async () => {
  const { keyValueStore } = createFakeDrivers().drivers;
  await keyValueStore.setItem('chunk', '森'.repeat(750_000));
  await expect(keyValueStore.getItem('chunk')).rejects.toThrow('Row too big');
});
