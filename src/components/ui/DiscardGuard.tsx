import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Replaces the texts about a form's changes. */
  texts?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks for confirmation before the screen that renders it closes with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, texts }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const prompt = useDiscardGuard(hasUnsavedChanges);
  if (!prompt) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...texts}
      isDestructive
      onConfirm={prompt.discardChanges}
      onClose={prompt.keepEditing}
    />
  );
}
