// Builds every company's shift buckets from its shifts.
import { parseArgs } from 'node:util';

import { getCollection, listRecords } from '../functions/src/core/collections';
import { rebuildShiftBuckets } from '../functions/src/shifts/rebuildShiftBuckets';
import { runOperatorCommand } from './runOperatorCommand';

const USAGE = 'Usage: npm run rebuild-shift-buckets -- --project <the Firebase project id>';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('--project is missing: expected the Firebase project id');

  await runOperatorCommand(projectId, async (context) => {
    const companies = listRecords(await getCollection(context.db, 'companies').get());
    if (companies.length === 0) throw new Error(`--project ${projectId} has no company`);
    for (const { id, name } of companies) {
      const shiftCount = await rebuildShiftBuckets(context, id);
      console.log(`Rebuilt the buckets of ${name}. Shifts: ${shiftCount}.`);
    }
  });
}

runCommand().catch((error: unknown) => {
  console.error(`rebuild-shift-buckets: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
