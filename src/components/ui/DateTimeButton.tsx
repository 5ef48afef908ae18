import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';

import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { useDependencies } from '@/hooks/useDependencies';

import { ValueButton } from './ValueButton';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeButton({ mode, label, value, onChange }: DateTimeButtonProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const { formatDate, formatTimeOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isThisYear = getDateYear(value) === getDateYear(useToday());
  return (
    <>
      <ValueButton
        label={label}
        value={
          mode === 'date'
            ? formatDate(value, isThisYear ? 'medium' : 'shortWithYear')
            : formatTimeOfDay(value)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
