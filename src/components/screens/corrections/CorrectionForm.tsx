import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { type CorrectionFormState, useCorrectionForm } from '@/hooks/corrections/useCorrectionForm';

import { StillSendingNotice } from '../requests/StillSendingNotice';
import { CorrectionOutcome } from './CorrectionOutcome';
import { CorrectionTimeFields } from './CorrectionTimeFields';
import { RecordedDay } from './RecordedDay';

function DayFields({
  date,
  didNotWork,
  day,
  isOwn,
  changeChoices,
}: CorrectionFormState): ReactNode {
  const { t } = useTranslation();
  const { countedEvents = [], rejectedEvents = [] } = day.data ?? {};
  const voidLabel = t(isOwn ? 'corrections.voidOwn' : 'corrections.didNotWork');
  return (
    <Section title={t('corrections.corrected')}>
      <FieldRow label={t('corrections.date')}>
        <DateTimeButton
          mode="date"
          label={t('corrections.date')}
          value={date}
          onChange={(newDate) => {
            if (newDate !== date)
              changeChoices({ date: newDate, didNotWork: false, editedTimes: null });
          }}
        />
      </FieldRow>
      {countedEvents.length + rejectedEvents.length > 0 && (
        <FieldRow label={voidLabel}>
          <Switch
            label={voidLabel}
            value={didNotWork}
            onChange={(value) => changeChoices({ didNotWork: value })}
          />
        </FieldRow>
      )}
    </Section>
  );
}

interface CorrectionFormProps {
  employee: Employee;
  initialDate: string;
}

export function CorrectionForm({ employee, initialDate }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useCorrectionForm(employee, initialDate);
  const { date, evaluation, isOwn, submission } = form;

  return (
    <FormScreen
      title={t('corrections.title')}
      submitLabel={t(isOwn ? 'corrections.send' : 'corrections.saveForEmployee')}
      onSubmit={form.submitForm}
      isSubmitDisabled={!evaluation || evaluation.violation !== null}
      isDirty={form.isDirty}
      mutation={submission}
      successMessage={t(isOwn ? 'corrections.sent' : 'corrections.savedForEmployee')}
      footer={
        <>
          <StillSendingNotice isVisible={submission.isStillSending} />
          {evaluation && <CorrectionOutcome evaluation={evaluation} isOwn={isOwn} />}
        </>
      }
    >
      {!isOwn && (
        <Banner
          tone="info"
          icon="person-outline"
          message={t('corrections.onBehalf', { name: employee.fullName })}
        />
      )}
      <QueryView result={form.day} skeleton={<Skeleton rowCount={2} />}>
        {(day) => <RecordedDay date={date} day={day} />}
      </QueryView>
      <DayFields {...form} />
      {evaluation && !form.didNotWork && (
        <CorrectionTimeFields
          date={date}
          times={evaluation.times}
          onChange={(editedTimes) => form.changeChoices({ editedTimes })}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('corrections.reason')}
        placeholder={t('corrections.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
