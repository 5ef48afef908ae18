import { createTestEmployee } from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { revokeLeave, shortenLeave } from '../../../functions/src/requests';
import { createTestTeam } from '../../support/createTestTeam';
import {
  expectRefusal,
  listNotificationTypes,
  readBalance,
  readRequestRecords,
} from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const VACATION = { startDate: '2026-12-28', endDate: '2027-01-08' };

let company, hr, manager, employee, request;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
  request = await createApprovedTestRequest(employee, manager, VACATION);
});

function submitShortening(approver, dates = { endDate: '2026-12-30' }) {
  const input = { ...VACATION, ...dates, requestId: request.id, reason: 'Back early' };
  return runCallable(shortenLeave, approver, input);
}

function submitRevocation(approver) {
  return runCallable(revokeLeave, approver, { requestId: request.id, reason: 'Trip is off' });
}

test('shortening gives the removed days back to their years', async () => {
  await submitShortening(manager);
  expect((await readRecord('requests', request.id)).days).toBe(3);
  expect((await readBalance(employee, 2026)).takenDays).toBe(3);
  expect((await readBalance(employee, 2027)).takenDays).toBe(0);
});

test('shortening logs the dates before and after', async () => {
  await submitShortening(manager);
  const fields = { companyId: company.id, action: 'leave_shortened' };
  expect(await findRecords('auditLog', fields)).toMatchObject([
    { before: { endDate: '2027-01-08' }, after: { endDate: '2026-12-30' }, reason: 'Back early' },
  ]);
});

test.each([
  ['the same dates', {}, 'leave_not_shorter'],
  ['a later end', { startDate: '2027-01-04', endDate: '2027-01-11' }, 'leave_not_shorter'],
  [
    'a reversed range',
    { startDate: '2027-01-05', endDate: '2027-01-04' },
    'leave_end_before_start',
  ],
])('shortening refuses %s', async (_, dates, expectedCode) => {
  await expectRefusal(submitShortening(manager, dates), expectedCode);
});

test('shortening may remove open dates of leave that began in a closed month', async () => {
  await markMonthClosed(company, '2026-12');
  await submitShortening(manager, { endDate: '2027-01-04' });
  expect((await readBalance(employee, 2027)).takenDays).toBe(2);
});

test('revoking cancels the leave with who and why, and keeps the approval', async () => {
  await submitRevocation(hr);
  expect(await readRecord('requests', request.id)).toMatchObject({
    status: 'cancelled',
    decidedByName: 'Marco Bianchi',
    amendments: [{ type: 'revoked', actorName: 'Elena Ruiz', reason: 'Trip is off' }],
  });
});

test('revoking frees the days of both years', async () => {
  await submitRevocation(hr);
  expect((await readBalance(employee, 2026)).availableDays).toBe(22);
  expect((await readBalance(employee, 2027)).availableDays).toBe(22);
});

describe.each([
  ['shortening', submitShortening, 'leave_shortened'],
  ['revoking', submitRevocation, 'leave_revoked'],
])('%s', (_, submitAmendment, notificationType) => {
  test('notifies the owner once when it is retried', async () => {
    await submitAmendment(manager);
    await submitAmendment(manager);
    expect(await listNotificationTypes(employee)).toEqual([notificationType, 'request_approved']);
  });

  test('is refused for the employee', async () => {
    await expectRefusal(submitAmendment(employee), 'forbidden');
  });

  test('is refused for the manager of another team', async () => {
    const otherManager = await createTestEmployee(company, { role: 'manager' });
    await expectRefusal(submitAmendment(otherManager), 'forbidden');
  });

  test("is refused for a manager's own leave", async () => {
    request = await createApprovedTestRequest(manager, hr, VACATION);
    await expectRefusal(submitAmendment(manager), 'own_request');
  });

  test('is refused for pending leave', async () => {
    request = await submitTestRequest(manager, VACATION);
    await expectRefusal(submitAmendment(hr), 'leave_not_approved');
  });

  test('is refused when it removes a date of a closed month', async () => {
    await markMonthClosed(company, '2026-12');
    await expectRefusal(submitAmendment(hr), 'month_closed');
  });

  test("is refused for another company's HR, and writes nothing", async () => {
    const { hr: foreignHr } = await createTestTeam();
    const recordsBefore = await readRequestRecords(company);
    await expectRefusal(submitAmendment(foreignHr), 'not_found');
    expect(await readRequestRecords(company)).toEqual(recordsBefore);
  });
});
