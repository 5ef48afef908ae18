import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

/** The reason that an approver must give for shortening or revoking leave. */
export function ReasonField<Values extends FieldValues, Output>(
  props: Pick<FormTextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('approvals.amend.reason')}
      placeholder={t('approvals.amend.reasonPlaceholder')}
      multiline
    />
  );
}
