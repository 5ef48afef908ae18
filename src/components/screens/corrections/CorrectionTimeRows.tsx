import {
  addBreak,
  changeStartTime,
  type CorrectionTimes,
  getDayOffset,
} from '@larkshift/domain/corrections/correctionTimes';
import { MAX_CORRECTION_BREAK_COUNT } from '@larkshift/domain/requests/employeeRequest';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowDivider } from '@/components/ui/Section';

import { BreakRow } from './BreakRow';

interface CorrectionTimeRowsProps {
  times: CorrectionTimes;
  onChange: (times: CorrectionTimes) => void;
}

/** The start, the end and the breaks. Render it inside a Section. */
export function CorrectionTimeRows({ times, onChange }: CorrectionTimeRowsProps): ReactNode {
  const { t } = useTranslation();
  const { start, end, breaks } = times;
  const changeBreaks = (changedBreaks: CorrectionTimes['breaks']): void =>
    onChange({ ...times, breaks: changedBreaks });

  return (
    <>
      <FieldRow label={t('corrections.start')}>
        {times.startDayOffset !== 0 && (
          <Badge
            tone="info"
            icon="moon"
            label={t(times.startDayOffset < 0 ? 'corrections.previousDay' : 'corrections.nextDay')}
          />
        )}
        <DateTimeButton
          mode="time"
          label={t('corrections.start')}
          value={start.time}
          onChange={(time) => onChange(changeStartTime(times, time))}
        />
      </FieldRow>
      <RowDivider />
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
        <Fragment key={index}>
          <RowDivider />
          <BreakRow
            breakNumber={index + 1}
            value={value}
            onChange={(changedValue) =>
              changeBreaks(breaks.map((other) => (other === value ? changedValue : other)))
            }
            onRemove={() => changeBreaks(breaks.filter((other) => other !== value))}
          />
        </Fragment>
      ))}
      {breaks.length < MAX_CORRECTION_BREAK_COUNT && (
        <>
          <RowDivider />
          <ListRow
            leading={<Icon name="add-circle-outline" color="primary" size={22} />}
            title={t('corrections.addBreak')}
            titleColor="primary"
            showsChevron={false}
            onPress={() => onChange(addBreak(times))}
          />
        </>
      )}
    </>
  );
}
