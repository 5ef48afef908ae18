import type { Employee } from '@larkshift/domain/employees/employee';
import { hasScheduleEntry } from '@larkshift/domain/shifts/scheduleDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleDayList } from '@/components/screens/shifts/ScheduleDayList';
import { PeriodCard } from '@/components/screens/team/PeriodCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useRangeSchedule } from '@/hooks/shifts/useRangeSchedule';
import { useSchedulePeriod } from '@/hooks/team/useSchedulePeriod';

interface EmployeePlannerProps {
  employee: Employee;
  initialDate: string | undefined;
}

/** One employee's shifts, each of which opens its form. */
export function EmployeePlanner({ employee, initialDate }: EmployeePlannerProps): ReactNode {
  const { t } = useTranslation();
  const period = useSchedulePeriod(initialDate);
  const result = useRangeSchedule(employee, period.range);
  const params = { employeeId: employee.id, date: period.anchorDate };

  return (
    <Screen
      title={employee.fullName}
      footer={
        employee.active && (
          <Button
            label={t('shiftPlanning.assign')}
            onPress={() => router.push({ pathname: '/admin/shifts/new', params })}
          />
        )
      }
    >
      <ScheduleDayList
        result={mapQueryResult(result, (days) => days.filter(hasScheduleEntry))}
        header={<PeriodCard period={period} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('shifts.empty.title')}
            message={t('shiftPlanning.emptyPeriod')}
          />
        }
        onPressShift={({ id }) => router.push(`/admin/shifts/${id}`)}
      />
    </Screen>
  );
}
