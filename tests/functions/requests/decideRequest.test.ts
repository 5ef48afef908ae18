import { createTestEmployee } from '../../../dev/fixtures/records';
import {
  cancelTestRequest,
  createApprovedTestRequest,
  submitTestRequest,
  writeTestRequest,
} from '../../../dev/fixtures/requests';
import { updateEmployee } from '../../../functions/src/employees';
import { decideRequests } from '../../../functions/src/requests';
import { createTestTeam } from '../../support/createTestTeam';
import {
  expectRefusal,
  listNotificationTypes,
  readBalance,
  readRequestRecords,
  submitDecision,
} from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const VACATION = { startDate: '2027-03-15', endDate: '2027-03-16' };

let company, hr, manager, employee, request;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
  request = await submitTestRequest(employee, VACATION);
});

test('an approval moves the days from pending to taken', async () => {
  await submitDecision(manager, request);
  expect(await readBalance(employee)).toEqual({ availableDays: 20, takenDays: 2, pendingDays: 0 });
});

test('a decline frees the days', async () => {
  await submitDecision(hr, request, 'declined');
  expect(await readBalance(employee)).toEqual({ availableDays: 22, takenDays: 0, pendingDays: 0 });
});

test('stores the decider and the comment', async () => {
  await submitDecision(manager, request, 'declined', 'Stocktaking week');
  expect(await readRecord('requests', request.id)).toMatchObject({
    status: 'declined',
    decidedBy: manager.id,
    decidedByName: 'Marco Bianchi',
    decisionComment: 'Stocktaking week',
  });
});

test('a retry notifies and logs once', async () => {
  await submitDecision(manager, request);
  await submitDecision(manager, request);
  expect(await listNotificationTypes(employee)).toEqual(['request_approved']);
  expect(await findRecords('auditLog', { companyId: company.id })).toMatchObject([
    { action: 'request_approved', actorName: 'Marco Bianchi', subjectName: 'Lucía Moreno' },
  ]);
});

test('refuses to reverse a decision', async () => {
  await submitDecision(manager, request);
  await expectRefusal(submitDecision(manager, request, 'declined'), 'request_not_pending');
});

test('refuses a cancelled request', async () => {
  await cancelTestRequest(request.id);
  await expectRefusal(submitDecision(manager, request), 'request_not_pending');
});

test('refuses a request that the trigger has not verified', async () => {
  const id = await writeTestRequest(employee, { startDate: '2027-04-05' });
  await expectRefusal(submitDecision(manager, { id }), 'not_found');
});

test('refuses sick leave that would give back vacation in a closed month', async () => {
  await submitDecision(manager, request);
  const sickLeave = await submitTestRequest(employee, { ...VACATION, category: 'sick' });
  await markMonthClosed(company, '2027-03');
  await expectRefusal(submitDecision(hr, sickLeave), 'month_closed');
  expect((await readBalance(employee)).takenDays).toBe(2);
});

describe('who decides', () => {
  test('not the manager of another team', async () => {
    const otherManager = await createTestEmployee(company, { role: 'manager' });
    await expectRefusal(submitDecision(otherManager, request), 'forbidden');
  });

  test("not the manager's manager", async () => {
    const director = await createTestEmployee(company, { role: 'manager' });
    await runCallable(updateEmployee, hr, {
      employeeId: manager.id,
      changes: { managerId: director.id },
    });
    await expectRefusal(submitDecision(director, request), 'forbidden');
  });

  test("not another company's HR, and nothing is written", async () => {
    const { hr: foreignHr } = await createTestTeam();
    const recordsBefore = await readRequestRecords(company);
    await expectRefusal(submitDecision(foreignHr, request), 'not_found');
    expect(await readRequestRecords(company)).toEqual(recordsBefore);
  });
});

describe("deciding one's own request", () => {
  async function decideOwnRequest(owner) {
    return submitDecision(owner, await submitTestRequest(owner, VACATION));
  }

  test('is refused for a manager', async () => {
    await expectRefusal(decideOwnRequest(manager), 'own_request');
  });

  test('is refused for one of two HR administrators', async () => {
    await createTestEmployee(company, { role: 'hr' });
    await expectRefusal(decideOwnRequest(hr), 'own_request');
  });

  test('is refused for a sole HR administrator with a manager', async () => {
    await runCallable(updateEmployee, hr, {
      employeeId: hr.id,
      changes: { managerId: manager.id },
    });
    await expectRefusal(decideOwnRequest(hr), 'own_request');
  });

  test('is marked self-approved for a sole active HR administrator with no manager', async () => {
    await createTestEmployee(company, { role: 'hr', active: false });
    expect(await createApprovedTestRequest(hr, hr, VACATION)).toMatchObject({
      status: 'approved',
      selfApproved: true,
    });
  });
});

describe('several at once', () => {
  const approveAll = (approver, requests) =>
    runCallable(decideRequests, approver, {
      requestIds: requests.map(({ id }) => id),
      decision: 'approved',
      comment: '',
    });

  test('decides the rest and reports the one that is refused', async () => {
    const ownRequest = await submitTestRequest(manager, VACATION);
    const secondRequest = await submitTestRequest(employee, { startDate: '2027-04-05' });

    expect(await approveAll(manager, [request, ownRequest, secondRequest])).toEqual({
      failures: [{ requestId: ownRequest.id, violation: { code: 'own_request', params: {} } }],
    });
    expect((await readBalance(employee)).takenDays).toBe(3);
  });

  test('decides none when one id belongs to another company', async () => {
    const foreign = await createTestTeam();
    const foreignRequest = await submitTestRequest(foreign.employee, VACATION);
    await expectRefusal(approveAll(hr, [request, foreignRequest]), 'not_found');
    expect((await readRecord('requests', request.id)).status).toBe('pending');
    expect((await readRecord('requests', foreignRequest.id)).status).toBe('pending');
  });
});
