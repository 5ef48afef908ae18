import { SECOND_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Backend } from '@/ports/backend';

import { useDependencies } from '../useDependencies';
import { useIsOnline } from '../useIsOnline';
import { getQueryStatus, type QueryResult } from './queryResult';

const FAILURE_REFETCH_DELAY_MS = 15 * SECOND_MS;

/**
 * For data that has no listener: a callable's result or a count. It is fetched again when its
 * screen regains focus, when the app returns to the foreground and after any server mutation.
 */
export function useFetchedQuery<Data>(
  queryKey: QueryKey,
  fetchData: (backend: Backend) => Promise<Data>,
  /** For data that is known to change: the delay before the next fetch, or null for none. */
  getRefetchDelayMs?: (data: Data) => number | null,
): QueryResult<Data> {
  const { backend } = useDependencies();
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['fetched', ...queryKey],
    queryFn: () => fetchData(backend),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => {
      if (!getRefetchDelayMs || state.error instanceof ViolationError) return false;
      if (state.status === 'error') return FAILURE_REFETCH_DELAY_MS;
      return state.data === undefined ? false : (getRefetchDelayMs(state.data) ?? false);
    },
    retry: (failureCount, error) => failureCount === 0 && !(error instanceof ViolationError),
  });
  const hasFailed = isError && !isFetching;
  return {
    data,
    status: getQueryStatus({ hasData: data !== undefined, hasFailed, isOnline }),
    retry: () => void refetch(),
  };
}
