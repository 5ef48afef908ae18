// Bundles the functions with the domain package, because a deploy uploads this directory alone.
import { context } from 'esbuild';

const isWatching = process.argv.includes('--watch');

const buildContext = await context({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: isWatching ? 'info' : 'warning',
});

if (isWatching) {
  await buildContext.watch();
} else {
  await buildContext.rebuild();
  await buildContext.dispose();
}
