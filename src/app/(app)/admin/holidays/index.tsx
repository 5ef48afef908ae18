import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HolidayList } from '@/components/screens/holidays/HolidayList';
import { YearStepper } from '@/components/screens/holidays/YearStepper';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import { useHolidayParams } from '@/hooks/holidays/useHolidayParams';

export default function HolidaysScreen(): ReactNode {
  const { t } = useTranslation();
  const initialParams = useHolidayParams();
  const [year, setYear] = useState(initialParams.year);
  const [centerId, setCenterId] = useState(initialParams.centerId);
  const centerOptions = useCenterOptions();
  const params = centerId ? { year, centerId } : { year };

  return (
    <Screen
      title={t('holidays.title')}
      footer={
        <ButtonRow>
          <Button
            label={t('holidays.import.action')}
            icon="download-outline"
            variant="tinted"
            onPress={() => router.push({ pathname: '/admin/holidays/import', params })}
          />
          <Button
            label={t('holidays.add.action')}
            onPress={() => router.push({ pathname: '/admin/holidays/new', params })}
          />
        </ButtonRow>
      }
    >
      <HolidayList
        year={year}
        centerId={centerId}
        header={
          <>
            <YearStepper year={year} onChange={setYear} />
            {centerOptions.length > 1 && (
              <ChipGroup
                options={[{ value: null, label: t('common.all') }, ...centerOptions]}
                value={centerId}
                onChange={setCenterId}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
