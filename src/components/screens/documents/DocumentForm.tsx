import { DOCUMENT_TYPES } from '@larkshift/domain/documents/employeeDocument';
import { MAX_NAME_LENGTH } from '@larkshift/domain/records/fieldSchemas';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { usePeriodOptions } from '@/hooks/documents/usePeriodOptions';

import { AttachmentField } from '../files/AttachmentField';
import { RecipientField } from './RecipientField';

export function DocumentForm({ employeeId }: { employeeId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { form, type, period, changeKind, mutation } = useDocumentForm(employeeId);
  const { options: periodOptions, payrollMonth } = usePeriodOptions();
  const noPeriodOptions = type === 'payslip' ? [] : [{ value: null, label: t('common.none') }];
  return (
    <FormScreen
      title={t('documents.upload.title')}
      submitLabel={t('documents.upload.submit')}
      onSubmit={form.handleSubmit((upload) => mutation.mutate(upload))}
      isDirty={form.formState.isDirty}
      mutation={mutation}
      successMessage={t(mutation.data ? 'documents.upload.success' : 'documents.upload.duplicate')}
    >
      <ChipGroup
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
        value={type}
        onChange={(newType) => {
          if (newType === type) return;
          changeKind({ type: newType, period: newType === 'payslip' ? payrollMonth : null });
        }}
      />
      <Section footer={t('documents.upload.privacy')}>
        <Controller
          control={form.control}
          name="employeeId"
          render={({ field, fieldState }) => (
            <RecipientField
              employeeId={field.value || null}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SelectRow<string | null>
          label={t('documents.upload.month')}
          options={[...noPeriodOptions, ...periodOptions]}
          value={period}
          onChange={(newPeriod) => changeKind({ type, period: newPeriod })}
        />
      </Section>
      <FormTextField
        control={form.control}
        name="title"
        label={t('documents.upload.documentTitle')}
        maxLength={MAX_NAME_LENGTH}
      />
      <Controller
        control={form.control}
        name="file"
        render={({ field, fieldState }) => (
          <AttachmentField
            value={field.value}
            onChange={field.onChange}
            isRequired
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
