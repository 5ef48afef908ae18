import type { Employee } from '@larkshift/domain/employees/employee';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLeaveBalances } from '@/hooks/requests/useLeaveBalances';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';

import { formatSignedDays } from './formatSignedDays';

interface AdjustmentSectionProps {
  employee: Employee;
  year: number;
}

export function AdjustmentSection({ employee, year }: AdjustmentSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { timezone } = useSession().company;
  const balance = useLeaveBalances(employee).data?.find((candidate) => candidate.year === year);
  return (
    <Section title={t('requests.adjustments.title', { year })}>
      {balance?.adjustments.map(({ id, days, reason, createdAt }) => (
        <ListRow
          key={id}
          title={reason}
          subtitle={formatDate(getLocalDate(createdAt, timezone), 'shortWithYear')}
          value={formatSignedDays(days, formatNumber)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="options-outline" tone="primary" />}
        title={t('requests.adjustments.add')}
        subtitle={t('requests.adjustments.addHint')}
        onPress={() => router.push(`/admin/employees/${employee.id}/adjustment?year=${year}`)}
      />
    </Section>
  );
}
