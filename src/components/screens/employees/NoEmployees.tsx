import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import type { EmployeeSearch } from '@/services/employees.service';

/** The empty state of an employee search: no match for its text, or nobody in its group. */
export function NoEmployees({ search }: { search: EmployeeSearch }): ReactNode {
  const { t } = useTranslation();
  if (search.searchText.trim() !== '') return <NoResults />;
  return (
    <EmptyState
      icon="people-outline"
      title={t(`employees.emptyGroups.${search.group}.title`)}
      message={t(`employees.emptyGroups.${search.group}.message`)}
    />
  );
}
