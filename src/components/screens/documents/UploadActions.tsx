import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

export function UploadActions({ employeeId }: { employeeId: string | null }): ReactNode {
  const { t } = useTranslation();
  const params = employeeId ? { employeeId } : {};
  return (
    <Section>
      <ListRow
        title={t('documents.upload.title')}
        subtitle={t('documents.company.uploadHint')}
        leading={<IconTile icon="cloud-upload-outline" tone="primary" />}
        onPress={() => router.push({ pathname: '/admin/documents/new', params })}
      />
      <ListRow
        title={t('documents.payslips.title')}
        subtitle={t('documents.company.payslipsHint')}
        leading={<IconTile icon="documents-outline" tone="success" />}
        onPress={() => router.push('/admin/documents/payslips')}
      />
    </Section>
  );
}
