import type { ReactNode } from 'react';

import { FieldRow } from './FieldRow';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  description?: string;
}

export function SwitchRow({ description, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <FieldRow label={switchProps.label} description={description}>
      <Switch {...switchProps} />
    </FieldRow>
  );
}
