import { yearSchema } from '@larkshift/domain/records/fieldSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PeriodStepper } from '@/components/ui/PeriodStepper';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({ year, onChange }: YearStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <PeriodStepper
        title={String(year)}
        previousLabel={t('holidays.previousYear')}
        nextLabel={t('holidays.nextYear')}
        onStep={(direction) => onChange(yearSchema.catch(year).parse(year + direction))}
      />
    </Card>
  );
}
