import type { DocumentType } from '@larkshift/domain/documents/employeeDocument';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Section } from '@/components/ui/Section';
import { useCompanyDocuments } from '@/hooks/documents/useCompanyDocuments';
import { useDocumentSections } from '@/hooks/documents/useDocumentSections';

import { CompanyDocumentRow } from './CompanyDocumentRow';
import { DocumentTypeFilter } from './DocumentTypeFilter';
import { RecipientField } from './RecipientField';
import { UploadActions } from './UploadActions';

export function CompanyDocumentList({
  initialEmployeeId,
}: {
  initialEmployeeId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const [employeeId, setEmployeeId] = useState(initialEmployeeId);
  const [type, setType] = useState<DocumentType | null>(null);
  const result = useCompanyDocuments({ employeeId, type });
  const sections = useDocumentSections(result);
  return (
    <GroupedList
      result={sections}
      getKey={(document) => document.id}
      renderRow={(document) => (
        <CompanyDocumentRow document={document} showsEmployee={employeeId === null} />
      )}
      header={
        <>
          <UploadActions employeeId={employeeId} />
          <Section>
            <RecipientField employeeId={employeeId} onChange={setEmployeeId} isFilter />
          </Section>
          <DocumentTypeFilter value={type} onChange={setType} />
        </>
      }
      empty={
        type ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title={t('documents.empty.title')}
            message={t('documents.company.emptyMessage')}
          />
        )
      }
      onEndReached={result.loadMore}
    />
  );
}
