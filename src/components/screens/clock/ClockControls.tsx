import type { ClockEventType } from '@larkshift/domain/clock/clockEvent';
import { VALID_EVENT_TYPES } from '@larkshift/domain/clock/clockTransitions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';
import { useTapRecorder } from '@/hooks/clock/useTapRecorder';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';
import { spacing } from '@/styles/tokens';

import { CenterSheet } from './CenterSheet';
import { LocationRefusalSheet } from './LocationRefusalSheet';
import { RoundActionButton } from './RoundActionButton';

/** The user may be in the middle of a session, and must be able to end it. */
const UNKNOWN_STATUS_TYPES: ClockEventType[] = ['in', 'out'];

const PRIMARY_TYPES: Record<ClockDay['status'], ClockEventType> = {
  off: 'in',
  working: 'out',
  on_break: 'break_end',
  unknown: 'in',
};

interface ClockControlsProps {
  day: ClockDay;
  selection: ClockSelection;
}

export function ClockControls({ day, selection }: ClockControlsProps): ReactNode {
  const { t } = useTranslation();
  const recorder = useTapRecorder(day, selection);
  const runAfterSheetCloses = useSheetCloseDelay();
  const [isChoosingCenter, setIsChoosingCenter] = useState(false);
  const types = day.status === 'unknown' ? UNKNOWN_STATUS_TYPES : VALID_EVENT_TYPES[day.status];
  const needsCenter = selection.center === null && selection.centerOptions.length > 0;

  return (
    <>
      <View style={styles.buttons}>
        {types.map((type) => (
          <RoundActionButton
            key={type}
            type={type}
            isPrimary={type === PRIMARY_TYPES[day.status]}
            isCheckingLocation={type === 'in' && recorder.isCheckingLocation}
            onPress={() =>
              type === 'in' && needsCenter ? setIsChoosingCenter(true) : recorder.recordTap(type)
            }
          />
        ))}
      </View>
      {recorder.hasSaveFailed && (
        <Banner
          isCompact
          tone="danger"
          icon="alert-circle-outline"
          message={t('clock.saveFailed')}
        />
      )}
      {isChoosingCenter && (
        <CenterSheet
          selection={selection}
          onSelect={(centerId) => runAfterSheetCloses(() => recorder.recordTap('in', centerId))}
          onClose={() => setIsChoosingCenter(false)}
        />
      )}
      {recorder.refusal && (
        <LocationRefusalSheet
          refusal={recorder.refusal}
          recorder={recorder}
          selection={selection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
