import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayrollActions } from '@/components/screens/timesheets/PayrollActions';
import { TimesheetList } from '@/components/screens/timesheets/TimesheetList';
import { TimesheetSummary } from '@/components/screens/timesheets/TimesheetSummary';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useSession } from '@/hooks/session/useSession';
import { useMonthTimesheets } from '@/hooks/timesheets/useMonthTimesheets';
import { useTimesheetMonth } from '@/hooks/timesheets/useTimesheetMonth';

export default function TimesheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const isHr = useSession().employee.role === 'hr';
  const { month, setMonth } = useTimesheetMonth();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const timesheets = useMonthTimesheets(month, searchText ?? '');
  // A closed month without timesheets still needs Reopen.
  const isEmptyOpenMonth =
    timesheets.rows.data?.length === 0 && timesheets.period.data?.status === 'open';
  const hasActions = isHr && !isSearching && !isEmptyOpenMonth;

  return (
    <Screen
      title={t('timesheets.title')}
      action={
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={t(isSearching ? 'timesheets.endSearch' : 'common.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
      footer={hasActions && <PayrollActions timesheets={timesheets} />}
    >
      <TimesheetList
        timesheets={timesheets}
        isSearching={isSearching}
        header={
          isSearching ? (
            <SearchField
              label={t('timesheets.search')}
              value={searchText}
              onChange={setSearchText}
              autoFocus
            />
          ) : (
            <TimesheetSummary timesheets={timesheets} onChangeMonth={setMonth} />
          )
        }
      />
    </Screen>
  );
}
