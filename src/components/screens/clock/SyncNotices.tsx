import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import { useClockQueue } from '@/hooks/clock/useClockQueue';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useIsOnline } from '@/hooks/useIsOnline';

function ConnectionNotice({ day }: { day: ClockDay }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSendFailed = useClockQueue((queue) => queue.failureCount > 0);
  const flushQueue = useClockQueue((queue) => queue.flushQueue);
  const count = day.unsentEvents.length;
  const bannerProps = { tone: 'warning', icon: 'cloud-offline-outline', isCompact: true } as const;

  if (!isOnline) {
    const message = count > 0 ? t('clock.offlineUnsent', { count }) : t('clock.offline');
    return <Banner {...bannerProps} message={message} />;
  }
  if (hasSendFailed && count > 0) {
    return (
      <Banner {...bannerProps} message={t('clock.unreachable', { count })}>
        <TextButton variant="bodyStrong" label={t('common.retry')} onPress={flushQueue} />
      </Banner>
    );
  }
  if (!day.hasLoadFailed && day.status !== 'unknown') return null;
  return (
    <Banner {...bannerProps} message={t('clock.notLoaded')}>
      <TextButton variant="bodyStrong" label={t('common.retry')} onPress={day.retry} />
    </Banner>
  );
}

export function SyncNotices({ day }: { day: ClockDay }): ReactNode {
  const { t } = useTranslation();
  const hasUnreadableTaps = useClockQueue((queue) => queue.hasUnreadableTaps);
  const dismissUnreadableTaps = useClockQueue((queue) => queue.dismissUnreadableTaps);
  return (
    <>
      <ConnectionNotice day={day} />
      {hasUnreadableTaps && (
        <Banner isCompact tone="danger" icon="alert-circle-outline" message={t('clock.unreadable')}>
          <TextButton
            variant="bodyStrong"
            label={t('clock.acknowledge')}
            onPress={() => dismissUnreadableTaps().catch(showError)}
          />
        </Banner>
      )}
    </>
  );
}
