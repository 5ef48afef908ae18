import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TapRecorder, LocationRefusal } from '@/hooks/clock/useTapRecorder';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';
import { useLocationSettings } from '@/hooks/clock/useLocationSettings';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';

import { CenterSheet } from './CenterSheet';
import { GeofenceDiagram } from './GeofenceDiagram';

const SETTINGS_CAUSES: LocationRefusal['cause'][] = ['denied', 'approximate', 'services_off'];

function RefusalExplanation({ refusal }: { refusal: LocationRefusal }): ReactNode {
  const { t } = useTranslation();
  if (refusal.cause !== 'outside') {
    return (
      <>
        <IconTile icon="location-outline" tone="warning" />
        <Text variant="heading" role="heading">
          {t(`clock.location.failures.${refusal.cause}.title`)}
        </Text>
        <Text color="muted">{t(`clock.location.failures.${refusal.cause}.message`)}</Text>
      </>
    );
  }
  const { distanceM, center } = refusal;
  return (
    <>
      <GeofenceDiagram radiusM={center.radiusM} distanceM={distanceM} />
      <Text variant="heading" role="heading">
        {t('clock.location.outside', { distanceM })}
      </Text>
      <Text color="muted">
        {t('clock.location.outsideMessage', { radiusM: center.radiusM, centerName: center.name })}
      </Text>
    </>
  );
}

interface LocationRefusalSheetProps {
  refusal: LocationRefusal;
  recorder: TapRecorder;
  selection: ClockSelection;
}

export function LocationRefusalSheet({
  refusal,
  recorder,
  selection,
}: LocationRefusalSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingCenter, setIsChoosingCenter] = useState(false);
  const runAfterSheetCloses = useSheetCloseDelay();
  const retryClockIn = (): void => recorder.recordTap('in');
  const openSettings = useLocationSettings(retryClockIn);
  const needsSettings = SETTINGS_CAUSES.includes(refusal.cause);
  const offersCenters = refusal.cause === 'outside' && selection.centerOptions.length > 1;

  return (
    <Sheet onClose={recorder.dismissRefusal}>
      <RefusalExplanation refusal={refusal} />
      {needsSettings && <Button label={t('clock.location.openSettings')} onPress={openSettings} />}
      <Button
        label={t('common.retry')}
        variant={needsSettings ? 'tinted' : 'filled'}
        isLoading={recorder.isCheckingLocation}
        onPress={retryClockIn}
      />
      {offersCenters && (
        <Button
          label={t('clock.location.chooseCenter')}
          variant="tinted"
          onPress={() => setIsChoosingCenter(true)}
        />
      )}
      {!needsSettings && !offersCenters && (
        <Button label={t('common.cancel')} variant="tinted" onPress={recorder.dismissRefusal} />
      )}
      {isChoosingCenter && (
        <CenterSheet
          selection={selection}
          onSelect={(centerId) => runAfterSheetCloses(() => recorder.recordTap('in', centerId))}
          onClose={() => setIsChoosingCenter(false)}
        />
      )}
    </Sheet>
  );
}
