import type { Activity } from '@larkshift/domain/company/activity';
import { saveActivityContract } from '@larkshift/domain/company/contracts';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

export function ActivityForm({ activity }: { activity?: Activity }): ReactNode {
  const { t } = useTranslation();
  const [newId] = useState(randomUUID);
  const save = useCallableMutation(saveActivityContract);
  const { control, handleSubmit, formState } = useSchemaForm(saveActivityContract.input, {
    id: activity?.id ?? newId,
    name: activity?.name ?? '',
    requiresLocation: activity?.requiresLocation ?? true,
    active: activity?.active ?? true,
  });

  const renderSwitch = (name: 'requiresLocation' | 'active'): ReactNode => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <FieldRow
          label={t(`company.activities.${name}`)}
          description={t(`company.activities.${name}Hint`)}
        >
          <Switch
            label={t(`company.activities.${name}`)}
            value={field.value}
            onChange={field.onChange}
          />
        </FieldRow>
      )}
    />
  );

  return (
    <FormScreen
      title={t(activity ? 'company.activities.edit' : 'company.activities.add')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit((values) => save.mutate(values))}
      isDirty={formState.isDirty}
      mutation={save}
      successMessage={t('company.activities.saved')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('company.activities.name')}
        placeholder={t('company.activities.namePlaceholder')}
      />
      <Section>
        {renderSwitch('requiresLocation')}
        {activity && renderSwitch('active')}
      </Section>
    </FormScreen>
  );
}
