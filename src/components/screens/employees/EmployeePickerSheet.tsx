import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { EmployeeGroup } from '@/services/employees.service';

import { EmployeeChoiceList } from './EmployeeChoiceList';

interface EmployeePickerSheetProps {
  title: string;
  group?: EmployeeGroup;
  selectedId?: string | null;
  excludedId?: string;
  onSelect: (employee: Employee) => void;
  /** Adds an option above the list that chooses nobody. */
  clearAction?: { label: string; onPress: () => void };
  onClose: () => void;
}

/** For HR. Chooses one person and closes. */
export function EmployeePickerSheet({
  title,
  group = 'active',
  selectedId,
  excludedId,
  onSelect,
  clearAction,
  onClose,
}: EmployeePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title={title} onClose={onClose} isGrouped isTall>
      <SearchField label={t('employees.search')} value={searchText} onChange={setSearchText} />
      {clearAction && (
        <Section>
          <ChoiceRow
            role="radio"
            isSelected={!selectedId}
            title={clearAction.label}
            onPress={() => {
              onClose();
              clearAction.onPress();
            }}
          />
        </Section>
      )}
      <EmployeeChoiceList
        search={{ searchText, group }}
        role="radio"
        selectedIds={new Set(selectedId ? [selectedId] : [])}
        excludedId={excludedId}
        onPress={(employee) => {
          onClose();
          onSelect(employee);
        }}
      />
    </Sheet>
  );
}
