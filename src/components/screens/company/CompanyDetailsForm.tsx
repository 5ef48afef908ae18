import { companyDetailsSchema, updateCompanyContract } from '@larkshift/domain/company/contracts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useSession } from '@/hooks/session/useSession';
import { formatTimezone } from '@/i18n/formatTimezone';

import { TimezoneField } from './TimezoneField';

export function CompanyDetailsForm(): ReactNode {
  const { t } = useTranslation();
  const { name, timezone } = useSession().company;
  const update = useCallableMutation(updateCompanyContract);
  const form = useSchemaForm(companyDetailsSchema, { name, timezone });
  const { field, fieldState } = useController({ control: form.control, name: 'timezone' });
  const hasNewTimezone = fieldState.isDirty;

  return (
    <FormScreen
      title={t('company.settings.detailsTitle')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit((values) =>
        update.mutate({ changes: hasNewTimezone ? values : { name: values.name } }),
      )}
      isDirty={form.formState.isDirty}
      mutation={update}
      successMessage={t('company.saved')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('company.settings.name')}
        autoCapitalize="words"
      />
      <TimezoneField value={field.value} onChange={field.onChange} />
      {hasNewTimezone && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('company.settings.timezoneNotice', { timezone: formatTimezone(field.value) })}
        />
      )}
    </FormScreen>
  );
}
