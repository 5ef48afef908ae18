import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { Section } from '@/components/ui/Section';

interface CorrectionDayFieldProps {
  value: string;
  onChange: (date: string) => void;
}

export function CorrectionDayField(props: CorrectionDayFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section footer={t('requests.form.correctionHint')}>
      <DateFieldRow label={t('requests.form.day')} {...props} />
    </Section>
  );
}
