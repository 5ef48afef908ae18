import { createShorteningFormSchema } from '@larkshift/domain/requests/amendmentForms';
import { shortenLeaveContract } from '@larkshift/domain/requests/contracts';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { ReasonField } from './ReasonField';

export function ShortenLeaveForm({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { id: requestId, startDate, endDate, employeeName } = request;
  const { control, handleSubmit, formState } = useSchemaForm(createShorteningFormSchema(request), {
    startDate,
    endDate,
    reason: '',
  });
  const shortening = useCallableMutation(shortenLeaveContract);

  return (
    <FormScreen
      title={t('approvals.amend.shorten')}
      submitLabel={t('approvals.amend.shortenConfirm')}
      onSubmit={handleSubmit((values) => shortening.mutate({ ...values, requestId }))}
      isDirty={formState.isDirty}
      mutation={shortening}
      successMessage={t('approvals.amend.shortened')}
    >
      <Text color="muted">{t('approvals.amend.shortenMessage', { name: employeeName })}</Text>
      <Section>
        {(['startDate', 'endDate'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'endDate' }}
            render={({ field, fieldState }) => (
              <DateFieldRow
                label={t(name === 'startDate' ? 'requests.form.from' : 'requests.form.to')}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Section>
      <ReasonField control={control} name="reason" />
    </FormScreen>
  );
}
