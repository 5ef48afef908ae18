import {
  type CollectionName,
  collectionSchemas,
} from '@larkshift/domain/records/collectionSchemas';
import { DAY_MS } from '@larkshift/domain/time/durations';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import {
  getUserStorageKey,
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from './localStorage.service';
import type { RecordQuery } from './recordQuery';

const SAVED_KEY_PREFIX = 'saved';
const MAX_SAVED_AGE_MS = 60 * DAY_MS;
const SAVE_DELAY_MS = 250;

/** Android's AsyncStorage holds 6 MB, and the clock event queue must always fit beside the cache. */
const MAX_SAVED_LENGTH = 1_000_000;

const savedQuerySchema = z.object({
  collectionName: z.custom<CollectionName>((name) => String(name) in collectionSchemas),
  savedAs: z.string(),
  updatedAt: z.number(),
  records: z.array(z.unknown()),
});
type SavedQuery = z.infer<typeof savedQuerySchema>;

function getSavedQueries(employeeId: string): StoredValue<SavedQuery[]> {
  return {
    key: getUserStorageKey(employeeId, 'queries'),
    version: 1,
    schema: z.array(savedQuerySchema),
  };
}

export function getRecordQueryKey<Name extends CollectionName>(query: RecordQuery<Name>): QueryKey {
  return query.savedAs ? [SAVED_KEY_PREFIX, query.collectionName, query.savedAs] : ['live', query];
}

/** Returns one user's query client, filled with their saved queries that are still valid. */
export async function restoreQueryClient(employeeId: string): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
  queryClient.setQueryDefaults([SAVED_KEY_PREFIX], { gcTime: Infinity });

  for (const savedQuery of (await readStoredValue(getSavedQueries(employeeId))) ?? []) {
    const { collectionName, savedAs, updatedAt } = savedQuery;
    const records = z.array(collectionSchemas[collectionName]).safeParse(savedQuery.records).data;
    queryClient.setQueryData([SAVED_KEY_PREFIX, collectionName, savedAs], records, { updatedAt });
  }
  return queryClient;
}

/** Fills MAX_SAVED_LENGTH smallest first, so a long list never displaces the Clock tab's data. */
function collectSavedQueries(queryClient: QueryClient): SavedQuery[] {
  const savedQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [SAVED_KEY_PREFIX] })
    .flatMap(({ queryKey: [, collectionName, savedAs], state }) => {
      const fields = { collectionName, savedAs, updatedAt: state.dataUpdatedAt };
      return savedQuerySchema.safeParse({ ...fields, records: state.data }).data ?? [];
    })
    .filter(({ updatedAt }) => Date.now() - updatedAt < MAX_SAVED_AGE_MS)
    .map((savedQuery) => ({ savedQuery, length: JSON.stringify(savedQuery).length }))
    .sort((first, second) => first.length - second.length);

  let totalLength = 0;
  return savedQueries.flatMap(({ savedQuery, length }) => {
    totalLength += length;
    return totalLength <= MAX_SAVED_LENGTH ? savedQuery : [];
  });
}

/** Writes the saved queries shortly after each change, until the returned function is called. */
export function startSavingQueries(queryClient: QueryClient, employeeId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const saveQueries = (): void => {
    timer = undefined;
    writeStoredValue(getSavedQueries(employeeId), collectSavedQueries(queryClient)).catch(
      (error: unknown) => console.warn('Saving the query cache failed', error),
    );
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && query.queryKey[0] === SAVED_KEY_PREFIX) {
      timer ??= setTimeout(saveQueries, SAVE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
