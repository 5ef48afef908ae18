import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { CompanyOverview } from '@/hooks/admin/useCompanyOverview';
import { useFormatters } from '@/hooks/time/useFormatters';

import { AdminLinkRow } from './AdminLinkRow';

export function CompanySection({ overview }: { overview: CompanyOverview | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Section title={t('admin.company')}>
      <AdminLinkRow name="employees" value={overview && formatNumber(overview.employeeCount)} />
      <AdminLinkRow name="shifts" />
      <AdminLinkRow name="documents" />
      <AdminLinkRow name="centers" value={overview && formatNumber(overview.centerCount)} />
      <AdminLinkRow name="holidays" />
      <AdminLinkRow name="settings" />
      <AdminLinkRow name="activityLog" />
    </Section>
  );
}
