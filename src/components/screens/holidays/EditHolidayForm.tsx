import { removeHolidayContract, renameHolidayContract } from '@larkshift/domain/holidays/contracts';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useHolidayScopeName } from '@/hooks/holidays/useHolidayScopeName';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useFormatters } from '@/hooks/time/useFormatters';

export function EditHolidayForm({ holiday }: { holiday: Holiday }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getScopeName = useHolidayScopeName();
  const { id: holidayId, name, date, centerId } = holiday;
  const form = useSchemaForm(renameHolidayContract.input, { holidayId, name });
  const renaming = useCallableMutation(renameHolidayContract);
  const removal = useCallableMutation(removeHolidayContract);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <FormScreen
      title={t('holidays.edit.title')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit((input) => renaming.mutate(input))}
      isDirty={form.formState.isDirty}
      mutation={removal.isSuccess ? removal : renaming}
      isConfirmedInSheet={removal.isSuccess}
      successMessage={t(removal.isSuccess ? 'holidays.edit.removed' : 'holidays.edit.success')}
    >
      <FormTextField control={form.control} name="name" label={t('holidays.name')} />
      <Section>
        <FieldRow label={t('holidays.date')} value={formatDate(date, 'shortWithYear')} />
        <FieldRow label={t('holidays.scope')} value={getScopeName(centerId)} />
      </Section>
      <Button
        label={t('holidays.edit.remove')}
        variant="dangerPlain"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && !removal.isSuccess && (
        <ConfirmSheet
          title={t('holidays.edit.removeTitle', { name })}
          message={t('holidays.edit.removeMessage', { date })}
          confirmLabel={t('holidays.edit.removeConfirm')}
          isDestructive
          mutation={removal}
          onConfirm={() => removal.mutate({ holidayId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
