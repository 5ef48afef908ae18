import {
  addBreak,
  changeStartTime,
  type CorrectionTimes,
  getDayOffset,
} from '@larkshift/domain/corrections/correctionTimes';
import { MAX_CORRECTION_BREAK_COUNT } from '@larkshift/domain/requests/employeeRequest';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { useFormatters } from '@/hooks/time/useFormatters';

import { BreakRow } from './BreakRow';

const START_DAYS = [
  { value: -1, key: 'previousDay' },
  { value: 0, key: 'sameDay' },
  { value: 1, key: 'nextDay' },
] as const;

interface CorrectionTimeFieldsProps {
  date: string;
  times: CorrectionTimes;
  onChange: (times: CorrectionTimes) => void;
}

export function CorrectionTimeFields({
  date,
  times,
  onChange,
}: CorrectionTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { start, end, breaks } = times;
  const startDayOptions = START_DAYS.map(({ value, key }) => ({
    value: Number(value),
    label: t(`corrections.${key}`),
    description: formatDate(addDaysToDate(date, value), 'full'),
  }));

  return (
    <Section>
      <SelectRow
        label={t('corrections.startsOn')}
        options={startDayOptions}
        value={times.startDayOffset}
        onChange={(startDayOffset) => onChange({ ...times, startDayOffset })}
      />
      <FieldRow label={t('corrections.start')}>
        <DateTimeButton
          mode="time"
          label={t('corrections.start')}
          value={start.time}
          onChange={(time) => onChange(changeStartTime(times, time))}
        />
      </FieldRow>
      <FieldRow label={t('corrections.end')}>
        {getDayOffset(times, end) > 0 && (
          <Badge tone="info" icon="moon" label={t('corrections.nextDay')} />
        )}
        <DateTimeButton
          mode="time"
          label={t('corrections.end')}
          value={end.time}
          onChange={(time) => onChange({ ...times, end: { ...end, time } })}
        />
      </FieldRow>
      {breaks.map((value, index) => (
        <BreakRow
          key={index}
          breakNumber={index + 1}
          value={value}
          onChange={(changed) =>
            onChange({ ...times, breaks: breaks.map((old) => (old === value ? changed : old)) })
          }
          onRemove={() => onChange({ ...times, breaks: breaks.filter((old) => old !== value) })}
        />
      ))}
      {breaks.length < MAX_CORRECTION_BREAK_COUNT && (
        <ListRow
          leading={<Icon name="add-circle-outline" color="primary" size={22} />}
          title={t('corrections.addBreak')}
          titleColor="primary"
          showsChevron={false}
          onPress={() => onChange(addBreak(times))}
        />
      )}
    </Section>
  );
}
