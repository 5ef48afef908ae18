import type { Employee } from '@larkshift/domain/employees/employee';
import { FILE_VIOLATION_CODES } from '@larkshift/domain/files/violationCodes';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { type Violation, ViolationError } from '@larkshift/domain/violations/violation';
import { useEffect, useRef } from 'react';

import type { Backend } from '@/ports/backend';
import type { LocalFile } from '@/ports/files';
import { uploadDocument } from '@/services/documents.service';
import { runConcurrently } from '@/services/runConcurrently';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';
import { usePayslipTitle } from './usePayslipTitle';

/** Each running upload holds its file in memory. */
const UPLOAD_CONCURRENCY = 4;
/** Each report renders the review list. One per file keeps the JavaScript thread busy. */
const REPORT_INTERVAL_MS = SECOND_MS;

export type UploadOutcome =
  { status: 'sent'; employee: Employee } | { status: 'refused'; violation: Violation };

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

  const uploadPayslip = async (
    backend: Backend,
    { employee, file }: PayslipUpload,
  ): Promise<UploadOutcome> => {
    try {
      await uploadDocument(backend, localFiles, { ...draft, employeeId: employee.id, file });
      return { status: 'sent', employee };
    } catch (error) {
      if (!isFileViolation(error)) throw error;
      return { status: 'refused', violation: error.violation };
    }
  };

  return useServerMutation((backend, uploads: PayslipUpload[]) => {
    const unreportedOutcomes = new Map<number, UploadOutcome>();
    const reportOutcomes = (): void => {
      unreportedOutcomes.forEach((outcome, entryId) => onOutcome(entryId, outcome));
      unreportedOutcomes.clear();
    };
    const timer = setInterval(reportOutcomes, REPORT_INTERVAL_MS);
    return runConcurrently(uploads, UPLOAD_CONCURRENCY, async (upload) => {
      if (isMounted.current)
        unreportedOutcomes.set(upload.id, await uploadPayslip(backend, upload));
    }).finally(() => {
      clearInterval(timer);
      reportOutcomes();
    });
  });
}
