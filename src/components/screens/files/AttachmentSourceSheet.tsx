import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFileSelection } from '@/hooks/files/useFileSelection';
import { useDependencies } from '@/hooks/useDependencies';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';
import type { LocalFile } from '@/ports/files';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', labelKey: 'files.attach.takePhoto' },
  { source: 'photos', icon: 'images-outline', labelKey: 'files.attach.pickPhoto' },
  { source: 'files', icon: 'folder-outline', labelKey: 'files.attach.pickFile' },
] as const;

interface AttachmentSourceSheetProps {
  onSelect: (file: LocalFile) => void;
  onClose: () => void;
}

/** Stays open until the picker has closed: iOS cannot animate the two at once. */
export function AttachmentSourceSheet({
  onSelect,
  onClose,
}: AttachmentSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const runAfterSheetCloses = useSheetCloseDelay();
  const { selectFile, isCameraDenied, error } = useFileSelection((file) => {
    onSelect(file);
    runAfterSheetCloses(onClose);
  });
  return (
    <Sheet title={t('files.attach.add')} onClose={onClose} isGrouped>
      <Section footer={t('files.attach.sizeHint')}>
        {SOURCES.map(({ source, icon, labelKey }) => (
          <ListRow
            key={source}
            title={t(labelKey)}
            leading={<IconTile icon={icon} tone="primary" />}
            onPress={() => selectFile(source)}
          />
        ))}
      </Section>
      <ErrorBanner error={error} />
      {isCameraDenied && (
        <>
          <Banner tone="warning" icon="camera-outline" message={t('files.attach.cameraDenied')} />
          <Button label={t('files.attach.openSettings')} onPress={() => void openSettings()} />
        </>
      )}
    </Sheet>
  );
}
