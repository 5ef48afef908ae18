import type { DocumentFilter } from '@larkshift/domain/documents/documentSearch';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/SearchField';

import { DocumentTypeFilter } from './DocumentTypeFilter';

interface DocumentFilterFieldsProps {
  onChange: (filter: DocumentFilter) => void;
}

/** Holds the typed text itself, so that showing a keystroke does not render the list around it. */
export function DocumentFilterFields({ onChange }: DocumentFilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<DocumentFilter['type']>(null);
  useLayoutEffect(() => onChange({ searchText, type }), [onChange, searchText, type]);
  return (
    <>
      <SearchField label={t('documents.search')} value={searchText} onChange={setSearchText} />
      <DocumentTypeFilter value={type} onChange={setType} />
    </>
  );
}
