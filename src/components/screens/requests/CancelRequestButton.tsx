import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useServerMutation } from '@/hooks/queries/useServerMutation';
import { cancelRequest } from '@/services/requests.service';

/** The sheet outlives the button, so that it can report a decision that came first. */
export function CancelRequestButton({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useServerMutation(cancelRequest);

  const closeSheet = (): void => {
    setIsConfirming(false);
    cancellation.reset();
  };
  const confirmCancellation = (): void =>
    cancellation.mutate(request.id, {
      onSuccess: () => {
        showSuccess(t('requests.detail.cancelled'));
        closeSheet();
      },
    });

  return (
    <>
      {request.status === 'pending' && (
        <Button
          variant="dangerPlain"
          label={t('requests.detail.cancel')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('requests.detail.cancelTitle')}
          message={t('requests.detail.cancelMessage')}
          confirmLabel={t('requests.detail.cancelConfirm')}
          cancelLabel={t('requests.detail.keep')}
          isDestructive
          mutation={cancellation}
          onConfirm={confirmCancellation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
