import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldRow';
import { Switch } from '@/components/ui/Switch';

interface SwitchRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
}

export function SwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: SwitchRowProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <FieldRow label={label}>
      <Switch label={label} value={field.value} onChange={field.onChange} />
    </FieldRow>
  );
}
