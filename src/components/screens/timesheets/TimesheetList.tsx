import type { TimesheetRow } from '@larkshift/domain/timesheets/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { combineQueryResults, mapQueryResult } from '@/hooks/queries/queryResult';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { MonthTimesheets } from '@/hooks/timesheets/useMonthTimesheets';
import { capitalizeText } from '@/i18n/formatters';

import { BlockerRow, type NamedBlocker } from './BlockerRow';
import { PersonTimesheetRow } from './PersonTimesheetRow';

type ListItem = NamedBlocker | TimesheetRow;

interface TimesheetListProps {
  timesheets: MonthTimesheets;
  /** Hides the blockers, and names the month, since `header` then has no month stepper. */
  isSearching: boolean;
  header: ReactNode;
}

function getItemKey(item: ListItem): string {
  if (!('type' in item)) return item.employeeId;
  return item.requestId ?? `${item.employeeId}/${item.date}/${item.type}`;
}

export function TimesheetList({
  timesheets: { month, period, blockerList, totals, rows },
  isSearching,
  header,
}: TimesheetListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { blockers = [], blockerCount = 0, blockedEmployeeIds = [] } = blockerList.data ?? {};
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
      items: isSearching ? [] : blockers,
    },
    {
      key: 'people',
      title: isSearching ? capitalizeText(formatMonth(month)) : t('timesheets.people'),
      items: rows.data ?? [],
    },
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
      header={header}
      empty={
        isSearching ? (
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
