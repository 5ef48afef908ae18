import {
  createPayslipMatcher,
  type PayslipMatch,
} from '@larkshift/domain/documents/createPayslipMatcher';
import type { Employee } from '@larkshift/domain/employees/employee';
import { findFileViolation } from '@larkshift/domain/files/findFileViolation';
import { useMemo, useState } from 'react';

import type { LocalFile } from '@/ports/files';

import type { UploadOutcome } from './usePayslipUpload';

type EntryState = PayslipMatch<Employee> | UploadOutcome;

export type PayslipEntry = { id: number; file: LocalFile } & EntryState;

interface EntryChanges {
  assignee?: Employee;
  outcome?: UploadOutcome;
  isRemoved?: boolean;
}

export interface PayslipReview {
  entries: PayslipEntry[];
  replaceFiles: (files: LocalFile[]) => void;
  changeEntry: (entryId: number, changes: EntryChanges) => void;
}

function getEntryState(
  file: LocalFile,
  nameMatch: PayslipMatch<Employee>,
  { assignee, outcome }: EntryChanges,
): EntryState {
  if (outcome) return outcome;
  const violation = findFileViolation(file);
  if (violation) return { status: 'refused', violation };
  return assignee ? { status: 'matched', employee: assignee } : nameMatch;
}

/** The picked files, each with its match, HR's changes and the outcome of its upload. */
export function usePayslipReview(employees: Employee[], period: string): PayslipReview {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [changesById, setChangesById] = useState<Record<number, EntryChanges>>({});

  const matchedFiles = useMemo(() => {
    const matchFileName = createPayslipMatcher(employees, period);
    return files.map((file, id) => ({ id, file, nameMatch: matchFileName(file.name) }));
  }, [employees, period, files]);

  return {
    entries: matchedFiles.flatMap(({ id, file, nameMatch }) => {
      const changes = changesById[id] ?? {};
      return changes.isRemoved ? [] : { id, file, ...getEntryState(file, nameMatch, changes) };
    }),
    replaceFiles(newFiles) {
      setFiles(newFiles);
      setChangesById({});
    },
    changeEntry: (entryId, changes) =>
      setChangesById((previous) => ({
        ...previous,
        [entryId]: { ...previous[entryId], ...changes },
      })),
  };
}
