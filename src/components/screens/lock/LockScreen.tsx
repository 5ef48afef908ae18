import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

import { BrandedPage } from '../auth/BrandedPage';
import { BiometricUnlockButton } from './BiometricUnlockButton';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import { SignOutConfirmation } from './SignOutConfirmation';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fullName } = useSession().employee;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <BrandedPage
      subtitle={t('account.lock.greeting', { name: fullName })}
      footnote={t('account.lock.footnote')}
    >
      {isSigningOut ? (
        <SignOutConfirmation onCancel={() => setIsSigningOut(false)} />
      ) : (
        <View style={styles.controls}>
          <BiometricUnlockButton onUnlock={onUnlock} />
          <PasswordUnlockForm onUnlock={onUnlock} />
          <Button
            label={t('account.signOut.action')}
            variant="plain"
            onPress={() => setIsSigningOut(true)}
          />
        </View>
      )}
    </BrandedPage>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
