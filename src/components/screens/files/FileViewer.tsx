import { addFileExtension } from '@larkshift/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useFileExport } from '@/hooks/files/useFileExport';
import { type FileRequest, useOpenedFile } from '@/hooks/files/useOpenedFile';
import type { CachedFile } from '@/services/fileCache.service';
import { spacing } from '@/styles/tokens';

import { FileContent } from './FileContent';
import { ViewerPlaceholder } from './ViewerPlaceholder';

function ExportButtons({ file, baseName }: { file: CachedFile; baseName: string }): ReactNode {
  const { t } = useTranslation();
  const exportFile = useFileExport();
  const displayName = addFileExtension(baseName, file.mimeType);
  return (
    <View style={styles.buttons}>
      <Button
        label={t('files.viewer.download')}
        icon="download-outline"
        variant="tinted"
        style={styles.button}
        onPress={() => exportFile({ action: 'download', file, displayName })}
      />
      <Button
        label={t('files.viewer.share')}
        icon="share-outline"
        style={styles.button}
        onPress={() => exportFile({ action: 'share', file, displayName })}
      />
    </View>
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
      showsOfflineNotice={Boolean(file)}
      footer={file && <ExportButtons file={file} baseName={baseName} />}
    >
      {children}
      {file ? (
        <FileContent file={file} label={title} />
      ) : (
        <ViewerPlaceholder result={{ ...result, data: file }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexBasis: 140 },
});
