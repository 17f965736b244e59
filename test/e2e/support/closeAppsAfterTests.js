import { closeApps, closeBrowser } from './openApp.js';

afterEach(async () => {
  const uncaughtErrors = await closeApps();
  expect(uncaughtErrors).toEqual([]);
});

afterAll(closeBrowser);
