import type { Employee } from '@larkshift/domain/employees/employee';
import { isLeaveCategory, REQUEST_CATEGORIES } from '@larkshift/domain/requests/employeeRequest';
import { requestFormSchema, type RequestFormValues } from '@larkshift/domain/requests/requestForm';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/screens/files/AttachmentField';
import { Banner } from '@/components/ui/Banner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { ViolationBanner } from '@/components/ui/ViolationBanner';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useLeaveCheck } from '@/hooks/requests/useLeaveCheck';
import { useSubmitRequest } from '@/hooks/requests/useSubmitRequest';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import type { LocalFile } from '@/ports/files';

import { CorrectionDayField } from './CorrectionDayField';
import { LeaveDateFields, type LeaveDates } from './LeaveDateFields';
import { LeaveEstimateCard } from './LeaveEstimateCard';
import { StillSendingNotice } from './StillSendingNotice';

interface RequestFormProps {
  /** The user, or the person on whose behalf HR files. */
  employee: Employee;
  defaultValues: RequestFormValues;
}

export function RequestForm({ employee, defaultValues }: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession().employee.id === employee.id;
  const { control, handleSubmit, setValue, clearErrors, formState } = useSchemaForm(
    requestFormSchema,
    defaultValues,
  );
  const [category, startDate, endDate, halfDay, note] = useWatch({
    control,
    name: ['category', 'startDate', 'endDate', 'halfDay', 'note'],
  });
  const [attachment, setAttachment] = useState<LocalFile | null>(null);
  const [correctionDate, setCorrectionDate] = useState(addDaysToDate(useToday(), -1));
  const submitter = useSubmitRequest(employee.id);
  const leaveCheck = useLeaveCheck(employee, { category, startDate, endDate, halfDay });

  const isLeave = isLeaveCategory(category);
  const isCorrection = category === 'correction';
  const isDocumentation = category === 'documentation';
  // Once stored, the request would be reported as overlapping itself.
  const isSubmitted = submitter.isPending || submitter.isSuccess;
  const violation = isLeave && !isSubmitted ? leaveCheck.violation : null;
  // The correction form replaces this one, which loses a note or a file entered for another category.
  const hasInput = attachment !== null || (isCorrection ? note !== '' : formState.isDirty);
  const submitLabel = t(isOwn ? 'requests.form.send' : 'requests.form.file');

  const changeDates = (dates: LeaveDates): void => {
    setValue('startDate', dates.startDate, { shouldDirty: true });
    setValue('endDate', dates.endDate, { shouldDirty: true });
    setValue('halfDay', dates.halfDay, { shouldDirty: true });
  };
  const submitForm = handleSubmit((values) =>
    submitter.submitRequest({ draft: { ...values, correction: null }, attachment }),
  );
  const openCorrectionForm = (): void =>
    router.replace({
      pathname: '/corrections/new',
      params: { date: correctionDate, ...(!isOwn && { employeeId: employee.id }) },
    });

  return (
    <FormScreen
      title={t('requests.newRequest')}
      submitLabel={isCorrection ? t('requests.form.continue') : submitLabel}
      onSubmit={isCorrection ? openCorrectionForm : submitForm}
      isSubmitDisabled={violation !== null}
      isDirty={hasInput && !submitter.isStillSending}
      mutation={{ ...submitter, error: violation ? null : submitter.error }}
      successMessage={t(isOwn ? 'requests.form.sent' : 'requests.form.filed')}
      footer={
        <>
          <ViolationBanner violation={violation} />
          <StillSendingNotice isVisible={submitter.isStillSending} />
        </>
      }
    >
      {!isOwn && (
        <Banner
          tone="primary"
          icon="person-outline"
          message={t('requests.form.onBehalf', { name: employee.fullName })}
        />
      )}
      <ChipGroup
        options={REQUEST_CATEGORIES.filter((value) => isOwn || value !== 'documentation').map(
          (value) => ({ value, label: t(`common.categories.${value}`) }),
        )}
        value={category}
        onChange={(value) => {
          setValue('category', value);
          clearErrors();
        }}
      />
      {isLeave && (
        <LeaveDateFields value={{ startDate, endDate, halfDay }} onChange={changeDates} />
      )}
      {isLeave && leaveCheck.preview && <LeaveEstimateCard result={leaveCheck.preview} />}
      {isCorrection ? (
        <CorrectionDayField value={correctionDate} onChange={setCorrectionDate} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="note"
            multiline
            label={t(isDocumentation ? 'requests.form.document' : 'requests.form.note')}
            placeholder={t(
              isDocumentation
                ? 'requests.form.documentPlaceholder'
                : 'requests.form.notePlaceholder',
            )}
          />
          <AttachmentField value={attachment} onChange={setAttachment} />
        </>
      )}
      {category === 'sick' && (
        <Text variant="detail" color="muted">
          {t('requests.form.sickPrivacy')}
        </Text>
      )}
    </FormScreen>
  );
}
