import { MAX_NOTE_LENGTH } from '@larkshift/domain/records/fieldSchemas';
import { reopenMonthContract } from '@larkshift/domain/timesheets/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

interface ReopenMonthSheetProps {
  month: string;
  onClose: () => void;
}

export function ReopenMonthSheet({ month, onClose }: ReopenMonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(reopenMonthContract.input, { month, reason: '' });
  const reopenMonth = useCallableMutation(reopenMonthContract);
  const finishReopen = (): void => {
    showSuccess(t('timesheets.reopen.done', { month }));
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('timesheets.reopen.title', { month })}
      message={t('timesheets.reopen.message')}
      confirmLabel={t('timesheets.reopen.confirm')}
      isDestructive
      mutation={reopenMonth}
      onConfirm={handleSubmit((input) => reopenMonth.mutate(input, { onSuccess: finishReopen }))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('timesheets.reopen.reason')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
