import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeMultiPickerSheet } from '@/components/screens/employees/EmployeeMultiPickerSheet';
import { FieldRow } from '@/components/ui/FieldRow';
import { ValueButton } from '@/components/ui/ValueButton';

interface PeopleRowProps {
  initialEmployees: Employee[];
  onChange: (employees: Employee[]) => void;
  error: string | undefined;
}

/** Keeps the records here, since react-hook-form clones its values on each change. */
export function PeopleRow({ initialEmployees, onChange, error }: PeopleRowProps): ReactNode {
  const { t } = useTranslation();
  const [employees, setEmployees] = useState(initialEmployees);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('shiftPlanning.people');
  const value =
    employees.length > 1
      ? t('common.personCount', { count: employees.length })
      : (employees[0]?.fullName ?? t('common.choose'));

  return (
    <FieldRow label={label} error={error}>
      <ValueButton label={label} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <EmployeeMultiPickerSheet
          title={label}
          selected={employees}
          onChange={(selectedEmployees) => {
            setEmployees(selectedEmployees);
            onChange(selectedEmployees);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
