// Compares firestore.indexes.json with the queries of the last full `npm test`.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { format } from 'prettier';
import { z } from 'zod';

import { type Index, indexSchema, readIndexUsage } from '../indexes/indexUsage';
import { runCommand } from '../processes/runCommand';

const INDEXES_PATH = 'firestore.indexes.json';

const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(z.looseObject({ collectionGroup: z.string(), fieldPath: z.string() })),
});
type IndexFile = z.infer<typeof indexFileSchema>;

function describeIndex({ collectionGroup, fields }: Index): string {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${collectionGroup} (${fieldTexts.join(', ')})`;
}

function sortDistinctIndexes(indexes: Index[]): Index[] {
  return [...new Map(indexes.map((index) => [describeIndex(index), index]))]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([, index]) => index);
}

/** Firestore indexes each single field by itself, unless an override exempts the field. */
function isServed(index: Index, { indexes, fieldOverrides }: IndexFile): boolean {
  if (index.fields.length > 1) return indexes.map(describeIndex).includes(describeIndex(index));
  return !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === index.collectionGroup && fieldPath === index.fields[0]?.fieldPath,
  );
}

runCommand(async () => {
  const { values } = parseArgs({ options: { write: { type: 'boolean' } } });
  const indexFile = indexFileSchema.parse(JSON.parse(readFileSync(INDEXES_PATH, 'utf8')));
  const usedIndexes = sortDistinctIndexes(readIndexUsage());

  if (values.write) {
    const compositeIndexes = usedIndexes.filter((index) => index.fields.length > 1);
    indexFile.indexes = sortDistinctIndexes([...indexFile.indexes, ...compositeIndexes]);
    writeFileSync(
      INDEXES_PATH,
      await format(JSON.stringify(indexFile), { parser: 'json', printWidth: 100 }),
    );
  }

  const missingIndexes = usedIndexes.filter((index) => !isServed(index, indexFile));
  if (missingIndexes.length > 0) {
    const list = missingIndexes.map(describeIndex).join('\n');
    throw new Error(`${INDEXES_PATH} lacks these indexes; --write adds composite ones:\n${list}`);
  }
  console.log(`${INDEXES_PATH} serves all ${usedIndexes.length} query shapes that the tests ran.`);
});
