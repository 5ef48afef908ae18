import type { Employee } from '@larkshift/domain/employees/employee';
import { FILE_VIOLATION_CODES } from '@larkshift/domain/files/violationCodes';
import { type Violation, ViolationError } from '@larkshift/domain/violations/violation';
import { useEffect, useRef } from 'react';

import type { LocalFile } from '@/ports/files';
import { uploadDocument } from '@/services/documents.service';
import { runConcurrently } from '@/services/runConcurrently';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';
import { usePayslipTitle } from './usePayslipTitle';

/** Each running upload holds its file in memory. */
const UPLOAD_CONCURRENCY = 4;

export type UploadOutcome = { status: 'sent' } | { status: 'refused'; violation: Violation };

interface PayslipUpload {
  id: number;
  employee: Employee;
  file: LocalFile;
}

function isFileViolation(error: unknown): error is ViolationError {
  return (
    error instanceof ViolationError &&
    FILE_VIOLATION_CODES.some((code) => code === error.violation.code)
  );
}

/** A refused file does not stop the others. Any other failure stops the run, as does unmounting. */
export function usePayslipUpload(
  period: string,
  onOutcome: (entryId: number, outcome: UploadOutcome) => void,
): ServerMutation<PayslipUpload[], void> {
  const { localFiles } = useDependencies();
  const getPayslipTitle = usePayslipTitle();
  const draft = { type: 'payslip', period, title: getPayslipTitle(period) } as const;
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return useServerMutation((backend, uploads: PayslipUpload[]) =>
    runConcurrently(uploads, UPLOAD_CONCURRENCY, async ({ id, employee, file }) => {
      if (!isMounted.current) return;
      try {
        await uploadDocument(backend, localFiles, { ...draft, employeeId: employee.id, file });
        onOutcome(id, { status: 'sent' });
      } catch (error) {
        if (!isFileViolation(error)) throw error;
        onOutcome(id, { status: 'refused', violation: error.violation });
      }
    }),
  );
}
