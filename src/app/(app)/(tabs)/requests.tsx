import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalsRow } from '@/components/screens/approvals/ApprovalsRow';
import { LeaveBalanceCard } from '@/components/screens/requests/LeaveBalanceCard';
import { RequestList } from '@/components/screens/requests/RequestList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function RequestsTab(): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const currentYear = getDateYear(useToday());
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? currentYear;
  const newRequestAction = {
    icon: 'add',
    label: t('requests.newRequest'),
    onPress: () => router.push('/requests/new'),
  } as const;

  return (
    <TabScreen
      title={t('common.tabs.requests')}
      eyebrow={t('requests.vacationYear', { year })}
      actions={
        <>
          <IconButton
            isOnHeader
            icon="calendar-outline"
            label={t('requests.calendar.title')}
            onPress={() => router.push('/requests/calendar')}
          />
          <IconButton isOnHeader {...newRequestAction} />
        </>
      }
    >
      <RequestList
        employee={employee}
        header={
          <>
            <LeaveBalanceCard employee={employee} year={year} onChangeYear={setSelectedYear} />
            {employee.role !== 'employee' && <ApprovalsRow />}
          </>
        }
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('requests.empty.title')}
            message={t('requests.empty.message')}
            action={newRequestAction}
          />
        }
      />
    </TabScreen>
  );
}
