import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { ValueButton } from '@/components/ui/ValueButton';
import { useEmployee } from '@/hooks/employees/useEmployee';

import { EmployeePickerSheet } from '../employees/EmployeePickerSheet';

interface RecipientFieldProps {
  employeeId: string | null;
  onChange: (employeeId: string | null) => void;
  /** Offers "Everyone", which is the value null. */
  isFilter?: boolean;
  error?: string;
}

export function RecipientField({
  employeeId,
  onChange,
  isFilter = false,
  error,
}: RecipientFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { status, data: employee } = useEmployee(employeeId);
  const label = t('documents.company.employee');
  const emptyLabel = t(isFilter ? 'documents.company.everyone' : 'common.choose');
  const name = employee?.fullName ?? t(status === 'loading' ? 'common.loading' : 'common.choose');
  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        value={employeeId ? name : emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EmployeePickerSheet
          title={label}
          selectedId={employeeId}
          clearAction={isFilter ? { label: emptyLabel, onPress: () => onChange(null) } : undefined}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
