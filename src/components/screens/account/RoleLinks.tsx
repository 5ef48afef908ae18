import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/session/useSession';

export function RoleLinks(): ReactNode {
  const { t } = useTranslation();
  const { employee, company } = useSession();
  if (employee.role === 'employee') return null;
  return (
    <Section>
      {employee.role === 'hr' ? (
        <ListRow
          leading={<IconTile icon="business-outline" tone="primary" />}
          title={t('account.manageCompany')}
          subtitle={company.name}
          accessibilityLabel={t('account.manageCompany')}
          onPress={() => router.push('/admin')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="stats-chart-outline" tone="primary" />}
          title={t('account.timesheets')}
          onPress={() => router.push('/team/timesheets')}
        />
      )}
    </Section>
  );
}
