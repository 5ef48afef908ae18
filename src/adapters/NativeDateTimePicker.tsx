import { toInstant, toWallClock } from '@larkshift/domain/time/wallClock';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/ports/dateTimePicker';
import { useColors } from '@/styles/theme';

/** The values are wall-clock text, so the picker runs in a zone that has no clock changes. */
const PICKER_TIMEZONE = 'UTC';

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  const wallClock = { date: '2020-01-01', time: '12:00', [mode]: value };
  return new Date(toInstant(wallClock, PICKER_TIMEZONE));
}

function selectPickerDate({ mode, onSelect }: DateTimePickerProps, date: Date): void {
  onSelect(toWallClock(date.getTime(), PICKER_TIMEZONE)[mode]);
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toPickerDate(props),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      onValueChange: (_event, date) => selectPickerDate(props, date),
      onDismiss: props.onDismiss,
      // The caller would otherwise consider the dialog open, and never open another.
      onError: props.onDismiss,
    }),
  );
  const { mode } = props;
  useEffect(() => {
    openDialog();
    // The dialog belongs to the activity, so it would outlive its screen or a sign-out.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(() => toPickerDate(props));
  return (
    <Sheet
      title={props.label}
      onClose={props.onDismiss}
      footer={<Button label={t('common.done')} onPress={() => selectPickerDate(props, date)} />}
    >
      <SystemPicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        timeZoneName={PICKER_TIMEZONE}
        accentColor={colors.primary}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
