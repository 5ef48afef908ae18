import { readSheet } from 'read-excel-file/node';

import { createCallerContext } from '../../../dev/fixtures/context';
import { handleCloseMonth } from '../../../functions/src/timesheets/handleCloseMonth';
import { handleGetTimesheetTotals } from '../../../functions/src/timesheets/handleGetTimesheetTotals';
import { handleListTimesheets } from '../../../functions/src/timesheets/handleListTimesheets';
import { exportCsvRecords, exportPayrollFile } from '../../support/payrollExport';
import {
  createPayrollMonth,
  LEAVER_NAME,
  MONTH,
  MONTH_END_RUN_AT,
  NIGHT_WORKER_NAME,
} from '../../support/payrollMonth';

const FIRST_PAGE = { month: MONTH, searchText: '', cursor: null };

let payroll;

beforeAll(async () => {
  payroll = await createPayrollMonth();
});

async function exportSheetRecords(sheetName, language: 'en' | 'es' = 'en') {
  const { content } = await exportPayrollFile(payroll.hrContext, 'xlsx', language);
  const [header, ...rows] = await readSheet(content, sheetName);
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [header[index], cell])));
}

describe.each(['open', 'closed'])('a generated month that is %s', (status) => {
  beforeAll(async () => {
    if (status === 'closed') await handleCloseMonth(payroll.hrContext, { month: MONTH });
  });

  test('lists worked, scheduled and the difference per person, the leaver included', async () => {
    const { rows } = await handleListTimesheets(payroll.hrContext, FIRST_PAGE);
    expect(
      rows.map(({ fullName, totals }) => [
        fullName,
        totals.workedMinutes,
        totals.scheduledMinutes,
        totals.differenceMinutes,
      ]),
    ).toEqual([
      [NIGHT_WORKER_NAME, 2190, 2025, 165],
      [LEAVER_NAME, 240, 0, 240],
      ['Elena Ruiz', 0, 0, 0],
      ['Lucía Moreno', 1895, 1920, -25],
      ['Marco Bianchi', 0, 0, 0],
    ]);
  });

  test('has company totals equal to the sum of the rows', async () => {
    expect(await handleGetTimesheetTotals(payroll.hrContext, { month: MONTH })).toEqual({
      personCount: 5,
      workedMinutes: 4325,
      scheduledMinutes: 3945,
      differenceMinutes: 380,
    });
  });

  test("lists only a manager's reports", async () => {
    const context = createCallerContext(payroll.manager, MONTH_END_RUN_AT);
    const { rows } = await handleListTimesheets(context, FIRST_PAGE);
    expect(rows.map((row) => row.fullName)).toEqual(['Lucía Moreno']);
  });

  test("sums only a manager's reports", async () => {
    const context = createCallerContext(payroll.manager, MONTH_END_RUN_AT);
    expect(await handleGetTimesheetTotals(context, { month: MONTH })).toEqual({
      personCount: 1,
      workedMinutes: 1895,
      scheduledMinutes: 1920,
      differenceMinutes: -25,
    });
  });

  test('exports a summary in which 450, 465, 500 and 480 min give 1895 and 31.58', async () => {
    const records = await exportCsvRecords(payroll.hrContext, 'csv_summary');
    expect(records[2]).toEqual({
      employee_no: '0007',
      name: 'Lucía Moreno',
      department: 'Logistics',
      employee_status: 'active',
      month: '2026-10',
      month_status: status,
      worked_minutes: '1895',
      worked_hours: '31.58',
      break_minutes: '120',
      scheduled_minutes: '1920',
      scheduled_hours: '32',
      difference_minutes: '-25',
      night_minutes: '0',
      holiday_minutes: '480',
      vacation_days: '0',
      absence_days: '0',
      sick_days: '0',
      training_days: '0',
      flags: '',
    });
  });

  test('exports each night on the date on which it started', async () => {
    const records = await exportCsvRecords(payroll.hrContext, 'csv_detail');
    expect(
      records
        .filter((record) => record.employee_no === '0042' && record.start)
        .map((day) => [day.date, day.end, day.night_minutes, day.vacation_days, day.flags]),
    ).toEqual([
      ['2026-10-23', '06:00', '450', '0', ''],
      ['2026-10-24', '06:00', '540', '0', 'clocks_changed'],
      ['2026-10-27', '06:00', '480', '0', 'corrected'],
      ['2026-10-28', '02:00', '240', '0.5', ''],
      ['2026-10-31', '06:00', '480', '0', ''],
    ]);
  });

  test('writes typed cells to the workbook, with 0042 and markup intact', async () => {
    expect((await exportSheetRecords('Summary'))[3]).toMatchObject({
      'Employee ID': '0042',
      Name: NIGHT_WORKER_NAME,
      'Worked (min)': 2190,
      'Worked (h)': 36.5,
      'Vacation (days)': 0.5,
      Flags: 'Corrected | Clocks changed',
    });
  });

  test('names the file a draft only while the month is open', async () => {
    const expectedNames = { open: 'payroll-2026-10-draft.xlsx', closed: 'payroll-2026-10.xlsx' };
    expect((await exportPayrollFile(payroll.hrContext, 'xlsx')).name).toBe(expectedNames[status]);
  });
});

test('writes a formula in a name as a text cell', async () => {
  expect((await exportSheetRecords('Summary'))[4]).toMatchObject({
    Name: '=SUM(A1:A9)',
    'Employee status': 'Left',
  });
});

test('keeps markup, quotes and commas of a name in the CSV', async () => {
  const records = await exportCsvRecords(payroll.hrContext, 'csv_summary');
  expect(records[3].name).toBe(NIGHT_WORKER_NAME);
});

test('writes each day with a date cell, its center and its activity, in Spanish', async () => {
  const records = await exportSheetRecords('Días', 'es');
  expect(records.find((record) => record['Trabajado (min)'] === 465)).toMatchObject({
    Fecha: new Date('2026-10-06T00:00:00Z'),
    'Primera entrada': '09:00',
    'Centro de trabajo': 'Harbour Warehouse',
    Actividad: 'Picking',
    'Trabajado (h)': 7.75,
  });
});
