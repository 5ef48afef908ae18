import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { ViolationBanner } from '@/components/ui/ViolationBanner';
import { useCorrectionForm } from '@/hooks/corrections/useCorrectionForm';
import { formatDuration } from '@/i18n/formatters';

import { StillSendingNotice } from '../requests/StillSendingNotice';
import { CorrectionOptions } from './CorrectionOptions';
import { CorrectionTimeRows } from './CorrectionTimeRows';
import { RecordedDay } from './RecordedDay';

interface CorrectionFormProps {
  employee: Employee;
  initialDate: string;
}

export function CorrectionForm({ employee, initialDate }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useCorrectionForm(employee, initialDate);
  const { date, evaluation, isOwn, submission } = form;
  const isValid = evaluation?.violation === null;
  const hasOpenSession = evaluation?.violation?.code === 'correction_open_session';

  return (
    <FormScreen
      title={t('corrections.title')}
      submitLabel={t(isOwn ? 'corrections.send' : 'corrections.saveForEmployee')}
      onSubmit={form.submitForm}
      isSubmitDisabled={!isValid}
      isDirty={form.isDirty && !submission.isStillSending}
      mutation={submission}
      successMessage={t(isOwn ? 'corrections.sent' : 'corrections.savedForEmployee')}
      footer={
        <>
          <ViolationBanner violation={evaluation?.violation ?? null} />
          <StillSendingNotice isVisible={submission.isStillSending} />
        </>
      }
    >
      {!isOwn && (
        <Banner
          tone="primary"
          icon="person-outline"
          message={t('corrections.onBehalf', { name: employee.fullName })}
        />
      )}
      <QueryView result={form.day} skeleton={<Skeleton rowCount={2} />}>
        {(day) => (
          <RecordedDay
            employeeId={employee.id}
            date={date}
            day={day}
            hasOpenSession={hasOpenSession}
          />
        )}
      </QueryView>
      <Section
        title={t('corrections.corrected')}
        detail={isValid ? formatDuration(evaluation.workedMinutes) : undefined}
      >
        <DateFieldRow label={t('corrections.date')} value={date} onChange={form.changeDate} />
        {evaluation && !form.didNotWork && (
          <CorrectionTimeRows
            times={evaluation.times}
            onChange={(editedTimes) => form.changeChoices({ editedTimes })}
          />
        )}
      </Section>
      <CorrectionOptions form={form} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('corrections.reason')}
        placeholder={t('corrections.reasonPlaceholder')}
        multiline
      />
      {isValid && (
        <Banner
          tone="primary"
          icon="time-outline"
          message={t(isOwn ? 'corrections.result' : 'corrections.resultOnBehalf', {
            minutes: evaluation.workedMinutes,
          })}
        />
      )}
    </FormScreen>
  );
}
