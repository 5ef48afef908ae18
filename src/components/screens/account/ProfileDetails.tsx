import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { useSession } from '@/hooks/session/useSession';

export function ProfileDetails(): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const center = useCenters().data?.find(({ id }) => id === employee.defaultCenterId);
  const details = [
    { label: t('account.employeeId'), value: employee.employeeNo },
    { label: t('account.department'), value: employee.department },
    { label: t('account.center'), value: center?.name },
    { label: t('account.manager'), value: employee.managerName },
  ];
  return (
    <Section>
      {details.map(({ label, value }) => (
        <FieldRow key={label} label={label} value={value || '–'} />
      ))}
    </Section>
  );
}
