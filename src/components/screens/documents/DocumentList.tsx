import type { DocumentType, EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { SearchField } from '@/components/ui/SearchField';
import { useDocumentSearch } from '@/hooks/documents/useDocumentSearch';
import { useDocumentSections } from '@/hooks/documents/useDocumentSections';
import { useOfflineFileUrls } from '@/hooks/files/useFileCache';
import type { QueryResult } from '@/hooks/queries/queryResult';

import { DocumentRow } from './DocumentRow';
import { DocumentTypeFilter } from './DocumentTypeFilter';

export function DocumentList({ result }: { result: QueryResult<EmployeeDocument[]> }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<DocumentType | null>(null);
  const matches = useDocumentSearch(result, { searchText, type });
  const sections = useDocumentSections(matches);
  const offlineUrls = useOfflineFileUrls() ?? [];
  return (
    <GroupedList
      result={sections}
      getKey={(document) => document.id}
      renderRow={(document) => (
        <DocumentRow document={document} isOnPhone={offlineUrls.includes(document.fileUrl)} />
      )}
      onEndReached={matches.loadMore}
      header={
        <>
          <SearchField label={t('documents.search')} value={searchText} onChange={setSearchText} />
          <DocumentTypeFilter value={type} onChange={setType} />
        </>
      }
      empty={
        result.data?.length ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title={t('documents.empty.title')}
            message={t('documents.empty.message')}
          />
        )
      }
    />
  );
}
