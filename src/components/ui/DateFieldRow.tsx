import type { ReactNode } from 'react';

import { DateTimeButton } from './DateTimeButton';
import { FieldRow } from './FieldRow';

interface DateFieldRowProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

export function DateFieldRow({ error, ...props }: DateFieldRowProps): ReactNode {
  return (
    <FieldRow label={props.label} error={error}>
      <DateTimeButton mode="date" {...props} />
    </FieldRow>
  );
}
