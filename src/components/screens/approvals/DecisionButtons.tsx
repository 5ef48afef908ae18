import type { Decision } from '@larkshift/domain/requests/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

interface DecisionButtonsProps {
  /** Tells apart the buttons of several requests for a screen reader. */
  employeeName?: string;
  disabled?: boolean;
  onDecide: (decision: Decision) => void;
}

export function DecisionButtons({
  employeeName: name,
  disabled,
  onDecide,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {(['declined', 'approved'] as const).map((decision) => (
        <Button
          key={decision}
          variant={decision === 'approved' ? 'filled' : 'dangerTinted'}
          label={t(`approvals.decisions.${decision}.action`)}
          accessibilityLabel={name && t(`approvals.decisions.${decision}.actionFor`, { name })}
          disabled={disabled}
          onPress={() => onDecide(decision)}
        />
      ))}
    </ButtonRow>
  );
}
