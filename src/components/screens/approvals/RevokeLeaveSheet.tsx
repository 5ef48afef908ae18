import { revokeLeaveContract } from '@larkshift/domain/requests/contracts';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { ReasonField } from './ReasonField';

interface RevokeLeaveSheetProps {
  request: EmployeeRequest;
  onClose: () => void;
}

export function RevokeLeaveSheet({ request, onClose }: RevokeLeaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(revokeLeaveContract.input, {
    requestId: request.id,
    reason: '',
  });
  const revocation = useCallableMutation(revokeLeaveContract);
  const revokeLeave = handleSubmit((input) =>
    revocation.mutate(input, {
      onSuccess: () => {
        showSuccess(t('approvals.amend.revoked'));
        onClose();
      },
    }),
  );
  return (
    <ConfirmSheet
      title={t('approvals.amend.revokeTitle')}
      message={t('approvals.amend.revokeMessage', { name: request.employeeName })}
      confirmLabel={t('approvals.amend.revokeConfirm')}
      isDestructive
      mutation={revocation}
      onConfirm={revokeLeave}
      onClose={onClose}
    >
      <ReasonField control={control} name="reason" />
    </ConfirmSheet>
  );
}
