import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useDocumentDateLabel } from '@/hooks/documents/useDocumentDateLabel';

import { DocumentTypeTile } from './DocumentTypeTile';

interface CompanyDocumentRowProps {
  document: EmployeeDocument;
  showsEmployee: boolean;
}

export function CompanyDocumentRow({
  document,
  showsEmployee,
}: CompanyDocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const dateLabel = useDocumentDateLabel(document);
  const title = showsEmployee ? document.employeeName : document.title;
  const subtitle = showsEmployee ? document.title : dateLabel;
  const isOpened = document.openedAt !== null;
  const statusLabel = t(isOpened ? 'documents.company.opened' : 'documents.company.notOpened');
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${statusLabel}`}
      leading={<DocumentTypeTile type={document.type} />}
      trailing={<Badge tone={isOpened ? 'success' : 'muted'} label={statusLabel} />}
      showsChevron={false}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
