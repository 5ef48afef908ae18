import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatWeekdays } from '@/i18n/formatWeekdays';

export function EmployeeDetailsSection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatters();
  const center = useCenters().data?.find(({ id }) => id === employee.defaultCenterId);
  return (
    <Section title={t('employees.person.detailsSection')}>
      <FieldRow label={t('employees.fields.employeeNo')} value={employee.employeeNo} />
      <FieldRow label={t('employees.fields.email')} value={employee.email} />
      <FieldRow label={t('employees.fields.role')} value={t(`common.roles.${employee.role}`)} />
      <FieldRow
        label={t('employees.fields.manager')}
        value={employee.managerName ?? t('common.none')}
      />
      <FieldRow label={t('employees.fields.center')} value={center?.name ?? t('common.none')} />
      <FieldRow
        label={t('employees.fields.workWeekdays')}
        value={formatWeekdays(language, employee.workWeekdays)}
      />
      <FieldRow
        label={t('employees.fields.annualLeaveDays')}
        value={formatNumber(employee.annualLeaveDays)}
      />
    </Section>
  );
}
