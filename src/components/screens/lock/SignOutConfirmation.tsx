import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSignOutPrompt } from '@/hooks/account/useSignOutPrompt';

/** A card, because iOS cannot present a Sheet from LockOverlay. */
export function SignOutConfirmation({ onCancel }: { onCancel: () => void }): ReactNode {
  const { title, message, confirmLabel, cancelLabel, onConfirm } = useSignOutPrompt();
  return (
    <Card>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="tinted" onPress={onCancel} />
    </Card>
  );
}
