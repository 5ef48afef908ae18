import { MAX_MESSAGE_LENGTH } from '@larkshift/domain/messages/message';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { Composer } from '@/hooks/messages/useComposer';
import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import { AttachmentSourceSheet } from '../files/AttachmentSourceSheet';
import { SelectedFileRow } from '../files/SelectedFileRow';
import { MessageInput } from './MessageInput';
import { SendFailureBanner } from './SendFailureBanner';

interface MessageComposerProps {
  composer: Composer;
  label: string;
  /** A notice, shown above the input. */
  children: ReactNode;
}

export function MessageComposer({ composer, label, children }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const { draft, updateDraft, canSend } = composer;
  return (
    <View style={styles.composer}>
      {children}
      {composer.error && <SendFailureBanner error={composer.error} />}
      {composer.isTooLong && (
        <FieldError message={t('common.validation.tooLong', { maximum: MAX_MESSAGE_LENGTH })} />
      )}
      {draft.file && (
        <Section>
          <SelectedFileRow file={draft.file} onRemove={() => updateDraft({ file: null })} />
        </Section>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="attach-outline"
          label={t('messages.attach')}
          disabled={Boolean(composer.outgoing?.file)}
          onPress={() => setIsSourceSheetOpen(true)}
        />
        <MessageInput label={label} value={draft.body} onChange={(body) => updateDraft({ body })} />
        <Touchable
          label={t('messages.send')}
          disabled={!canSend}
          onPress={composer.sendDraft}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? 'onFill' : 'muted'} />
        </Touchable>
      </View>
      {isSourceSheetOpen && (
        <AttachmentSourceSheet
          onSelect={(file) => updateDraft({ file })}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  sendButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSoft,
  },
  enabledSendButton: { backgroundColor: colors.primary },
}));
