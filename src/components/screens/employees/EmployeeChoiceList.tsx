import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useEmployeeSearch } from '@/hooks/employees/useEmployeeSearch';
import type { EmployeeSearch } from '@/services/employees.service';

import { describeEmployee } from './describeEmployee';
import { NoEmployees } from './NoEmployees';

interface EmployeeChoiceListProps {
  search: EmployeeSearch;
  role: 'radio' | 'checkbox';
  selectedIds: ReadonlySet<string>;
  excludedId?: string;
  onPress: (employee: Employee) => void;
}

export function EmployeeChoiceList({
  search,
  role,
  selectedIds,
  excludedId,
  onPress,
}: EmployeeChoiceListProps): ReactNode {
  const { t } = useTranslation();
  const result = useEmployeeSearch(search);
  const employees = result.data?.filter(({ id }) => id !== excludedId) ?? [];

  return (
    <QueryView result={result}>
      {() => (
        <>
          {employees.length === 0 && <NoEmployees search={search} />}
          <Section>
            {employees.map((employee) => (
              <ChoiceRow
                key={employee.id}
                role={role}
                isSelected={selectedIds.has(employee.id)}
                leading={<Avatar fullName={employee.fullName} />}
                title={employee.fullName}
                subtitle={describeEmployee(employee)}
                onPress={() => onPress(employee)}
              />
            ))}
          </Section>
          {result.hasMore && (
            <Button label={t('employees.picker.more')} variant="tinted" onPress={result.loadMore} />
          )}
        </>
      )}
    </QueryView>
  );
}
