import {
  listTimesheetsContract,
  type TimesheetPage,
  type TimesheetRow,
} from '@larkshift/domain/timesheets/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callFunction } from '@/services/callFunction';

import { getQueryStatus } from '../queries/queryResult';
import type { PagedQueryResult } from '../queries/usePagedQuery';
import { useDebouncedValue } from '../useDebouncedValue';
import { useDependencies } from '../useDependencies';
import { useIsOnline } from '../useIsOnline';

const FIRST_PAGE_CURSOR: TimesheetPage['nextCursor'] = null;

/** The paged counterpart of useFetchedQuery. closeId serves only as a part of the cache key. */
export function useTimesheetRows(
  month: string,
  closeId: string | null,
  typedText: string,
): PagedQueryResult<TimesheetRow> {
  const { backend } = useDependencies();
  const isOnline = useIsOnline();
  const debouncedText = useDebouncedValue(typedText);
  // Ending a search applies at once, so that its matches are not taken for the whole month.
  const searchText = typedText === '' ? '' : debouncedText;
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['fetched', 'timesheetRows', month, closeId, searchText],
    queryFn: ({ pageParam }: { pageParam: TimesheetPage['nextCursor'] }) =>
      callFunction(backend, listTimesheetsContract, { month, searchText, cursor: pageParam }),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
  });
  const hasFailed = isError && !isFetching;
  return {
    data: data?.pages.flatMap((page) => page.rows),
    status: getQueryStatus({ hasData: data !== undefined, hasFailed, isOnline }),
    retry: () => void refetch(),
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
