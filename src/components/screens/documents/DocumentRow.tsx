import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useDocumentDateLabel } from '@/hooks/documents/useDocumentDateLabel';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatFileSize } from '@/i18n/formatFileSize';

import { DocumentTypeTile } from './DocumentTypeTile';

interface DocumentRowProps {
  document: EmployeeDocument;
  isOnPhone: boolean;
}

/** Memoized, because the list renders on each keystroke of the search. */
export const DocumentRow = memo(function DocumentRow({
  document,
  isOnPhone,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const details = [useDocumentDateLabel(document), formatFileSize(language, document.sizeBytes)];
  const subtitle = [...details, ...(isOnPhone ? [t('documents.onThisPhone')] : [])].join(' · ');
  const isNew = document.openedAt === null;
  return (
    <ListRow
      title={document.title}
      subtitle={subtitle}
      accessibilityLabel={
        isNew ? `${document.title}, ${subtitle}, ${t('documents.new')}` : undefined
      }
      leading={<DocumentTypeTile type={document.type} />}
      trailing={isNew && <Badge tone="primary" label={t('documents.new')} />}
      showsChevron={!isNew}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
});
