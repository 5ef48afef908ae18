import type { Employee } from '@larkshift/domain/employees/employee';
import { useState } from 'react';

import { buildTeamMembersQuery } from '@/services/team.service';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useDebouncedValue } from '../useDebouncedValue';

/** Bounds the shifts that a schedule follows at once, whatever the headcount. */
const TEAM_PAGE_SIZE = 50;

export interface TeamPage {
  members: QueryResult<Employee[]>;
  /** True when the unfiltered team exceeds one page. */
  isLargeTeam: boolean;
  pageNumber: number;
  showPreviousPage: (() => void) | null;
  showNextPage: (() => void) | null;
}

/**
 * One page of the user's team. Only a large team is filtered here, by default center; the caller
 * filters a small one by its shifts as well.
 */
export function useTeamPage(centerId: string | null, typedSearchText: string): TeamPage {
  const viewer = useSession().employee;
  const searchText = useDebouncedValue(typedSearchText);
  // The record after the page's last one is the next page's cursor.
  const limit = TEAM_PAGE_SIZE + 1;
  const firstPage = useLiveQuery({
    ...buildTeamMembersQuery(viewer, { defaultCenterId: null, searchText: '', cursor: '' }),
    limit,
  });
  const isLargeTeam = firstPage.data?.length === limit;

  const filterKey = `${centerId} ${searchText}`;
  const [visited, setVisited] = useState<{ filterKey: string; cursors: string[] } | null>(null);
  const cursors = visited?.filterKey === filterKey ? visited.cursors : [];
  const page = useLiveQuery({
    ...buildTeamMembersQuery(viewer, {
      defaultCenterId: isLargeTeam ? centerId : null,
      searchText,
      cursor: cursors.at(-1) ?? '',
    }),
    limit,
  });
  const nextCursor = page.data?.[TEAM_PAGE_SIZE]?.sortName;

  return {
    members: mapQueryResult(page, (employees) => employees.slice(0, TEAM_PAGE_SIZE)),
    isLargeTeam,
    pageNumber: cursors.length + 1,
    showPreviousPage:
      cursors.length > 0 ? () => setVisited({ filterKey, cursors: cursors.slice(0, -1) }) : null,
    showNextPage: nextCursor
      ? () => setVisited({ filterKey, cursors: [...cursors, nextCursor] })
      : null,
  };
}
