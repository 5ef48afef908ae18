import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BiometricType } from '@/ports/biometrics';

import { useDependencies } from '../useDependencies';

interface BiometricsState {
  /** Undefined while loading, and null when the phone has no enrolled biometrics. */
  enrolledType: BiometricType | null | undefined;
  /** Such as "Unlock with Face ID". */
  unlockLabel: string;
  /** Resolves false on any failure. */
  authenticate: () => Promise<boolean>;
}

export function useBiometrics(): BiometricsState {
  const { t } = useTranslation();
  const { biometrics } = useDependencies();
  const { data: enrolledType } = useQuery({
    queryKey: ['device', 'biometricType'],
    queryFn: () => biometrics.getEnrolledType().catch(() => null),
    networkMode: 'always',
  });
  return {
    enrolledType,
    unlockLabel: t(`account.lock.unlockWith.${enrolledType ?? 'unknown'}`),
    authenticate: () =>
      biometrics
        .authenticate({ prompt: t('account.lock.prompt'), cancel: t('common.cancel') })
        .catch(() => false),
  };
}
