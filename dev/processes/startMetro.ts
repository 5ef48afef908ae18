import { startService } from './startService';

/** The Expo CLI then needs no account and downloads nothing. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startMetro(
  project: 'phone' | 'preview',
  port: number,
  flags: string[],
): Promise<void> {
  return startService({
    name: project,
    command: ['expo', 'start', `dev/${project}`, '--port', String(port), ...flags],
    env: EXPO_ENVIRONMENT,
    readyPattern: /Waiting on http/,
    echoPattern: /Bundling failed|ERROR|Unable to resolve/,
  });
}
