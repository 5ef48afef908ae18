import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSignOutPrompt } from '@/hooks/account/useSignOutPrompt';

/** Confirms in place, because iOS cannot present a Sheet from LockOverlay. */
export function InlineSignOut(): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, onConfirm } = useSignOutPrompt();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) {
    return (
      <Button
        label={t('account.signOut.action')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <Card>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="tinted" onPress={() => setIsConfirming(false)} />
    </Card>
  );
}
