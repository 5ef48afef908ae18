import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';

/** A picker cannot take focus as a text field does, so its error can be scrolled out of view. */
export function FormErrorNotice({ errors }: { errors: FieldErrors }): ReactNode {
  const { t } = useTranslation();
  return Object.keys(errors).length > 0 && <FieldError message={t('shiftPlanning.checkFields')} />;
}
