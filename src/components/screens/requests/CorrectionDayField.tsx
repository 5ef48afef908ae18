import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { DateFieldRow } from './DateFieldRow';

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
