import { addHolidaysContract } from '@larkshift/domain/holidays/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHolidayImport } from '@/hooks/holidays/useHolidayImport';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { HolidayScopeRow } from './HolidayScopeRow';
import { ImportedDayRow } from './ImportedDayRow';
import { YearStepper } from './YearStepper';

interface HolidayImportFormProps {
  initialYear: number;
  initialCenterId: string | null;
}

export function HolidayImportForm({
  initialYear,
  initialCenterId,
}: HolidayImportFormProps): ReactNode {
  const { t } = useTranslation();
  const [centerId, setCenterId] = useState(initialCenterId);
  const [removeShifts, setRemoveShifts] = useState(false);
  const { year, changeYear, fileName, pickFile, preview, days, toggleDay } = useHolidayImport(
    initialYear,
    centerId,
  );
  const addition = useCallableMutation(addHolidaysContract);
  const holidays = days
    .filter(({ status }) => status === 'selected')
    .map(({ date, name }) => ({ date, name }));
  const count = holidays.length;

  return (
    <FormScreen
      title={t('holidays.import.title')}
      submitLabel={
        count > 0 ? t('holidays.import.submit', { count }) : t('holidays.import.submitEmpty')
      }
      onSubmit={() => addition.mutate({ centerId, holidays, removeShifts })}
      isSubmitDisabled={count === 0}
      isDirty={count > 0}
      mutation={addition}
      successMessage={t('holidays.import.success', { count: addition.data?.addedCount ?? 0 })}
    >
      <YearStepper year={year} onChange={changeYear} />
      <ErrorBanner error={preview.error} />
      <Section footer={t('holidays.recountNotice')}>
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="primary" />}
          title={fileName ?? t('holidays.import.chooseFile')}
          subtitle={t(fileName ? 'holidays.import.chooseAnother' : 'holidays.import.fileHint')}
          onPress={pickFile}
        />
        <HolidayScopeRow centerId={centerId} onChange={setCenterId} />
        <SwitchRow
          label={t('holidays.import.removeShifts')}
          description={t('holidays.add.removeShiftsHint')}
          value={removeShifts}
          onChange={setRemoveShifts}
        />
      </Section>
      {preview.isPending && <Skeleton />}
      {days.length > 0 && (
        <Section title={t('holidays.import.days')}>
          {days.map((day) => (
            <ImportedDayRow key={day.date} day={day} onToggle={() => toggleDay(day.date)} />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}
