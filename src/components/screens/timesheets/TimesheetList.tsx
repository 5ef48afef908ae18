import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import type { TimesheetRow } from '@larkshift/domain/timesheets/contracts';
import { getCompletedCloseId } from '@larkshift/domain/timesheets/payrollPeriod';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { SearchField } from '@/components/ui/SearchField';
import { combineQueryResults, mapQueryResult } from '@/hooks/queries/queryResult';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useCloseBlockers } from '@/hooks/timesheets/useCloseBlockers';
import { usePayrollPeriod } from '@/hooks/timesheets/usePayrollPeriod';
import { useTimesheetRows } from '@/hooks/timesheets/useTimesheetRows';
import { useTimesheetTotals } from '@/hooks/timesheets/useTimesheetTotals';

import { BlockerRow, type NamedBlocker } from './BlockerRow';
import { PersonTimesheetRow } from './PersonTimesheetRow';
import { TimesheetTotalsCard } from './TimesheetTotalsCard';

type ListItem = NamedBlocker | TimesheetRow;

interface TimesheetListProps {
  month: string;
  onChangeMonth: (month: string) => void;
  /** Null while the search field is hidden. */
  searchText: string | null;
  onChangeSearchText: (searchText: string) => void;
}

function getItemKey(item: ListItem): string {
  return 'type' in item ? (item.requestId ?? `${item.employeeId}/${item.date}`) : item.employeeId;
}

export function TimesheetList({
  month,
  onChangeMonth,
  searchText,
  onChangeSearchText,
}: TimesheetListProps): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getDateMonth(useToday());
  const period = usePayrollPeriod(month);
  const closeId = getCompletedCloseId(period.data);
  const blockerList = useCloseBlockers(month);
  const totals = useTimesheetTotals(month, closeId);
  const rows = useTimesheetRows(month, closeId, searchText ?? '');

  const { blockers = [], blockerCount = 0, blockedEmployeeIds = [] } = blockerList.data ?? {};
  const overview = combineQueryResults({
    totals,
    blockedCount: mapQueryResult(blockerList, () => blockedEmployeeIds.length),
  });
  // The rows do not wait for the totals, but a failure of either offers the same retry.
  const content = combineQueryResults({
    period,
    blockerList,
    rows,
    ...(totals.status === 'error' && { totals }),
  });
  const sections: ListSection<ListItem>[] = [
    {
      key: 'blockers',
      title: t('timesheets.toFix'),
      detail:
        blockerCount > blockers.length
          ? t('timesheets.firstBlockers', { listedCount: blockers.length, blockerCount })
          : undefined,
      items: searchText ? [] : blockers,
    },
    { key: 'people', title: t('timesheets.people'), items: rows.data ?? [] },
  ];

  return (
    <GroupedList
      result={mapQueryResult(content, () => sections)}
      getKey={getItemKey}
      renderRow={(item) =>
        'type' in item ? (
          <BlockerRow blocker={item} />
        ) : (
          <PersonTimesheetRow
            row={item}
            month={month}
            isBlocked={blockedEmployeeIds.includes(item.employeeId)}
          />
        )
      }
      onEndReached={rows.loadMore}
      header={
        searchText === null ? (
          <>
            <TimesheetTotalsCard
              month={month}
              lastMonth={currentMonth}
              onChangeMonth={onChangeMonth}
              isLoading={overview.status === 'loading'}
              overview={overview.status === 'ready' ? overview.data : undefined}
            />
            {period.data?.status === 'closed' && (
              <Banner tone="success" icon="lock-closed-outline" message={t('timesheets.closed')} />
            )}
            {period.data?.status === 'closing' && (
              <Banner tone="warning" icon="hourglass-outline" message={t('timesheets.closing')} />
            )}
          </>
        ) : (
          <SearchField
            label={t('timesheets.search')}
            value={searchText}
            onChange={onChangeSearchText}
            autoFocus
          />
        )
      }
      empty={
        searchText ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="stats-chart-outline"
            title={t('timesheets.empty.title')}
            message={t('timesheets.empty.message')}
          />
        )
      }
    />
  );
}
