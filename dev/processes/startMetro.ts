import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { startService } from './startService';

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
