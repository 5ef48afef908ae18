import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { NoResults } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useEmployeeSearch } from '@/hooks/employees/useEmployeeSearch';
import type { EmployeeSearch } from '@/services/employees.service';

import { describeEmployee } from './describeEmployee';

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

  const renderMark = (isSelected: boolean): ReactNode =>
    isSelected ? (
      <Icon name="checkmark-circle" color="primary" size={24} />
    ) : (
      role === 'checkbox' && <Icon name="ellipse-outline" size={24} />
    );

  return (
    <QueryView result={result}>
      {() => (
        <>
          {employees.length === 0 && <NoResults />}
          <Section>
            {employees.map((employee) => (
              <ListRow
                key={employee.id}
                role={role}
                aria-checked={selectedIds.has(employee.id)}
                leading={<Avatar fullName={employee.fullName} />}
                title={employee.fullName}
                subtitle={describeEmployee(employee)}
                showsChevron={false}
                trailing={renderMark(selectedIds.has(employee.id))}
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
