import { useTranslation } from 'react-i18next';

import { useUnsentClockEvents } from '../clock/useUnsentClockEvents';
import { useSessionStore } from '../session/useSession';

interface SignOutPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
}

/** The confirmation before a sign-out. It becomes a warning while clock events are unsent. */
export function useSignOutPrompt(): SignOutPrompt {
  const { t } = useTranslation();
  const endSession = useSessionStore((state) => state.endSession);
  const count = useUnsentClockEvents().length;
  const hasUnsentEvents = count > 0;
  return {
    title: hasUnsentEvents
      ? t('account.signOut.unsentTitle', { count })
      : t('account.signOut.title'),
    message: t(hasUnsentEvents ? 'account.signOut.unsentMessage' : 'account.signOut.message'),
    confirmLabel: t(hasUnsentEvents ? 'account.signOut.confirmUnsent' : 'account.signOut.confirm'),
    cancelLabel: t('account.signOut.cancel'),
    onConfirm: () => void endSession(),
  };
}
