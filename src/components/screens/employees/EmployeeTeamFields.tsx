import { type Employee, ROLES } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { ValueButton } from '@/components/ui/ValueButton';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import type { EmployeeForm } from '@/hooks/employees/useEmployeeForm';

import { EmployeePickerSheet } from './EmployeePickerSheet';

interface EmployeeTeamFieldsProps {
  form: EmployeeForm;
  /** The saved record, when the form edits one. */
  employee?: Employee;
}

export function EmployeeTeamFields({
  form: { control },
  employee,
}: EmployeeTeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role' }).field;
  const managerId = useController({ control, name: 'managerId' }).field;
  const centerId = useController({ control, name: 'defaultCenterId' }).field;
  const centerOptions = useCenterOptions(employee?.defaultCenterId);
  const [managerName, setManagerName] = useState(employee?.managerName ?? null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectManager = (manager: Employee | null): void => {
    managerId.onChange(manager?.id ?? null);
    setManagerName(manager?.fullName ?? null);
  };

  return (
    <Section
      title={t('employees.form.accessSection')}
      footer={managerName === null ? t('employees.form.noManagerHint') : undefined}
    >
      <SelectRow
        label={t('employees.fields.role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          description: t(`employees.roleDescriptions.${value}`),
        }))}
        value={role.value}
        onChange={role.onChange}
      />
      <FieldRow label={t('employees.fields.manager')}>
        <ValueButton
          label={t('employees.fields.manager')}
          value={managerName ?? t('common.none')}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <EmployeePickerSheet
            title={t('employees.fields.manager')}
            group="managers"
            selectedId={managerId.value}
            excludedId={employee?.id}
            onSelect={selectManager}
            clearAction={{
              label: t('employees.form.noManager'),
              onPress: () => selectManager(null),
            }}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </FieldRow>
      <SelectRow
        label={t('employees.fields.center')}
        options={[{ value: null, label: t('common.none') }, ...centerOptions]}
        value={centerId.value}
        onChange={centerId.onChange}
      />
    </Section>
  );
}
