import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useLeaveImpact } from '@/hooks/approvals/useLeaveImpact';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

const MAX_NAMED_ABSENCE_COUNT = 3;

/** The balance afterwards and who else is away. Render it directly below the request's dates. */
export function LeaveImpact({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const currentYear = getDateYear(useToday());
  const { balances, absences } = useLeaveImpact(request);

  const namesYear = balances.some(({ year }) => year !== currentYear);
  const balanceLines = balances.map(({ year, availableDays: count }) =>
    t(namesYear ? 'approvals.leftInYear' : 'approvals.left', { count, year }),
  );
  const isOverdrawn = balances.some(({ availableDays }) => availableDays < 0);

  const absenceLines = absences.slice(0, MAX_NAMED_ABSENCE_COUNT).map((absence) =>
    t(absence.isApproved ? 'approvals.alsoAway' : 'approvals.alsoRequested', {
      name: absence.employeeName,
      dates: formatDateRange(absence),
    }),
  );
  const unnamedCount = absences.length - absenceLines.length;
  if (unnamedCount > 0) absenceLines.push(t('approvals.moreAway', { count: unnamedCount }));

  return (
    <>
      {balanceLines.length > 0 && (
        <Text variant="detail" color={isOverdrawn ? 'danger' : 'muted'} style={styles.balance}>
          {balanceLines.join('\n')}
        </Text>
      )}
      {absenceLines.length > 0 && (
        <Banner tone="warning" icon="people-outline" message={absenceLines.join('\n')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ balance: { marginTop: -spacing.md } });
