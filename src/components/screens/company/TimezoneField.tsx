import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { ValueButton } from '@/components/ui/ValueButton';
import { useTimezoneOptions } from '@/hooks/company/useTimezoneOptions';
import { formatTimezone } from '@/i18n/formatTimezone';

interface TimezoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('company.settings.timezone');
  return (
    <QueryView result={useTimezoneOptions(value)} skeleton={<Skeleton rowCount={1} />}>
      {(options) => (
        <Section footer={t('company.settings.timezoneHint')}>
          <FieldRow label={label}>
            <ValueButton
              label={label}
              value={formatTimezone(value)}
              onPress={() => setIsOpen(true)}
            />
            {isOpen && (
              <OptionSheet
                title={label}
                options={options}
                value={value}
                onSelect={onChange}
                onClose={() => setIsOpen(false)}
              />
            )}
          </FieldRow>
        </Section>
      )}
    </QueryView>
  );
}
