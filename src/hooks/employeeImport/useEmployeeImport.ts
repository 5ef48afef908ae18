import {
  type ImportedPerson,
  importEmployeesContract,
  type ImportPreview,
  MAX_IMPORT_SIZE_BYTES,
  MAX_IMPORT_SIZE_MB,
  previewEmployeeImportContract,
} from '@larkshift/domain/employeeImport/contracts';
import { CSV_MIME_TYPE, XLSX_MIME_TYPE } from '@larkshift/domain/spreadsheets/exportedFile';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { useState } from 'react';

import type { LocalFile } from '@/ports/files';
import { callFunction } from '@/services/callFunction';
import type { Progress } from '@/services/employeeImport.service';

import { showError } from '../feedback/outcomeFeedback';
import { useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';

/** Android's file providers report a CSV file under any of the last four types. */
const PICKER_MIME_TYPES = [
  XLSX_MIME_TYPE,
  CSV_MIME_TYPE,
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export interface EmployeeImport {
  chooseFile: () => void;
  isReading: boolean;
  fileName: string;
  preview: ImportPreview | undefined;
  /** The people that the preview would create. */
  people: ImportedPerson[];
  /** Can be called again after a failure: the server skips people who already exist. */
  createPeople: () => void;
  /** Null unless accounts are being created. */
  progress: Progress | null;
  isDone: boolean;
  readError: Error | null;
  creationError: Error | null;
}

export function useEmployeeImport(onCreated: () => void): EmployeeImport {
  const { filePicker, localFiles } = useDependencies();
  const [doneCount, setDoneCount] = useState(0);

  const reading = useServerMutation(async (backend, file: LocalFile) => {
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) {
      throw new ViolationError('import_too_large', { maxSizeMb: MAX_IMPORT_SIZE_MB });
    }
    const base64 = await localFiles.readBase64(file);
    return callFunction(backend, previewEmployeeImportContract, { base64 });
  });
  const creation = useServerMutation(async (backend, batches: ImportedPerson[][]) => {
    setDoneCount(0);
    for (const people of batches) {
      await callFunction(backend, importEmployeesContract, { people });
      setDoneCount((count) => count + people.length);
    }
    // mutate's own onSuccess would be skipped once the screen has closed.
    onCreated();
  });

  const pickAndReadFile = async (): Promise<void> => {
    const [file] = await filePicker.pickFiles({ mimeTypes: PICKER_MIME_TYPES, multiple: false });
    if (!file) return;
    creation.reset();
    reading.mutate(file);
  };

  const batches = reading.data?.batches ?? [];
  const people = batches.flat();
  return {
    chooseFile: () => void pickAndReadFile().catch(showError),
    isReading: reading.isPending,
    fileName: reading.variables?.name ?? '',
    preview: reading.data,
    people,
    createPeople: () => creation.mutate(batches),
    progress: creation.isPending ? { doneCount, totalCount: people.length } : null,
    isDone: creation.isSuccess,
    readError: reading.error,
    creationError: creation.error,
  };
}
