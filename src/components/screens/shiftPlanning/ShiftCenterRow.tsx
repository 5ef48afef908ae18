import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { SelectRow } from '@/components/ui/SelectRow';
import { ValueButton } from '@/components/ui/ValueButton';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import type { ShiftForm } from '@/hooks/shiftPlanning/useShiftForm';

/** With no center to choose, opens the center form above this one, which keeps its input. */
export function ShiftCenterRow({ form: { control } }: { form: ShiftForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'centerId' });
  const options = useCenterOptions(field.value);
  const label = t('shiftPlanning.center');
  const error = fieldState.error?.message;

  if (options.length === 0) {
    return (
      <FieldRow label={label} error={error}>
        <ValueButton
          label={label}
          value={t('company.centers.add')}
          onPress={() => router.push('/admin/centers/new')}
        />
      </FieldRow>
    );
  }
  return (
    <SelectRow
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}
