import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

import { BrandedPage } from '../auth/BrandedPage';
import { BiometricUnlockButton } from './BiometricUnlockButton';
import { InlineSignOut } from './InlineSignOut';
import { PasswordUnlockForm } from './PasswordUnlockForm';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fullName } = useSession().employee;
  return (
    <BrandedPage
      subtitle={t('account.lock.greeting', { name: fullName })}
      footnote={t('account.lock.footnote')}
    >
      <View style={styles.controls}>
        <BiometricUnlockButton onUnlock={onUnlock} />
        <PasswordUnlockForm onUnlock={onUnlock} />
        <InlineSignOut />
      </View>
    </BrandedPage>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
