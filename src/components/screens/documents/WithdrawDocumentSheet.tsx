import { withdrawDocumentContract } from '@larkshift/domain/documents/contracts';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

interface WithdrawDocumentSheetProps {
  document: EmployeeDocument;
  onWithdrawn: () => void;
  onClose: () => void;
}

export function WithdrawDocumentSheet({
  document,
  onWithdrawn,
  onClose,
}: WithdrawDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useCallableMutation(withdrawDocumentContract);
  const handleSuccess = (): void => {
    showSuccess(t('documents.withdraw.success'));
    onClose();
    onWithdrawn();
  };
  return (
    <ConfirmSheet
      title={t('documents.withdraw.title')}
      message={t('documents.withdraw.message', {
        title: document.title,
        name: document.employeeName,
      })}
      confirmLabel={t('documents.withdraw.confirm')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate({ documentId: document.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      {document.openedAt !== null && (
        <Banner tone="warning" icon="eye-outline" message={t('documents.withdraw.openedWarning')} />
      )}
    </ConfirmSheet>
  );
}
