import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Switch } from '@/components/ui/Switch';

interface RemoveShiftsRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RemoveShiftsRow(props: RemoveShiftsRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow label={props.label} description={t('holidays.add.removeShiftsHint')}>
      <Switch {...props} />
    </FieldRow>
  );
}
