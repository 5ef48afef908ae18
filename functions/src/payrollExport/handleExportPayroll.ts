import {
  CSV_MIME_TYPE,
  type ExportedFile,
  XLSX_MIME_TYPE,
} from '@larkshift/domain/spreadsheets/exportedFile';
import type { exportPayrollContract } from '@larkshift/domain/timesheets/contracts';
import { getCompletedCloseId } from '@larkshift/domain/timesheets/payrollPeriod';
import type { TimesheetContent } from '@larkshift/domain/timesheets/timesheet';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { calculateTimesheets } from '../timesheets/calculateTimesheets';
import { getPeriodReference } from '../timesheets/monthQueries';
import { getCallerScope, loadScopedRecords } from '../timesheets/timesheetScope';
import { PAYROLL_LABELS } from './payrollLabels';
import { buildDetailTable, buildSummaryTable } from './payrollTables';
import { writePayrollCsv } from './writePayrollCsv';
import { writePayrollWorkbook } from './writePayrollWorkbook';

type ExportInput = z.output<typeof exportPayrollContract.input>;

const FILE_NAME_ENDINGS = { xlsx: '.xlsx', csv_summary: '-summary.csv', csv_detail: '-days.csv' };

const EMPLOYEE_NO_COLLATOR = new Intl.Collator('en', { numeric: true });

async function writePayrollFile(
  timesheets: TimesheetContent[],
  monthStatus: 'open' | 'closed',
  { format, language }: ExportInput,
): Promise<Buffer> {
  if (format === 'csv_detail') return writePayrollCsv(buildDetailTable(timesheets));
  const summary = buildSummaryTable(timesheets, monthStatus);
  if (format === 'csv_summary') return writePayrollCsv(summary);
  const detail = buildDetailTable(timesheets);
  return writePayrollWorkbook({ summary, detail }, PAYROLL_LABELS[language]);
}

/** A closed month comes from its stored timesheets. An open one is calculated, and named a draft. */
export async function handleExportPayroll(
  context: CallerContext,
  input: ExportInput,
): Promise<ExportedFile> {
  const { db, caller } = context;
  const { month, format } = input;
  const closeId = getCompletedCloseId((await getPeriodReference(context, month).get()).data());
  const timesheets: TimesheetContent[] = closeId
    ? await loadScopedRecords(
        getCollection(db, 'timesheets').where('closeId', '==', closeId),
        getCallerScope(caller),
      )
    : await calculateTimesheets(context, month);
  timesheets.sort((first, second) =>
    EMPLOYEE_NO_COLLATOR.compare(first.employeeNo, second.employeeNo),
  );
  const content = await writePayrollFile(timesheets, closeId ? 'closed' : 'open', input);

  const batch = db.batch();
  appendAuditEntry(context, batch, {
    action: 'payroll_exported',
    subjectName: '',
    after: { month, employeeCount: timesheets.length },
  });
  await batch.commit();

  return {
    name: `payroll-${month}${closeId ? '' : '-draft'}${FILE_NAME_ENDINGS[format]}`,
    mimeType: format === 'xlsx' ? XLSX_MIME_TYPE : CSV_MIME_TYPE,
    base64: content.toString('base64'),
  };
}
