import { FILE_MIME_TYPES } from '@larkshift/domain/files/storedFile';
import { useMutation } from '@tanstack/react-query';

import type { FilePicker, LocalFile } from '@/ports/files';
import { assertValidFileSize } from '@/services/files.service';

import { useDependencies } from '../useDependencies';

type FileSource = 'camera' | 'photos' | 'files';

interface FileSelection {
  selectFile: (source: FileSource) => void;
  isCameraDenied: boolean;
  error: unknown;
}

async function pickFile(
  filePicker: FilePicker,
  source: FileSource,
): Promise<LocalFile | 'permission_denied' | null> {
  if (source === 'camera') return filePicker.takePhoto();
  if (source === 'photos') return filePicker.pickPhoto();
  const [file] = await filePicker.pickFiles({ mimeTypes: FILE_MIME_TYPES, multiple: false });
  return file ?? null;
}

/** Opens one system picker at a time until it yields a file of a valid size, for onSelect. */
export function useFileSelection(onSelect: (file: LocalFile) => void): FileSelection {
  const { filePicker } = useDependencies();
  const { mutate, isPending, data, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async (source: FileSource) => {
      const result = await pickFile(filePicker, source);
      if (result !== null && result !== 'permission_denied') {
        assertValidFileSize(result);
        onSelect(result);
      }
      return result;
    },
  });
  const hasSelectedFile = Boolean(data) && data !== 'permission_denied';
  return {
    selectFile: (source) => {
      if (!isPending && !hasSelectedFile) mutate(source);
    },
    isCameraDenied: data === 'permission_denied',
    error,
  };
}
