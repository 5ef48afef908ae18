import { closeMonthContract } from '@larkshift/domain/timesheets/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

interface CloseMonthSheetProps {
  month: string;
  /** The month can have gained a blocker since its list was loaded. */
  onRefused: () => void;
  onClose: () => void;
}

export function CloseMonthSheet({ month, onRefused, onClose }: CloseMonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeMonth = useCallableMutation(closeMonthContract);
  const finishClose = (): void => {
    showSuccess(t('timesheets.close.done', { month }));
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('timesheets.close.title', { month })}
      message={t('timesheets.close.message')}
      confirmLabel={t('timesheets.close.confirm')}
      mutation={closeMonth}
      onConfirm={() => closeMonth.mutate({ month }, { onSuccess: finishClose, onError: onRefused })}
      onClose={onClose}
    />
  );
}
