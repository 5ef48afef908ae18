import { filterHolidaysByCenter, type Holiday } from '@larkshift/domain/holidays/holiday';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { useHolidays } from '@/hooks/company/useCompanyRecords';
import { useHolidayScopeName } from '@/hooks/holidays/useHolidayScopeName';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { HolidayRow } from './HolidayRow';

interface HolidayListProps {
  year: number;
  /** Null lists the holidays of every center. */
  centerId: string | null;
  header: ReactNode;
}

export function HolidayList({ year, centerId, header }: HolidayListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getScopeName = useHolidayScopeName();

  const groupByMonth = (allHolidays: Holiday[]): ListSection<Holiday>[] => {
    const holidays = centerId ? filterHolidaysByCenter(allHolidays, centerId) : allHolidays;
    return [...new Set(holidays.map(({ date }) => getDateMonth(date)))].map((month) => ({
      key: month,
      title: capitalizeText(formatDate(`${month}-01`, 'monthName')),
      items: holidays.filter(({ date }) => getDateMonth(date) === month),
    }));
  };

  return (
    <GroupedList
      result={mapQueryResult(useHolidays(year), groupByMonth)}
      header={header}
      getKey={(holiday) => holiday.id}
      renderRow={(holiday) => (
        <HolidayRow holiday={holiday} scope={getScopeName(holiday.centerId)} />
      )}
      empty={
        <EmptyState
          icon="flag-outline"
          title={t('holidays.empty.title', { year })}
          message={t('holidays.empty.message')}
        />
      }
    />
  );
}
