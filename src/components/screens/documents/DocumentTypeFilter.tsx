import { DOCUMENT_TYPES, type DocumentType } from '@larkshift/domain/documents/employeeDocument';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';

interface DocumentTypeFilterProps {
  /** Null selects every type. */
  value: DocumentType | null;
  onChange: (type: DocumentType | null) => void;
}

/** Memoized, because its list renders on each keystroke of the search. */
export const DocumentTypeFilter = memo(function DocumentTypeFilter({
  value,
  onChange,
}: DocumentTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [null, ...DOCUMENT_TYPES].map((type) => ({
    value: type,
    label: type ? t(`documents.types.${type}`) : t('common.all'),
  }));
  return <ChipGroup options={options} value={value} onChange={onChange} />;
});
