import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/session/useSession';

import { PayrollActions } from './PayrollActions';
import { TimesheetList } from './TimesheetList';

export function TimesheetsView({ initialMonth }: { initialMonth: string }): ReactNode {
  const { t } = useTranslation();
  const isHr = useSession().employee.role === 'hr';
  const [month, setMonth] = useState(initialMonth);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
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
      footer={isHr && !isSearching && <PayrollActions month={month} />}
    >
      <TimesheetList
        month={month}
        onChangeMonth={setMonth}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
    </Screen>
  );
}
