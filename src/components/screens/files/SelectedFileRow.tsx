import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatFileSize } from '@/i18n/formatFileSize';
import type { LocalFile } from '@/ports/files';
import { ICON_TILE_SIZE, radius, spacing } from '@/styles/tokens';

import { FilePreviewSheet } from './FilePreviewSheet';

interface SelectedFileRowProps {
  file: LocalFile;
  onRemove: () => void;
}

/** A picked file that is not uploaded yet, with its preview and its removal. */
export function SelectedFileRow({ file, onRemove }: SelectedFileRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          title={file.name}
          subtitle={formatFileSize(language, file.sizeBytes)}
          accessibilityLabel={t('files.attach.preview', { name: file.name })}
          leading={
            file.mimeType.startsWith('image/') ? (
              <Image aria-hidden source={{ uri: file.uri }} style={styles.thumbnail} />
            ) : (
              <IconTile icon="document-text-outline" tone="primary" />
            )
          }
          showsChevron={false}
          onPress={() => setIsPreviewOpen(true)}
        />
      </View>
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('files.attach.remove', { name: file.name })}
        onPress={onRemove}
      />
      {isPreviewOpen && <FilePreviewSheet file={file} onClose={() => setIsPreviewOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  file: { flex: 1 },
  thumbnail: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, borderRadius: radius.tile },
});
