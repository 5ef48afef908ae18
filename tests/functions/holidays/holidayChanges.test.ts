import {
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
  saveRecord,
} from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import {
  addHolidays,
  previewHolidayImport,
  removeHoliday,
  renameHoliday,
} from '../../../functions/src/holidays';
import { buildCalendarText } from '../../support/buildCalendarText';
import { listNotificationTypes, readBalance } from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const HOLIDAY = { date: '2027-03-19', name: 'Saint Joseph’s Day' };

let company;
let hr;
let center;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  center = await createTestCenter(company);
  hr = await createTestEmployee(company, { role: 'hr' });
  employee = await createTestEmployee(company, { defaultCenterId: center.id });
});

function addHoliday(fields = {}) {
  const input = { centerId: null, holidays: [HOLIDAY], removeShifts: false, ...fields };
  return runCallable(addHolidays, hr, input);
}

function findCompanyRecords(collectionName) {
  return findRecords(collectionName, { companyId: company.id });
}

function approveVacation() {
  const dates = { startDate: '2027-03-15', endDate: '2027-03-19' };
  return createApprovedTestRequest(employee, hr, dates, Date.parse('2027-02-01T10:00Z'));
}

function previewCalendar(content) {
  const base64 = Buffer.from(content).toString('base64');
  return runCallable(previewHolidayImport, hr, { base64, year: 2027 });
}

describe('adding', () => {
  test('gives back the vacation day that the holiday covers', async () => {
    await approveVacation();
    await addHoliday();
    expect(await readBalance(employee)).toMatchObject({ takenDays: 4, availableDays: 18 });
  });

  test('notifies the owner of the recounted request', async () => {
    const { id: requestId } = await approveVacation();
    await addHoliday();
    expect(await findRecords('notifications', { employeeId: employee.id })).toContainEqual(
      expect.objectContaining({
        employeeId: employee.id,
        content: { type: 'leave_recounted', requestId, category: 'vacation', days: 4 },
      }),
    );
  });

  test("leaves the vacation of another center's people as it is", async () => {
    await approveVacation();
    await addHoliday({ centerId: (await createTestCenter(company, { name: 'Store' })).id });
    expect((await readBalance(employee)).takenDays).toBe(5);
  });

  test('does not recount the days between two holidays', async () => {
    await approveVacation();
    await saveRecord('employees', { ...employee, workWeekdays: [5] });
    await addHoliday({ holidays: [{ date: '2027-01-06', name: 'Epiphany' }, HOLIDAY] });
    expect((await readBalance(employee)).takenDays).toBe(4);
  });

  test('adds nothing the second time', async () => {
    await addHoliday();
    expect(await addHoliday()).toEqual({ addedCount: 0 });
    expect(await findCompanyRecords('holidays')).toHaveLength(1);
  });

  test('adds one holiday when two calls arrive at once', async () => {
    await Promise.all([addHoliday(), addHoliday()]);
    expect(await findCompanyRecords('holidays')).toHaveLength(1);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with removeShifts %s, leaves %i shifts on that day', async (removeShifts, expectedCount) => {
    const times = { start: Date.parse('2027-03-19T08:00Z'), end: Date.parse('2027-03-19T16:00Z') };
    await createTestShift(company, { employeeId: employee.id, centerId: center.id, ...times });
    await addHoliday({ removeShifts });
    expect(await findCompanyRecords('shifts')).toHaveLength(expectedCount);
  });

  test('notifies a person once when several holidays remove their shifts', async () => {
    const dates = ['2027-03-19', '2027-03-26'];
    for (const date of dates) {
      const times = { start: Date.parse(`${date}T08:00Z`), end: Date.parse(`${date}T16:00Z`) };
      await createTestShift(company, { employeeId: employee.id, centerId: center.id, ...times });
    }
    const holidays = dates.map((date) => ({ date, name: 'Local holiday' }));
    await addHoliday({ holidays, removeShifts: true });
    expect(await findCompanyRecords('notifications')).toMatchObject([
      { content: { change: 'removed', startDate: '2027-03-19' } },
    ]);
  });

  test('logs the date and the center', async () => {
    await addHoliday({ centerId: center.id });
    expect(await findCompanyRecords('auditLog')).toMatchObject([
      { action: 'holiday_added', after: { date: '2027-03-19', centerName: 'Harbour Warehouse' } },
    ]);
  });

  test('adds none of the holidays when one lies in a closed month', async () => {
    await markMonthClosed(company, '2027-03');
    const holidays = [{ date: '2027-05-01', name: 'Labour Day' }, HOLIDAY];
    await expect(addHoliday({ holidays })).rejects.toThrow('month_closed');
    expect(await findCompanyRecords('holidays')).toEqual([]);
  });

  test("refuses another company's center", async () => {
    const foreignCenter = await createTestCenter(await createTestCompany());
    await expect(addHoliday({ centerId: foreignCenter.id })).rejects.toThrow('not_found');
    expect(await findCompanyRecords('holidays')).toEqual([]);
  });
});

describe('removing', () => {
  test('charges the day to the vacation again', async () => {
    const { id: holidayId } = await createTestHoliday(company, HOLIDAY);
    await approveVacation();
    await runCallable(removeHoliday, hr, { holidayId });
    expect(await readBalance(employee)).toMatchObject({ takenDays: 5, availableDays: 17 });
  });

  test('notifies the owner of a pending vacation that it recounts', async () => {
    const { id: holidayId } = await createTestHoliday(company, HOLIDAY);
    await submitTestRequest(employee, { startDate: '2027-03-15', endDate: '2027-03-19' });
    await runCallable(removeHoliday, hr, { holidayId });
    expect((await readBalance(employee)).pendingDays).toBe(5);
    expect(await listNotificationTypes(employee)).toEqual(['leave_recounted']);
  });

  test("charges nothing while the date is still a holiday of the employee's center", async () => {
    const { id: holidayId } = await createTestHoliday(company, HOLIDAY);
    await createTestHoliday(company, { ...HOLIDAY, centerId: center.id });
    await approveVacation();
    await runCallable(removeHoliday, hr, { holidayId });
    expect((await readBalance(employee)).takenDays).toBe(4);
  });
});

test('renames a holiday', async () => {
  const { id: holidayId } = await createTestHoliday(company, HOLIDAY);
  await runCallable(renameHoliday, hr, { holidayId, name: 'Fallas' });
  expect((await readRecord('holidays', holidayId)).name).toBe('Fallas');
});

describe.each([
  ['removeHoliday', removeHoliday, {}],
  ['renameHoliday', renameHoliday, { name: 'Fallas' }],
])('%s', (_name, callable, fields) => {
  async function expectRefusal(holiday, expectedCode) {
    const input = { holidayId: holiday.id, ...fields };
    await expect(runCallable(callable, hr, input)).rejects.toThrow(expectedCode);
    expect(await readRecord('holidays', holiday.id)).toEqual(holiday);
  }

  test('refuses a holiday in a closed month', async () => {
    await markMonthClosed(company, '2027-03');
    await expectRefusal(await createTestHoliday(company, HOLIDAY), 'month_closed');
  });

  test("refuses another company's holiday", async () => {
    await expectRefusal(await createTestHoliday(await createTestCompany(), HOLIDAY), 'not_found');
  });
});

describe('the import preview', () => {
  test('joins the events of one date and names the closed months', async () => {
    await markMonthClosed(company, '2027-03');
    const text = buildCalendarText(
      ['SUMMARY:Fallas', 'DTSTART:20270319'],
      ['SUMMARY:San José', 'DTSTART:20270319'],
    );
    expect(await previewCalendar(text)).toEqual({
      holidays: [{ date: '2027-03-19', name: 'Fallas / San José' }],
      closedMonths: ['2027-03'],
    });
  });

  test('says that a calendar has no events in the year', async () => {
    await expect(previewCalendar(buildCalendarText())).rejects.toThrow('calendar_empty');
  });

  test('refuses a file that is not UTF-8', async () => {
    const text = buildCalendarText(['SUMMARY:San José', 'DTSTART:20270319']);
    await expect(previewCalendar(Buffer.from(text, 'latin1'))).rejects.toThrow('calendar_not_utf8');
  });
});
