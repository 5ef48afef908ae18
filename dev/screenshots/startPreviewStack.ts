import { once } from 'node:events';
import { createServer } from 'node:http';

import { execa } from 'execa';
import sirv from 'sirv';

import { startTestEmulators } from '../emulators/startEmulators';
import { assertPortsFree } from '../processes/assertPortsFree';
import { EXPO_ENVIRONMENT } from '../processes/expoEnvironment';

const PREVIEW_PORT = 18082;

/** Starts empty test emulators and serves a production export of the preview. Returns its URL. */
export async function startPreviewStack(): Promise<string> {
  await assertPortsFree([PREVIEW_PORT]);
  await Promise.all([
    startTestEmulators(),
    execa('expo', ['export', '--platform', 'web', '--source-maps'], {
      cwd: 'dev/preview',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      preferLocal: true,
    }),
  ]);
  const server = createServer(sirv('dev/preview/dist', { single: true }));
  await once(server.listen(PREVIEW_PORT, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${PREVIEW_PORT}`;
}
