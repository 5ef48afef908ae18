import { startTestEmulators } from '../emulators/startEmulators';
import { assertPortsFree } from '../processes/prerequisites';
import { startMetro } from '../processes/startMetro';

const PREVIEW_PORT = 18082;

/** Starts empty test emulators and a production build of the preview. Returns the preview's URL. */
export async function startPreviewStack(): Promise<string> {
  await assertPortsFree([PREVIEW_PORT]);
  await startTestEmulators();
  await startMetro('preview', PREVIEW_PORT, ['--localhost', '--no-dev', '--minify']);
  return `http://localhost:${PREVIEW_PORT}`;
}
