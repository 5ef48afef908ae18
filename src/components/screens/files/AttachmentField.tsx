import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { LocalFile } from '@/ports/files';
import { spacing } from '@/styles/tokens';

import { AttachmentSourceSheet } from './AttachmentSourceSheet';
import { SelectedFileRow } from './SelectedFileRow';

interface AttachmentFieldProps {
  value: LocalFile | null;
  onChange: (file: LocalFile | null) => void;
  isRequired?: boolean;
  error?: string;
}

export function AttachmentField({
  value,
  onChange,
  isRequired = false,
  error,
}: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <Section>
        {value ? (
          <SelectedFileRow file={value} onRemove={() => onChange(null)} />
        ) : (
          <ListRow
            title={t('files.attach.add')}
            subtitle={t(isRequired ? 'files.attach.sizeHint' : 'files.attach.hint')}
            leading={<IconTile icon="attach-outline" tone="primary" />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Section>
      <View style={styles.error}>
        <FieldError message={error} />
      </View>
      {isSheetOpen && (
        <AttachmentSourceSheet onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.xs } });
