import { canOpenFile } from '@larkshift/domain/files/canOpenFile';
import { removeFileExtension } from '@larkshift/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useSession } from '@/hooks/session/useSession';

import { FileViewer } from './FileViewer';
import { ViewerLoader } from './ViewerLoader';

interface AttachmentViewerProps {
  collectionName: 'requests' | 'messages';
  recordId: string;
}

export function AttachmentViewer({ collectionName, recordId }: AttachmentViewerProps): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const result = useLiveRecord(collectionName, recordId);
  return (
    <ViewerLoader title={t('files.viewer.attachment')} result={result}>
      {(record) => {
        const { attachmentUrl, attachmentName } = record;
        if (!canOpenFile(employee, record)) return <UnavailableScreen cause="forbidden" />;
        if (attachmentUrl === null || attachmentName === null) {
          return <UnavailableScreen cause="not_found" />;
        }
        return (
          <FileViewer
            title={attachmentName}
            baseName={removeFileExtension(attachmentName)}
            reference={{ collectionName, recordId }}
            fileUrl={attachmentUrl}
            isKeptOffline={false}
          />
        );
      }}
    </ViewerLoader>
  );
}
