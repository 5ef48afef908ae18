import { normalizeSearchText } from '@larkshift/domain/search/normalizeSearchText';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { NoResults } from './EmptyState';
import { SearchField } from './SearchField';
import { Section } from './Section';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 7;
const MAX_VISIBLE_OPTION_COUNT = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = options
    .filter(({ label }) => normalizeSearchText(label).includes(normalizeSearchText(searchText)))
    .slice(0, MAX_VISIBLE_OPTION_COUNT);

  return (
    <Sheet title={title} onClose={onClose} isGrouped isTall={isSearchable}>
      {isSearchable && (
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 && <NoResults />}
      <Section>
        {matches.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            isSelected={option.value === value}
            title={option.label}
            subtitle={option.description}
            accessibilityLabel={option.label}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
