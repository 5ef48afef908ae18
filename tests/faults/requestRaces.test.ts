import { deleteApp } from 'firebase/app';

import { cancelRequest } from '@/services/requests.service';

import { createTestContext } from '../../dev/fixtures/context';
import {
  cancelTestRequest,
  submitTestRequest,
  writeTestRequest,
} from '../../dev/fixtures/requests';
import { handleRequestWrite } from '../../functions/src/requests/handleRequestWrite';
import { connectAsEmployee } from '../support/connectAsEmployee';
import { createTestTeam } from '../support/createTestTeam';
import { listNotificationTypes, readBalance, submitDecision } from '../support/leaveScenario';
import { findRecords, readRecord } from '../support/serverRecords';

const MARCH_VACATION = { startDate: '2027-03-15', endDate: '2027-03-16' };
const APRIL_VACATION = { startDate: '2027-04-05', endDate: '2027-04-06' };
const UNUSED_BALANCE = { availableDays: 3, takenDays: 0, pendingDays: 0 };
const TAKEN_BALANCE = { availableDays: 1, takenDays: 2, pendingDays: 0 };

let hr, manager, employee;

beforeEach(async () => {
  ({ hr, manager, employee } = await createTestTeam({ employeeFields: { annualLeaveDays: 3 } }));
});

const runTrigger = (requestId) => handleRequestWrite(createTestContext(), requestId);

async function verifyAtOnce(drafts) {
  const ids = await Promise.all(drafts.map((draft) => writeTestRequest(employee, draft)));
  await Promise.all(ids.map(runTrigger));
  const requests = await findRecords('requests', { employeeId: employee.id });
  return requests.map(({ status, violation }) => violation?.code ?? status).sort();
}

test('of two simultaneous decisions one stands and the other is refused', async () => {
  const request = await submitTestRequest(employee, MARCH_VACATION);

  const [approval, decline] = await Promise.allSettled([
    submitDecision(manager, request, 'approved'),
    submitDecision(hr, request, 'declined'),
  ]);

  const isApproved = approval.status === 'fulfilled';
  const expectedStatus = isApproved ? 'approved' : 'declined';
  expect((isApproved ? decline : approval).reason.details.code).toBe('request_not_pending');
  expect((await readRecord('requests', request.id)).status).toBe(expectedStatus);
  expect(await readBalance(employee)).toEqual(isApproved ? TAKEN_BALANCE : UNUSED_BALANCE);
  expect(await listNotificationTypes(employee)).toEqual([`request_${expectedStatus}`]);
});

describe("an approval against the owner's cancellation", () => {
  let backend, request;

  beforeEach(async () => {
    backend = { db: connectAsEmployee(employee) };
    request = await submitTestRequest(employee, MARCH_VACATION);
  });

  afterEach(() => deleteApp(backend.db.app));

  test('lets exactly one succeed, and the balance follows it', async () => {
    const [approval, cancellation] = await Promise.allSettled([
      submitDecision(manager, request),
      cancelRequest(backend, request.id),
    ]);
    await runTrigger(request.id);

    const isApproved = approval.status === 'fulfilled';
    expect(cancellation.status).toBe(isApproved ? 'rejected' : 'fulfilled');
    expect((await readRecord('requests', request.id)).status).toBe(
      isApproved ? 'approved' : 'cancelled',
    );
    expect(await readBalance(employee)).toEqual(isApproved ? TAKEN_BALANCE : UNUSED_BALANCE);
  });

  test('tells the owner when the approval came first', async () => {
    await submitDecision(manager, request);
    await expect(cancelRequest(backend, request.id)).rejects.toThrow('request_not_pending');
  });
});

test('of two simultaneous requests against one balance, one is declined', async () => {
  const outcomes = await verifyAtOnce([MARCH_VACATION, APRIL_VACATION]);
  expect(outcomes).toEqual(['insufficient_balance', 'pending']);
  expect(await readBalance(employee)).toEqual({ availableDays: 1, takenDays: 0, pendingDays: 2 });
});

test('of two simultaneous absences on the same dates, one is declined', async () => {
  const absence = { ...MARCH_VACATION, category: 'absence' };
  expect(await verifyAtOnce([absence, absence])).toEqual(['leave_overlap', 'pending']);
});

test('a duplicate trigger sends no second notification and counts the days once', async () => {
  const requestId = await writeTestRequest(employee, MARCH_VACATION);
  await Promise.all([runTrigger(requestId), runTrigger(requestId)]);
  await runTrigger(requestId);
  expect(await listNotificationTypes(manager)).toEqual(['request_pending']);
  expect((await readBalance(employee)).pendingDays).toBe(2);
});

test('a repeated trigger sends no second notice of an automatic decline', async () => {
  const { id } = await submitTestRequest(employee, { ...MARCH_VACATION, endDate: '2027-03-19' });
  await runTrigger(id);
  expect(await listNotificationTypes(employee)).toEqual(['request_declined']);
});

test("a creation's trigger that runs after the cancellation reserves and sends nothing", async () => {
  const requestId = await writeTestRequest(employee, MARCH_VACATION);
  await cancelTestRequest(requestId);
  await runTrigger(requestId);
  expect(await readBalance(employee)).toEqual(UNUSED_BALANCE);
  expect(await listNotificationTypes(manager)).toEqual([]);
});

test("a creation's trigger that runs again after the approval changes nothing", async () => {
  const request = await submitTestRequest(employee, MARCH_VACATION);
  await submitDecision(manager, request);
  await runTrigger(request.id);
  expect(await readBalance(employee)).toEqual(TAKEN_BALANCE);
});

test("a new request may use cancelled days before the cancellation's trigger has run", async () => {
  const { id: cancelledId } = await submitTestRequest(employee, MARCH_VACATION);
  await cancelTestRequest(cancelledId);
  await submitTestRequest(employee, APRIL_VACATION);
  await runTrigger(cancelledId);
  expect(await readBalance(employee)).toEqual({ availableDays: 1, takenDays: 0, pendingDays: 2 });
});
