import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/session/useSession';
import { formatTimezone } from '@/i18n/formatTimezone';

export function CompanyDetailsSection(): ReactNode {
  const { t } = useTranslation();
  const { name, code, timezone } = useSession().company;
  return (
    <Section
      title={t('company.settings.companySection')}
      action={{ label: t('company.settings.edit'), onPress: () => router.push('/admin/company') }}
    >
      <FieldRow label={t('company.settings.name')} value={name} />
      <FieldRow label={t('company.settings.code')} value={code} />
      <FieldRow label={t('company.settings.timezone')} value={formatTimezone(timezone)} />
    </Section>
  );
}
