import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';

interface HolidayScopeRowProps {
  centerId: string | null;
  onChange: (centerId: string | null) => void;
}

export function HolidayScopeRow({ centerId, onChange }: HolidayScopeRowProps): ReactNode {
  const { t } = useTranslation();
  const options = [{ value: null, label: t('holidays.wholeCompany') }, ...useCenterOptions()];
  return (
    <SelectRow label={t('holidays.scope')} options={options} value={centerId} onChange={onChange} />
  );
}
