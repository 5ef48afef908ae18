import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/session/useSession';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';

export function ProfileDetails(): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const getCenterName = useCenterNames();
  const details = [
    { label: t('account.employeeId'), value: employee.employeeNo },
    { label: t('account.department'), value: employee.department },
    { label: t('account.center'), value: getCenterName(employee.defaultCenterId) },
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
