import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTimezoneOptions } from '@/hooks/company/useTimezoneOptions';

interface TimezoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField(props: TimezoneFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView result={useTimezoneOptions()} skeleton={<Skeleton rowCount={1} />}>
      {(options) => (
        <Section footer={t('company.settings.timezoneHint')}>
          <SelectRow label={t('company.settings.timezone')} options={options} {...props} />
        </Section>
      )}
    </QueryView>
  );
}
