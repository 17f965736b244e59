// Runs the Expo command line without a network, on any operating system.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cliPath, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without this, `expo start` downloads the React Native DevTools.
    EXPO_UNSTABLE_HEADLESS: '1',
    // The development server cannot serve lazy chunks from outside dev/, its project root.
    EXPO_NO_METRO_LAZY: '1',
  },
});
process.exitCode = status ?? 1;
