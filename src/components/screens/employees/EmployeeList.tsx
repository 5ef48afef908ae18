import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import { useEmployeeSearch } from '@/hooks/employees/useEmployeeSearch';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { EMPLOYEE_GROUPS, type EmployeeGroup } from '@/services/employees.service';

import { EmployeeRow } from './EmployeeRow';
import { NoEmployees } from './NoEmployees';
import { ShareCompanyCodeRow } from './ShareCompanyCodeRow';

export function EmployeeList({ initialGroup }: { initialGroup: EmployeeGroup }): ReactNode {
  const { t } = useTranslation();
  const centerOptions = useCenterOptions();
  const [searchText, setSearchText] = useState('');
  // One row of chips holds both kinds of filter: an EmployeeGroup, or a center's id.
  const [filter, setFilter] = useState<string>(initialGroup);
  const group = EMPLOYEE_GROUPS.find((name) => name === filter) ?? 'active';
  const centerId = filter === group ? null : filter;
  const search = { searchText, group, centerId };
  const result = useEmployeeSearch(search);
  const isSearching = searchText.trim() !== '';

  const groupOptions = EMPLOYEE_GROUPS.map((value) => ({
    value,
    label: t(`employees.groups.${value}`),
  }));
  const header = (
    <>
      <SearchField label={t('employees.search')} value={searchText} onChange={setSearchText} />
      <ChipGroup
        options={[...groupOptions, ...centerOptions]}
        value={filter}
        onChange={setFilter}
      />
      {!isSearching && (filter === 'active' || filter === 'not_signed_in') && (
        <Section>
          <ShareCompanyCodeRow />
          {filter === 'active' && (
            <ListRow
              leading={<IconTile icon="grid-outline" tone="success" />}
              title={t('employees.import')}
              onPress={() => router.push('/admin/employees/import')}
            />
          )}
        </Section>
      )}
    </>
  );

  return (
    <GroupedList
      result={mapQueryResult(result, (items) => [{ key: 'employees', items }])}
      getKey={({ id }) => id}
      renderRow={(employee) => <EmployeeRow employee={employee} />}
      header={header}
      empty={<NoEmployees search={search} />}
      onEndReached={result.loadMore}
    />
  );
}
