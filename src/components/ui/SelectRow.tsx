import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import { type Option, OptionSheet } from './OptionSheet';
import { ValueButton } from './ValueButton';

interface SelectRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: SelectRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        value={selectedLabel ?? t('common.choose')}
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
  );
}
