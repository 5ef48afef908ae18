import {
  createDocumentMatcher,
  type DocumentFilter,
} from '@larkshift/domain/documents/documentSearch';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { useCallback, useState } from 'react';

import type { QueryResult } from '../queries/queryResult';
import type { PagedQueryResult } from '../queries/usePagedQuery';

const PAGE_SIZE = 30;

const EMPTY_FILTER: DocumentFilter = { searchText: '', type: null };

interface DocumentSearch {
  matches: PagedQueryResult<EmployeeDocument>;
  setFilter: (filter: DocumentFilter) => void;
}

/** Searches every document, and pages the matches, since a list lays out all of its rows. */
export function useDocumentSearch(result: QueryResult<EmployeeDocument[]>): DocumentSearch {
  const [{ filter, limit }, setSearch] = useState({
    filter: EMPTY_FILTER,
    limit: PAGE_SIZE,
  });
  const allMatches = result.data?.filter(createDocumentMatcher(filter));
  const hasMore = (allMatches?.length ?? 0) > limit;
  const loadMore = (): void => {
    if (hasMore) setSearch((search) => ({ ...search, limit: search.limit + PAGE_SIZE }));
  };

  return {
    matches: { ...result, data: allMatches?.slice(0, limit), hasMore, loadMore },
    setFilter: useCallback((nextFilter) => setSearch({ filter: nextFilter, limit: PAGE_SIZE }), []),
  };
}
