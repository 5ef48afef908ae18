import type {
  CollectionName,
  CollectionRecords,
} from '@larkshift/domain/records/collectionSchemas';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { hasErrorCode } from '@/services/auth.service';
import { getRecordQueryKey } from '@/services/queryCache.service';
import { type RecordQuery, subscribeToRecords } from '@/services/recordQuery';
import { subscribeToRecord } from '@/services/subscribeToRecord';

import { useDependencies } from '../useDependencies';
import { useIsOnline } from '../useIsOnline';
import { getQueryStatus, type QueryResult } from './queryResult';

const FIRST_SNAPSHOT_TIMEOUT_MS = 15 * SECOND_MS;

interface Failure {
  attemptKey: string;
  cause: 'timeout' | 'denied' | 'other';
}

interface Subscription<Data> {
  queryKey: QueryKey;
  /** A change of this value restarts the listener. */
  source: object | null;
  gcTime?: number;
  subscribe: (onData: (data: Data) => void, onError: (error: unknown) => void) => () => void;
}

function useSubscription<Data>({
  queryKey,
  source,
  subscribe,
  ...cacheOptions
}: Subscription<Data>): QueryResult<Data> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken, ...cacheOptions });
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);
  const attemptKey = hashKey([source, retryCount, isOnline]);

  const startListener = useEffectEvent(() => {
    const timer = setTimeout(
      () => setFailure({ attemptKey, cause: 'timeout' }),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    const unsubscribe = subscribe(
      (snapshotData) => {
        clearTimeout(timer);
        setFailure(null);
        queryClient.setQueryData(queryKey, snapshotData);
      },
      (error) => {
        clearTimeout(timer);
        const cause = hasErrorCode(error, 'permission-denied') ? 'denied' : 'other';
        setFailure({ attemptKey, cause });
      },
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  useEffect(() => startListener(), [attemptKey]);

  const hasData = data !== undefined;
  // After a timeout the listener keeps trying, so an earlier copy stays on screen.
  const hasFailed = failure?.attemptKey === attemptKey && !(failure.cause === 'timeout' && hasData);
  return {
    data,
    status: getQueryStatus({ hasData, hasFailed, isOnline }),
    isDenied: hasFailed && failure.cause === 'denied',
    retry: () => setRetryCount((count) => count + 1),
  };
}

/** Follows a query for as long as the component is mounted. A null query yields no records. */
export function useLiveQuery<Name extends CollectionName>(
  recordQuery: RecordQuery<Name> | null,
): QueryResult<CollectionRecords[Name][]> {
  const { db } = useDependencies().backend;
  const result = useSubscription<CollectionRecords[Name][]>({
    queryKey: recordQuery ? getRecordQueryKey(recordQuery) : ['disabled'],
    source: recordQuery,
    subscribe: (onData, onError) => {
      if (recordQuery) return subscribeToRecords(db, recordQuery, onData, onError);
      onData([]);
      return () => undefined;
    },
  });
  return recordQuery ? result : { ...result, status: 'ready', data: result.data ?? [] };
}

export function getLiveRecordKey(collectionName: CollectionName, id: string): QueryKey {
  return ['record', collectionName, id];
}

/** Follows one existing record. A missing or unreadable record gives the status "error". */
export function useLiveRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
): QueryResult<CollectionRecords[Name]> {
  const { db } = useDependencies().backend;
  const reference = { collectionName, id };
  return useSubscription({
    queryKey: getLiveRecordKey(collectionName, id),
    source: reference,
    // A form takes its initial values from the record, so no copy may outlive its listener.
    gcTime: 0,
    subscribe: (onData, onError) => subscribeToRecord(db, reference, onData, onError),
  });
}
