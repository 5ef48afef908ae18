import { MAX_PAYSLIP_FILE_COUNT } from '@larkshift/domain/documents/contracts';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { useMutation } from '@tanstack/react-query';

import type { LocalFile } from '@/ports/files';

import { useDependencies } from '../useDependencies';

/** Opens one system picker at a time. A cancelled pick does not call onSelect. */
export function usePayslipFiles(onSelect: (files: LocalFile[]) => void): {
  selectFiles: () => void;
  isSelecting: boolean;
  error: unknown;
} {
  const { filePicker } = useDependencies();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => {
      const files = await filePicker.pickFiles({ mimeTypes: ['application/pdf'], multiple: true });
      if (files.length > MAX_PAYSLIP_FILE_COUNT) {
        throw new ViolationError('too_many_files', { maximum: MAX_PAYSLIP_FILE_COUNT });
      }
      if (files.length > 0) onSelect(files);
    },
  });
  const selectFiles = (): void => {
    if (!isPending) mutate();
  };
  return { selectFiles, isSelecting: isPending, error };
}
