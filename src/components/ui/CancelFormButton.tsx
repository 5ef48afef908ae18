import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeForm } from '@/hooks/forms/closeForm';

import { TextButton } from './TextButton';

/** The left button of a modal's navigation bar. */
export function CancelFormButton(): ReactNode {
  const { t } = useTranslation();
  return <TextButton label={t('common.cancel')} onPress={closeForm} />;
}
