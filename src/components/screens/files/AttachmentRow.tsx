import { canOpenFile } from '@larkshift/domain/files/canOpenFile';
import type { Message } from '@larkshift/domain/messages/message';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatFileSize } from '@/i18n/formatFileSize';

/** Opens the attachment of a request or a message. Renders nothing without one. */
export function AttachmentRow({ record }: { record: EmployeeRequest | Message }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { employee } = useSession();
  const { attachmentName: name, attachmentSizeBytes: sizeBytes } = record;
  if (name === null || sizeBytes === null) return null;

  if (!canOpenFile(employee, record)) {
    return (
      <ListRow
        title={t('files.attach.restrictedTitle')}
        subtitle={t('files.attach.restrictedMessage')}
        leading={<IconTile icon="lock-closed-outline" tone="muted" />}
      />
    );
  }
  const collectionName = 'category' in record ? 'requests' : 'messages';
  const icon = /\.pdf$/i.test(name) ? 'document-text-outline' : 'image-outline';
  return (
    <ListRow
      title={name}
      subtitle={formatFileSize(language, sizeBytes)}
      accessibilityLabel={t('files.attach.open', { name })}
      leading={<IconTile icon={icon} tone="primary" />}
      onPress={() => router.push(`/attachments/${collectionName}/${record.id}`)}
    />
  );
}
