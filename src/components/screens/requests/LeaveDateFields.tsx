import type { LeaveDraft } from '@larkshift/domain/requests/recountLeave';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

export type LeaveDates = Omit<LeaveDraft, 'category'>;

interface LeaveDateFieldsProps {
  value: LeaveDates;
  onChange: (value: LeaveDates) => void;
}

export function LeaveDateFields({ value, onChange }: LeaveDateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate, halfDay } = value;

  const changeStartDate = (date: string): void => {
    const movesEndDate = halfDay || endDate === startDate || endDate < date;
    onChange({ halfDay, startDate: date, endDate: movesEndDate ? date : endDate });
  };

  return (
    <Section>
      <DateFieldRow
        label={t(halfDay ? 'requests.form.day' : 'requests.form.from')}
        value={startDate}
        onChange={changeStartDate}
      />
      {!halfDay && (
        <DateFieldRow
          label={t('requests.form.to')}
          value={endDate}
          onChange={(date) => onChange({ ...value, endDate: date })}
        />
      )}
      <SwitchRow
        label={t('requests.form.halfDay')}
        value={halfDay}
        onChange={(isOn) => onChange({ startDate, endDate: startDate, halfDay: isOn })}
      />
    </Section>
  );
}
