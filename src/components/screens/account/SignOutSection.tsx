import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useSignOutPrompt } from '@/hooks/account/useSignOutPrompt';
import { useSession } from '@/hooks/session/useSession';

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const { employee, company } = useSession();
  const prompt = useSignOutPrompt();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.signOut.action')}
        variant="dangerPlain"
        onPress={() => setIsConfirming(true)}
      />
      <Text variant="detail" color="muted" align="center">
        {t('account.signedInAs', { company: company.name, email: employee.email })}
      </Text>
      {isConfirming && (
        <ConfirmSheet {...prompt} isDestructive onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
