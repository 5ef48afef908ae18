import type { DocumentFilter } from '@larkshift/domain/documents/documentSearch';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useDocumentSections } from '@/hooks/documents/useDocumentSections';
import { useOfflineFileUrls } from '@/hooks/files/useFileCache';
import type { PagedQueryResult } from '@/hooks/queries/usePagedQuery';

import { DocumentFilterFields } from './DocumentFilterFields';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  matches: PagedQueryResult<EmployeeDocument>;
  hasDocuments: boolean;
  onFilterChange: (filter: DocumentFilter) => void;
}

function hasSameContent(previous: DocumentListProps, next: DocumentListProps): boolean {
  return (
    previous.hasDocuments === next.hasDocuments &&
    previous.matches.status === next.matches.status &&
    previous.matches.hasMore === next.matches.hasMore &&
    shallow(previous.matches.data, next.matches.data)
  );
}

/** Memoized, because most keystrokes of a search leave the matches as they are. */
export const DocumentList = memo(function DocumentList({
  matches,
  hasDocuments,
  onFilterChange,
}: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const offlineUrls = useOfflineFileUrls() ?? [];
  return (
    <GroupedList
      result={useDocumentSections(matches)}
      getKey={(document) => document.id}
      renderRow={(document) => (
        <DocumentRow document={document} isOnPhone={offlineUrls.includes(document.fileUrl)} />
      )}
      onEndReached={matches.loadMore}
      header={<DocumentFilterFields onChange={onFilterChange} />}
      empty={
        hasDocuments ? (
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
}, hasSameContent);
