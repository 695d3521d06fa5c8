import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with nothing sent to or fetched from Expo's servers. */
export function runExpo(args: string[], settings: Record<string, string> = {}): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' });
}

export const HEADLESS = { EXPO_UNSTABLE_HEADLESS: '1' };
