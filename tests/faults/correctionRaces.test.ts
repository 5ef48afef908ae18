import { createTestContext } from '../../dev/fixtures/context';
import { submitTestRequest, writeTestRequest } from '../../dev/fixtures/requests';
import { handleRequestWrite } from '../../functions/src/requests/handleRequestWrite';
import {
  approveRequest,
  buildCorrectionDraft,
  getInstant,
  readWorkDay,
  recordEvents,
} from '../support/correctionFixtures';
import { createTestTeam } from '../support/createTestTeam';
import { sendClockEvents } from '../support/recordClockDay';
import { findRecords, readRecord } from '../support/serverRecords';

/** One hour after a session from 09:00 has expired, and within 12 h of a tap at 17:00. */
const NOW = getInstant('02:00', 3);
const DRAFT = buildCorrectionDraft(['09:00', '18:00']);

let manager;
let employee;

beforeEach(async () => {
  ({ manager, employee } = await createTestTeam());
});

describe('an approval against a queued clock-out', () => {
  let request;
  const sendClockOut = () =>
    sendClockEvents(employee, [{ type: 'out', at: getInstant('17:00') }], NOW);
  const approveCorrection = () => approveRequest(manager, request, NOW);

  beforeEach(async () => {
    await recordEvents(employee, ['in 09:00']);
    request = await submitTestRequest(employee, DRAFT, NOW);
  });

  test.each([
    ['the clock-out first', () => sendClockOut().then(approveCorrection)],
    ['the approval first', () => approveCorrection().then(sendClockOut)],
    ['both at once', () => Promise.all([sendClockOut(), approveCorrection()])],
  ])('counts only the correction and keeps the tap once, with %s', async (_name, runBoth) => {
    await runBoth();
    const tap = { employeeId: employee.id, at: getInstant('17:00') };
    const keptTaps = [
      ...(await findRecords('clockEvents', tap)),
      ...(await findRecords('rejectedClockEvents', tap)),
    ];
    expect((await readWorkDay(employee)).workedMinutes).toBe(540);
    expect(keptTaps).toHaveLength(1);
    expect((await readRecord('clockStates', employee.id)).openSession).toBeNull();
  });
});

test("an approval at the same time as a later session's clock-out counts both", async () => {
  const request = await submitTestRequest(employee, DRAFT, getInstant('19:00'));
  await recordEvents(employee, ['in 20:00']);
  await Promise.all([
    recordEvents(employee, ['out 21:00']),
    approveRequest(manager, request, getInstant('21:00')),
  ]);
  expect(await readWorkDay(employee)).toMatchObject({
    workedMinutes: 600,
    hasUnclosedSession: false,
  });
});

test('of two corrections of one date sent at once, one stays pending', async () => {
  const requestIds = await Promise.all([1, 2].map(() => writeTestRequest(employee, DRAFT, NOW)));
  await Promise.all(requestIds.map((id) => handleRequestWrite(createTestContext(NOW), id)));
  const requests = await findRecords('requests', { employeeId: employee.id });
  expect(requests.map((request) => request.status).sort()).toEqual(['declined', 'pending']);
});
