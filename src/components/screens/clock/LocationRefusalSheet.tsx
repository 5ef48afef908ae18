import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';
import { useLocationSettings } from '@/hooks/clock/useLocationSettings';
import type { LocationRefusal, TapRecorder } from '@/hooks/clock/useTapRecorder';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';

import { CenterSheet } from './CenterSheet';
import { GeofenceDiagram } from './GeofenceDiagram';

const SETTINGS_CAUSES: LocationRefusal['cause'][] = ['denied', 'approximate', 'services_off'];

function RefusalExplanation({ refusal }: { refusal: LocationRefusal }): ReactNode {
  const { t } = useTranslation();
  if (refusal.cause !== 'outside') {
    return <Text color="muted">{t(`clock.location.failures.${refusal.cause}.message`)}</Text>;
  }
  const { distanceM, center } = refusal;
  return (
    <>
      <Text color="muted">
        {t('clock.location.outsideMessage', { radiusM: center.radiusM, centerName: center.name })}
      </Text>
      <GeofenceDiagram radiusM={center.radiusM} distanceM={distanceM} />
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
  const isOutside = refusal.cause === 'outside';
  const offersCenters = isOutside && selection.centerOptions.length > 1;

  const buttons = (
    <>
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
    </>
  );

  return (
    <Sheet
      title={
        isOutside
          ? t('clock.location.outside', { distanceM: refusal.distanceM })
          : t(`clock.location.failures.${refusal.cause}.title`)
      }
      footer={buttons}
      hasCloseButton
      onClose={recorder.dismissRefusal}
    >
      <RefusalExplanation refusal={refusal} />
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
