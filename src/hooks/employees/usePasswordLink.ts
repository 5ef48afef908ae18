import { useTranslation } from 'react-i18next';

import { showError, showSuccess } from '../feedback/outcomeFeedback';
import { usePasswordReset } from '../session/usePasswordReset';

/** Mails a set-password link to an employee, and reports the outcome in a notice. */
export function usePasswordLink(email: string): { sendLink: () => void; isSending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = usePasswordReset();
  const sendLink = (): void => {
    if (isPending) return;
    mutate(email, {
      onSuccess: () => showSuccess(t('employees.person.linkSent', { email })),
      onError: showError,
    });
  };
  return { sendLink, isSending: isPending };
}
