import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CorrectionFormState } from '@/hooks/corrections/useCorrectionForm';
import { useFormatters } from '@/hooks/time/useFormatters';

const START_DAY_KEYS = ['previousDay', 'sameDay', 'nextDay'] as const;

/** The less common choices: a start on a neighbouring date, and voiding the day's entries. */
export function CorrectionOptions({ form }: { form: CorrectionFormState }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, didNotWork, day, evaluation, isOwn, changeChoices } = form;
  if (!day.data || !evaluation) return null;

  const { times } = evaluation;
  const hasEntries = day.data.countedEvents.length + day.data.rejectedEvents.length > 0;
  const voidLabel = t(isOwn ? 'corrections.voidOwn' : 'corrections.didNotWork');
  const startDayOptions = START_DAY_KEYS.map((key, index) => ({
    value: index - 1,
    label: t(`corrections.${key}`),
    description: formatDate(addDaysToDate(date, index - 1), 'full'),
  }));

  return (
    <Section>
      {!didNotWork && (
        <SelectRow
          label={t('corrections.startsOn')}
          options={startDayOptions}
          value={times.startDayOffset}
          onChange={(startDayOffset) =>
            changeChoices({ editedTimes: { ...times, startDayOffset } })
          }
        />
      )}
      {(hasEntries || didNotWork) && (
        <SwitchRow
          label={voidLabel}
          value={didNotWork}
          onChange={(value) => changeChoices({ didNotWork: value })}
        />
      )}
    </Section>
  );
}
