import type { Center } from '@larkshift/domain/company/center';
import { restoreCenterContract } from '@larkshift/domain/company/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

interface RestoreCenterSheetProps {
  center: Center;
  onClose: () => void;
}

export function RestoreCenterSheet({ center, onClose }: RestoreCenterSheetProps): ReactNode {
  const { t } = useTranslation();
  const restoration = useCallableMutation(restoreCenterContract);
  const handleSuccess = (): void => {
    showSuccess(t('company.centers.restored', { name: center.name }));
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('company.centers.restoreTitle', { name: center.name })}
      message={t('company.centers.restoreMessage')}
      confirmLabel={t('company.centers.restoreConfirm')}
      mutation={restoration}
      onConfirm={() => restoration.mutate({ centerId: center.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
