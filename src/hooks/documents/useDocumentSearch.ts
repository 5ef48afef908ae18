import {
  createDocumentMatcher,
  type DocumentFilter,
} from '@larkshift/domain/documents/documentSearch';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { useState } from 'react';

import type { QueryResult } from '../queries/queryResult';
import type { PagedQueryResult } from '../queries/usePagedQuery';

const PAGE_SIZE = 30;

/** Searches every document, and pages the matches, since a list lays out all of its rows. */
export function useDocumentSearch(
  result: QueryResult<EmployeeDocument[]>,
  filter: DocumentFilter,
): PagedQueryResult<EmployeeDocument> {
  const filterKey = `${filter.type} ${filter.searchText}`;
  const [extension, setExtension] = useState<{ filterKey: string; limit: number } | null>(null);
  const limit = extension?.filterKey === filterKey ? extension.limit : PAGE_SIZE;
  const matches = result.data?.filter(createDocumentMatcher(filter));
  const hasMore = (matches?.length ?? 0) > limit;

  return {
    ...result,
    data: matches?.slice(0, limit),
    hasMore,
    loadMore: () => {
      if (hasMore) setExtension({ filterKey, limit: limit + PAGE_SIZE });
    },
  };
}
