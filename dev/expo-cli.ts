import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on this folder, offline. It and this process end together. */
export function runExpo(...args: string[]) {
  const expo = spawn(process.execPath, [CLI, ...args], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise it downloads React Native DevTools, offline or not.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.once('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
  return new Promise<void>((resolve) => {
    expo.once('exit', (code) => (code === 0 ? resolve() : process.exit(code ?? 1)));
  });
}
