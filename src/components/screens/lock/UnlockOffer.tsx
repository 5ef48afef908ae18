import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useBiometrics } from '@/hooks/lock/useBiometrics';
import { useUnlockSetting } from '@/hooks/lock/useUnlockSetting';
import { useSessionStore } from '@/hooks/session/useSession';

/** Asks once after a sign-in, on a phone that has enrolled biometrics. */
export function UnlockOffer(): ReactNode {
  const { t } = useTranslation();
  const { preference, setEnabled } = useUnlockSetting();
  const { enrolledType, unlockLabel } = useBiometrics();
  const isRestored = useSessionStore((state) => state.isRestored);
  if (isRestored || preference !== 'undecided' || !enrolledType) return null;
  return (
    <ConfirmSheet
      title={unlockLabel}
      message={t('account.lock.offer.message')}
      confirmLabel={t('account.lock.offer.accept')}
      cancelLabel={t('account.lock.offer.decline')}
      onConfirm={() => setEnabled(true)}
      onClose={() => setEnabled(false)}
    />
  );
}
