import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import { useAllEmployeeMatches } from '@/hooks/employees/useEmployeeSearch';
import type { EmployeeSearch } from '@/services/employees.service';

import { EmployeeChoiceList } from './EmployeeChoiceList';

interface EmployeeMultiPickerSheetProps {
  title: string;
  selected: Employee[];
  /** Called on each change, so closing the sheet loses nothing. */
  onChange: (employees: Employee[]) => void;
  onClose: () => void;
}

/** For HR. Chooses among the active people. */
export function EmployeeMultiPickerSheet({
  title,
  selected,
  onChange,
  onClose,
}: EmployeeMultiPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const centerOptions = useCenterOptions();
  const allMatches = useAllEmployeeMatches();
  const [searchText, setSearchText] = useState('');
  const [centerId, setCenterId] = useState<string | null>(null);
  const search: EmployeeSearch = { searchText, centerId, group: 'active' };
  const selectedIds = new Set(selected.map(({ id }) => id));

  const addEmployees = (employees: Employee[]): void =>
    onChange([...selected, ...employees.filter(({ id }) => !selectedIds.has(id))]);
  const toggleEmployee = (employee: Employee): void =>
    selectedIds.has(employee.id)
      ? onChange(selected.filter(({ id }) => id !== employee.id))
      : addEmployees([employee]);

  const footer = (
    <>
      <ErrorBanner error={allMatches.error} />
      <ButtonRow>
        <Button
          label={t('employees.picker.selectAll')}
          variant="tinted"
          isLoading={allMatches.isPending}
          onPress={() => allMatches.mutate(search, { onSuccess: addEmployees })}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} isGrouped isTall footer={footer}>
      <SearchField label={t('employees.search')} value={searchText} onChange={setSearchText} />
      {centerOptions.length > 1 && (
        <ChipGroup
          options={[{ value: null, label: t('common.all') }, ...centerOptions]}
          value={centerId}
          onChange={setCenterId}
        />
      )}
      <SectionHeader
        title={t('employees.picker.selectedCount', { count: selected.length })}
        action={
          selected.length > 0
            ? { label: t('employees.picker.clear'), onPress: () => onChange([]) }
            : undefined
        }
      />
      <EmployeeChoiceList
        search={search}
        role="checkbox"
        selectedIds={selectedIds}
        onPress={toggleEmployee}
      />
    </Sheet>
  );
}
