import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/ports/files';

import { showError, showSuccess } from '../feedback/outcomeFeedback';
import { useDependencies } from '../useDependencies';

interface FileExport {
  action: 'download' | 'share';
  file: LocalFile;
  displayName: string;
}

/** Ignores a call while an earlier one is open, since the system allows one dialog at a time. */
export function useFileExport(): (fileExport: FileExport) => void {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async ({ action, file, displayName }: FileExport) => {
      if (action === 'share') await localFiles.shareFile(file, displayName);
      else if (await localFiles.downloadFile(file, displayName)) {
        showSuccess(t('files.viewer.downloaded'));
      }
    },
    onError: showError,
  });
  return (fileExport) => {
    if (!isPending) mutate(fileExport);
  };
}
