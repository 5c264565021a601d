import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in `frontend/`, with no call to Expo's servers. */
export const expo = (...args: string[]) =>
  execFileSync(process.execPath, [EXPO, ...args], {
    cwd: 'frontend',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
