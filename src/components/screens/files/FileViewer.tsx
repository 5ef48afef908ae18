import { addFileExtension } from '@larkshift/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { useFileExport } from '@/hooks/files/useFileExport';
import { type FileRequest, useOpenedFile } from '@/hooks/files/useOpenedFile';
import type { CachedFile } from '@/services/fileCache.service';

import { FileContent } from './FileContent';
import { ViewerPlaceholder } from './ViewerPlaceholder';

function ExportButtons({ file, baseName }: { file: CachedFile; baseName: string }): ReactNode {
  const { t } = useTranslation();
  const exportFile = useFileExport();
  const displayName = addFileExtension(baseName, file.mimeType);
  return (
    <ButtonRow>
      <Button
        label={t('files.viewer.download')}
        icon="download-outline"
        variant="tinted"
        onPress={() => exportFile({ action: 'download', file, displayName })}
      />
      <Button
        label={t('files.viewer.share')}
        icon="share-outline"
        onPress={() => exportFile({ action: 'share', file, displayName })}
      />
    </ButtonRow>
  );
}

interface FileViewerProps extends FileRequest {
  title: string;
  /** The name of a downloaded or shared copy, without its extension. */
  baseName: string;
  action?: ReactNode;
  /** Shown above the file. */
  children?: ReactNode;
}

export function FileViewer({
  title,
  baseName,
  action,
  children,
  ...fileRequest
}: FileViewerProps): ReactNode {
  const result = useOpenedFile(fileRequest);
  const file = result.data;
  return (
    <Screen
      title={title}
      action={action}
      footer={file && <ExportButtons file={file} baseName={baseName} />}
    >
      {children}
      {file ? <FileContent file={file} label={title} /> : <ViewerPlaceholder result={result} />}
    </Screen>
  );
}
