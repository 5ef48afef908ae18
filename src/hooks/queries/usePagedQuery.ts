import type {
  CollectionName,
  CollectionRecords,
} from '@larkshift/domain/records/collectionSchemas';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { RecordQuery } from '@/services/recordQuery';

import type { QueryResult } from './queryResult';
import { useLiveQuery } from './useLiveQuery';

const DEFAULT_PAGE_SIZE = 30;

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Follows the first pages of an ordered query. loadMore raises its limit by one page. */
export function usePagedQuery<Name extends CollectionName>(
  recordQuery: RecordQuery<Name>,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedQueryResult<CollectionRecords[Name]> {
  const queryHash = hashKey([recordQuery]);
  const [lastExtension, setLastExtension] = useState<{
    queryHash: string;
    limit: number;
    previousRecords: CollectionRecords[Name][];
  } | null>(null);
  const extension = lastExtension?.queryHash === queryHash ? lastExtension : null;
  const limit = extension?.limit ?? pageSize;

  const result = useLiveQuery({ ...recordQuery, limit });
  const data = result.data ?? extension?.previousRecords;
  const hasMore = (result.data?.length ?? 0) >= limit;

  return {
    ...result,
    data,
    status: data && result.status !== 'error' ? 'ready' : result.status,
    hasMore,
    loadMore: () => {
      if (!hasMore || !data) return;
      setLastExtension({ queryHash, limit: limit + pageSize, previousRecords: data });
    },
  };
}
