import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { Text } from '@/components/ui/Text';
import type { InviteDelivery } from '@/hooks/employeeImport/useInviteDelivery';

export function InviteStatus({ delivery }: { delivery: InviteDelivery }): ReactNode {
  const { t } = useTranslation();
  const { progress, sentCount, unsentCount, error } = delivery;

  if (progress) {
    const label = t('employeeImport.invites.sending', { ...progress });
    return (
      <Card>
        <ProgressStatus label={label} {...progress} />
      </Card>
    );
  }
  if (sentCount !== undefined) {
    const message = t('employeeImport.invites.sent', { count: sentCount });
    return sentCount > 0 && <Banner tone="success" icon="mail-outline" message={message} />;
  }
  if (unsentCount === 0 && !error) return null;
  return (
    <Card>
      {unsentCount > 0 && (
        <Text variant="title">{t('employeeImport.invites.unsent', { count: unsentCount })}</Text>
      )}
      {delivery.isQuotaReached ? (
        <Text color="muted">{t('employeeImport.invites.quotaReached')}</Text>
      ) : (
        <ErrorBanner error={error} />
      )}
      <Button
        label={t('employeeImport.invites.resend')}
        icon="mail-outline"
        variant="tinted"
        onPress={delivery.sendInvites}
      />
    </Card>
  );
}
