import { MAX_MESSAGE_LENGTH } from '@larkshift/domain/messages/message';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { Composer } from '@/hooks/messages/useComposer';
import { createStyles, useColors } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing, typography } from '@/styles/tokens';

import { AttachmentSourceSheet } from '../files/AttachmentSourceSheet';
import { SelectedFileRow } from '../files/SelectedFileRow';

const MAX_INPUT_HEIGHT = 132;
const MAX_FONT_SCALE = 2;

export function MessageComposer({
  composer,
  label,
}: {
  composer: Composer;
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const { draft, updateDraft, canSend } = composer;
  // A multiline input does not always shrink back to one line when its text is cleared.
  const extraScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE) - 1;
  const emptyHeight = MIN_TARGET_SIZE + extraScale * typography.label.lineHeight;

  return (
    <View style={styles.composer}>
      <ErrorBanner error={composer.error} />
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
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
          style={[styles.input, draft.body === '' && { height: emptyHeight }]}
        />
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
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
