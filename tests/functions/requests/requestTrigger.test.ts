import { HOUR_MS } from '@larkshift/domain/time/durations';

import { createTestContext } from '../../../dev/fixtures/context';
import { createTestEmployee, saveRecord } from '../../../dev/fixtures/records';
import {
  cancelTestRequest,
  submitTestRequest,
  writeTestRequest,
} from '../../../dev/fixtures/requests';
import { handleRequestWrite } from '../../../functions/src/requests/handleRequestWrite';
import { createTestTeam } from '../../support/createTestTeam';
import { listNotificationTypes, readBalance } from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { readRecord } from '../../support/serverRecords';

jest.mock('firebase-functions/logger');

const VACATION = { startDate: '2027-03-15', endDate: '2027-03-16' };
const DOCUMENTATION = { category: 'documentation', startDate: '2027-03-15', note: 'Certificate' };

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

test('verifies a valid request and reserves its days', async () => {
  expect(await submitTestRequest(employee, VACATION)).toMatchObject({
    status: 'pending',
    verified: true,
    days: 2,
    employeeName: 'Lucía Moreno',
  });
  expect(await readBalance(employee)).toEqual({ availableDays: 20, takenDays: 0, pendingDays: 2 });
});

test('frees the days of a cancelled request', async () => {
  const { id } = await submitTestRequest(employee, VACATION);
  await cancelTestRequest(id);
  await handleRequestWrite(createTestContext(), id);
  expect(await readBalance(employee)).toEqual({ availableDays: 22, takenDays: 0, pendingDays: 0 });
});

test('ignores an unverified request when it checks another', async () => {
  await writeTestRequest(employee, VACATION);
  expect((await submitTestRequest(employee, VACATION)).verified).toBe(true);
});

describe('notifications', () => {
  test('go to the manager and not to HR', async () => {
    await submitTestRequest(employee, VACATION);
    expect(await listNotificationTypes(manager)).toEqual(['request_pending']);
    expect(await listNotificationTypes(hr)).toEqual([]);
  });

  test('go to each active HR administrator when there is no manager', async () => {
    const secondHr = await createTestEmployee(company, { role: 'hr' });
    const formerHr = await createTestEmployee(company, { role: 'hr', active: false });
    await submitTestRequest(manager, VACATION);
    expect(await Promise.all([hr, secondHr, formerHr].map(listNotificationTypes))).toEqual([
      ['request_pending'],
      ['request_pending'],
      [],
    ]);
  });

  test('go to HR for a documentation request', async () => {
    await submitTestRequest(employee, DOCUMENTATION);
    expect(await listNotificationTypes(hr)).toEqual(['request_pending']);
  });

  test('never go to the author', async () => {
    await submitTestRequest(hr, VACATION);
    expect(await listNotificationTypes(hr)).toEqual([]);
  });

  test('tell only the owner about an automatic decline', async () => {
    await submitTestRequest(employee, { startDate: '2027-03-01', endDate: '2027-05-31' });
    expect(await listNotificationTypes(employee)).toEqual(['request_declined']);
    expect(await listNotificationTypes(manager)).toEqual([]);
  });
});

describe('a request that bypassed the form', () => {
  const correction = { category: 'correction', startDate: '2026-03-16', note: 'Forgot' };
  const start = Date.UTC(2026, 2, 16, 8);

  test.each([
    [
      'a vacation over the balance',
      { startDate: '2027-03-01', endDate: '2027-05-31' },
      'insufficient_balance',
    ],
    [
      'a century of sick leave',
      { category: 'sick', startDate: '2000-01-01', endDate: '2099-12-31' },
      'leave_too_long',
    ],
    [
      'a reversed century',
      { startDate: '2099-12-31', endDate: '2000-01-01' },
      'leave_end_before_start',
    ],
    ['a half day over two dates', { ...VACATION, halfDay: true }, 'half_day_spans_dates'],
    [
      'a documentation request with a blank note',
      { ...DOCUMENTATION, note: ' ' },
      'document_description_required',
    ],
  ])('is declined for %s', async (_, draft, expectedCode) => {
    expect(await submitTestRequest(employee, draft)).toMatchObject({
      status: 'declined',
      verified: false,
      days: 0,
      violation: { code: expectedCode },
    });
  });

  test.each([
    ['spans a century', { start: Date.UTC(2000, 0, 1), end: Date.UTC(2099, 11, 31), breaks: [] }],
    ['ends before it starts', { start, end: start - HOUR_MS, breaks: [] }],
    [
      'has a reversed break',
      { start, end: start + 8 * HOUR_MS, breaks: [{ start: start + 2 * HOUR_MS, end: start }] },
    ],
  ])('is declined for a correction that %s', async (_, times) => {
    const request = await submitTestRequest(employee, { ...correction, correction: times });
    expect(request.status).toBe('declined');
  });

  test.each(['2000-01-01', '2099-12-31'])(
    'is declined for a correction that voids %s',
    async (date) => {
      const request = await submitTestRequest(employee, { ...correction, startDate: date });
      expect(request.status).toBe('declined');
    },
  );

  test('is counted on the last supported date', async () => {
    expect((await submitTestRequest(employee, { startDate: '2099-12-31' })).days).toBe(1);
  });

  test('loses the dates of a documentation request', async () => {
    const draft = { ...DOCUMENTATION, startDate: '2000-01-01', endDate: '2099-12-31' };
    expect(await submitTestRequest(employee, draft, Date.UTC(2027, 1, 3, 23, 30))).toMatchObject({
      startDate: '2027-02-04',
      endDate: '2027-02-04',
      days: 0,
    });
  });

  test('is declined in a closed month', async () => {
    await markMonthClosed(company, '2027-03');
    expect((await submitTestRequest(employee, VACATION)).violation?.code).toBe('month_closed');
  });

  test('is declined when its owner was deactivated meanwhile', async () => {
    await saveRecord('employees', { ...employee, active: false });
    expect((await submitTestRequest(employee, VACATION)).violation?.code).toBe('account_inactive');
  });
});

describe('an unexpected error', () => {
  const sentAt = Date.UTC(2027, 0, 11);
  let requestId;

  beforeEach(async () => {
    const { db } = createTestContext();
    await db.doc(`leaveBalances/${employee.id}_2027`).set({ takenDays: 'damaged' });
    requestId = await writeTestRequest(employee, VACATION, sentAt);
  });

  test('is thrown within the first hour, so that the trigger retries', async () => {
    const context = createTestContext(sentAt + HOUR_MS - 1);
    await expect(handleRequestWrite(context, requestId)).rejects.toThrow('takenDays');
  });

  test('declines the request after an hour', async () => {
    await handleRequestWrite(createTestContext(sentAt + HOUR_MS), requestId);
    expect((await readRecord('requests', requestId)).violation?.code).toBe('request_unverifiable');
  });
});
