import { type DocumentDraft, documentDraftSchema } from '@larkshift/domain/documents/contracts';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalFile } from '@/ports/files';
import { uploadDocument } from '@/services/documents.service';

import { useSchemaForm } from '../forms/useSchemaForm';
import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';
import { usePayslipTitle } from './usePayslipTitle';
import { usePeriodOptions } from './usePeriodOptions';

const fileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

const formSchema = documentDraftSchema.extend({ file: fileSchema.nullable().pipe(fileSchema) });

type DocumentUpload = DocumentDraft & { file: LocalFile };
type DocumentKind = Pick<DocumentDraft, 'type' | 'period'>;

interface DocumentForm extends DocumentKind {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, DocumentUpload>;
  /** Also updates the title, unless HR has typed one. */
  changeKind: (kind: DocumentKind) => void;
  mutation: ServerMutation<DocumentUpload, boolean>;
}

export function useDocumentForm(employeeId: string | null): DocumentForm {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const getPayslipTitle = usePayslipTitle();
  const { payrollMonth } = usePeriodOptions();
  const form = useSchemaForm(formSchema, {
    employeeId: employeeId ?? '',
    type: 'payslip',
    period: payrollMonth,
    title: getPayslipTitle(payrollMonth),
    file: null,
  });
  const [type, period] = useWatch({ control: form.control, name: ['type', 'period'] });
  const mutation = useServerMutation((backend, upload: DocumentUpload) =>
    uploadDocument(backend, localFiles, upload),
  );

  function getDefaultTitle(kind: DocumentKind): string {
    if (kind.type === 'payslip' && kind.period) return getPayslipTitle(kind.period);
    return kind.type === 'other' ? '' : t(`documents.types.${kind.type}`);
  }

  function changeKind(kind: DocumentKind): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (form.getValues('title') === getDefaultTitle({ type, period })) {
      form.setValue('title', getDefaultTitle(kind), options);
    }
    form.setValue('type', kind.type, options);
    form.setValue('period', kind.period, options);
  }

  return { form, type, period, changeKind, mutation };
}
