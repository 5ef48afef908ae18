import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useClockQueue } from '@/hooks/clock/useClockQueue';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';
import { isRefusal } from '@/store/clockQueueStore';

import { ClockEntryRow } from './ClockEntryRow';

/** Reports the online taps that showed as recorded and that the server then rejected. */
export function ServerRefusalSheet(): ReactNode {
  const { t } = useTranslation();
  const refusals = useClockQueue((queue) => queue.results).filter(isRefusal);
  const dismissRefusals = useClockQueue((queue) => queue.dismissRefusals);
  const [dismissedEventId, setDismissedEventId] = useState<string | null>(null);
  const runAfterSheetCloses = useSheetCloseDelay();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  useEffect(() => {
    runAfterSheetCloses(() => setWasFocused(isFocused));
  }, [isFocused, runAfterSheetCloses]);
  // iOS cannot present the sheet until the screen that covers the tab has closed, and never retries.
  const canPresent = isFocused && wasFocused;
  const lastEvent = refusals.at(-1)?.event;
  if (!canPresent || !lastEvent || lastEvent.id === dismissedEventId) return null;

  // The sheet closes even when storage fails; it then shows again at the next launch.
  const closeSheet = (): void => {
    setDismissedEventId(lastEvent.id);
    dismissRefusals(refusals.map(({ event }) => event.id)).catch((error: unknown) =>
      console.warn('Dismissing refusals failed', error),
    );
  };
  return (
    <Sheet
      title={t('clock.refusalTitle')}
      isGrouped
      onClose={closeSheet}
      footer={<Button label={t('clock.acknowledge')} onPress={closeSheet} />}
    >
      <Text color="muted">{t('clock.refusalAdvice')}</Text>
      <Section>
        {refusals.map(({ event }) => (
          <ClockEntryRow key={event.id} event={event} />
        ))}
      </Section>
    </Sheet>
  );
}
