import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDocument } from '@/hooks/documents/useDocument';
import { useSession } from '@/hooks/session/useSession';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';

import { FileViewer } from '../files/FileViewer';
import { ViewerLoader } from '../files/ViewerLoader';
import { DocumentRecipientRow } from './DocumentRecipientRow';
import { WithdrawDocumentSheet } from './WithdrawDocumentSheet';

function getBaseName({ title, period, employeeName }: EmployeeDocument): string {
  return `${period ? `${title} ${period}` : title} - ${employeeName}`;
}

export function DocumentViewer({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const result = useDocument(documentId);
  const runAfterSheetCloses = useSheetCloseDelay();
  // A copy, because the listener loses the document before the withdrawal's call returns.
  const [documentToWithdraw, setDocumentToWithdraw] = useState<EmployeeDocument | null>(null);
  return (
    <>
      <ViewerLoader title={t('documents.document')} result={result}>
        {(document) => (
          <FileViewer
            title={document.title}
            baseName={getBaseName(document)}
            reference={{ collectionName: 'documents', recordId: document.id }}
            fileUrl={document.fileUrl}
            isKeptOffline={document.employeeId === employee.id}
            action={
              employee.role === 'hr' && (
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('documents.withdraw.action')}
                  onPress={() => setDocumentToWithdraw(document)}
                />
              )
            }
          >
            {document.employeeId !== employee.id && <DocumentRecipientRow document={document} />}
          </FileViewer>
        )}
      </ViewerLoader>
      {documentToWithdraw && (
        <WithdrawDocumentSheet
          document={documentToWithdraw}
          onWithdrawn={() => runAfterSheetCloses(() => router.back())}
          onClose={() => setDocumentToWithdraw(null)}
        />
      )}
    </>
  );
}
