import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { z } from 'zod';

import { EMULATOR_PORTS, HANDLER_PROJECT_ID, PROJECT_ID } from '../emulators/emulatorSettings';

const USAGE_PATH = '.cache/index-usage.json';

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

/** The shape of an entry of firestore.indexes.json. */
export const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
export type Index = z.infer<typeof indexSchema>;

const usageReportSchema = z.object({
  reports: z
    .array(
      z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }),
    )
    .default([]),
});

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const projectUrl = `http://127.0.0.1:${EMULATOR_PORTS.test.firestore}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  return usageReportSchema.parse(await response.json()).reports.map(({ index }) => ({
    // The name ends with collectionGroups/<collection>/indexes/_.
    collectionGroup: String(index.name.split('/').at(-3)),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The emulator enforces no index, but it reports those that the executed queries would need. */
export async function saveIndexUsage(): Promise<void> {
  const indexes = await Promise.all([PROJECT_ID, HANDLER_PROJECT_ID].map(fetchUsedIndexes));
  mkdirSync('.cache', { recursive: true });
  writeFileSync(USAGE_PATH, JSON.stringify(indexes.flat()));
}

export function readIndexUsage(): Index[] {
  return z.array(indexSchema).parse(JSON.parse(readFileSync(USAGE_PATH, 'utf8')));
}
