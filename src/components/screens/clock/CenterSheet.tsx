import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';

interface CenterSheetProps {
  selection: ClockSelection;
  /** Runs after the choice has been applied to `selection`. */
  onSelect?: (centerId: string) => void;
  onClose: () => void;
}

export function CenterSheet({ selection, onSelect, onClose }: CenterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('clock.center')}
      options={selection.centerOptions.map(({ id, name }) => ({ value: id, label: name }))}
      value={selection.center?.id}
      onSelect={(centerId) => {
        selection.chooseCenter(centerId);
        onSelect?.(centerId);
      }}
      onClose={onClose}
    />
  );
}
