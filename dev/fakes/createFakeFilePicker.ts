import type { FilePicker, LocalFile } from '@/ports/files';

import { createFakeFile, type FileContent } from './createFakeFile';

export interface FakeFilePicker extends FilePicker {
  /** The files that the next pick returns. With none, the pick is cancelled. */
  setNextFiles: (files: FileContent[]) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextFiles: LocalFile[] = [];
  const pickFiles = async (): Promise<LocalFile[]> => nextFiles.splice(0);
  const pickPhoto = async (): Promise<LocalFile | null> => (await pickFiles())[0] ?? null;
  return {
    pickFiles,
    pickPhoto,
    takePhoto: pickPhoto,
    setNextFiles(files) {
      nextFiles = files.map(createFakeFile);
    },
  };
}
