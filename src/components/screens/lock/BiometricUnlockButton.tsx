import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useBiometrics } from '@/hooks/lock/useBiometrics';

/** Prompts once when it appears, and again on each press. */
export function BiometricUnlockButton({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const { enrolledType, unlockLabel, authenticate } = useBiometrics();
  const [hasFailed, setHasFailed] = useState(false);
  const isEnrolled = Boolean(enrolledType);

  function requestUnlock(): void {
    void authenticate().then((isRecognized) => (isRecognized ? onUnlock() : setHasFailed(true)));
  }

  const promptOnAppear = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isEnrolled) promptOnAppear();
  }, [isEnrolled]);

  if (!isEnrolled) return null;
  const isFace = enrolledType === 'face_id' || enrolledType === 'face';
  return (
    <>
      {hasFailed && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          message={t('account.lock.notRecognized')}
        />
      )}
      <Button
        label={unlockLabel}
        icon={isFace ? 'scan-outline' : 'finger-print-outline'}
        onPress={requestUnlock}
      />
    </>
  );
}
