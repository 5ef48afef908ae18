import type { Employee } from '@larkshift/domain/employees/employee';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/time/useCurrentTime';

import { AdjustmentSection } from './AdjustmentSection';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { RequestList } from './RequestList';

/** HR's view of one person's balance, adjustments and requests. */
export function EmployeeRequests({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(getDateYear(useToday()));
  const params = { employeeId: employee.id };

  return (
    <RequestList
      employee={employee}
      header={
        <>
          <LeaveBalanceCard employee={employee} year={year} onChangeYear={setYear} />
          <AdjustmentSection employee={employee} year={year} />
          <Section>
            <ListRow
              leading={<IconTile {...CATEGORY_APPEARANCE.vacation} />}
              title={t('requests.fileLeave')}
              onPress={() => router.push({ pathname: '/requests/new', params })}
            />
            <ListRow
              leading={<IconTile {...CATEGORY_APPEARANCE.correction} />}
              title={t('corrections.file')}
              onPress={() => router.push({ pathname: '/corrections/new', params })}
            />
          </Section>
        </>
      }
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t('requests.empty.employeeTitle')}
          message={t('requests.empty.employeeMessage')}
        />
      }
    />
  );
}
