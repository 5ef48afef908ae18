import type { Activity } from '@larkshift/domain/company/activity';
import { saveActivityContract } from '@larkshift/domain/company/contracts';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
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
        <FormSwitchRow
          control={control}
          name="requiresLocation"
          label={t('company.activities.requiresLocation')}
          description={t('company.activities.requiresLocationHint')}
        />
        {activity && (
          <FormSwitchRow
            control={control}
            name="active"
            label={t('company.activities.active')}
            description={t('company.activities.activeHint')}
          />
        )}
      </Section>
    </FormScreen>
  );
}
