import { createCallerContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestActivity,
  createTestCenter,
  createTestShift,
} from '../../../dev/fixtures/records';
import {
  buildTestDraft,
  createApprovedTestRequest,
  submitTestRequest,
} from '../../../dev/fixtures/requests';
import { handleFileRequest } from '../../../functions/src/requests/handleFileRequest';
import {
  approveRequest,
  buildCorrectionDraft,
  getInstant,
  readWorkDay,
  recordEvents,
} from '../../support/correctionFixtures';
import { createTestTeam } from '../../support/createTestTeam';
import { recordClockDay, sendClockEvents } from '../../support/recordClockDay';
import { findRecords, readRecord } from '../../support/serverRecords';

const NEXT_MORNING = getInstant('08:00', 3);

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam({
    companyFields: { allocateByCenter: true },
  }));
});

function approveCorrection(draft, now = NEXT_MORNING) {
  return createApprovedTestRequest(employee, manager, draft, now);
}

function findEvents(fields = {}) {
  return findRecords('clockEvents', { employeeId: employee.id, ...fields });
}

test('keeps the recorded break when a missing clock-out is corrected', async () => {
  await recordEvents(employee, ['in 09:00', 'break_start 13:00', 'break_end 14:00']);
  await approveCorrection(buildCorrectionDraft(['09:00', '18:00'], ['13:00', '14:00']));
  expect(await readWorkDay(employee)).toMatchObject({
    workedMinutes: 480,
    breakMinutes: 60,
    hasUnclosedSession: false,
    flags: ['corrected'],
  });
});

test('clears the expired session that it replaces', async () => {
  await recordEvents(employee, ['in 09:00']);
  await approveCorrection(buildCorrectionDraft(['09:00', '17:00']));
  expect((await readRecord('clockStates', employee.id)).openSession).toBeNull();
});

describe('a second correction of the same date', () => {
  let firstRequest;
  let secondRequest;

  beforeEach(async () => {
    await recordEvents(employee, ['in 09:00', 'out 16:00']);
    firstRequest = await approveCorrection(buildCorrectionDraft(['09:00', '17:00']));
    secondRequest = await approveCorrection(buildCorrectionDraft(['09:00', '18:00']));
  });

  test('alone counts', async () => {
    expect((await readWorkDay(employee)).workedMinutes).toBe(540);
  });

  test('keeps all three versions', async () => {
    const clockOuts = (await findEvents({ type: 'out' })).sort(
      (first, second) => first.at - second.at,
    );
    expect(clockOuts).toMatchObject([
      { source: 'device', requestId: null, supersededBy: firstRequest.id },
      { source: 'correction', requestId: firstRequest.id, supersededBy: secondRequest.id },
      { source: 'correction', requestId: secondRequest.id, supersededBy: null },
    ]);
  });
});

test('voids an accidental clock-in when the employee did not work', async () => {
  await recordEvents(employee, ['in 09:00', 'out 09:05']);
  await approveCorrection(buildCorrectionDraft());
  expect(await readWorkDay(employee)).toMatchObject({ workedMinutes: 0, sessions: [] });
});

test('takes the center and the activity of the original clock-in', async () => {
  const centerId = (await createTestCenter(company)).id;
  const activityId = (await createTestActivity(company)).id;
  await recordClockDay(employee, [{ type: 'in', at: getInstant('09:00'), centerId, activityId }]);
  await approveCorrection(buildCorrectionDraft(['09:00', '17:00']));
  expect(await findEvents({ source: 'correction' })).toMatchObject([
    { centerId, activityId },
    { centerId, activityId },
  ]);
});

test("takes the shift's center for a day with no clock-in", async () => {
  const centerId = (await createTestCenter(company)).id;
  const times = { start: getInstant('09:00'), end: getInstant('17:00') };
  await createTestShift(company, { employeeId: employee.id, centerId, ...times });
  await approveCorrection(buildCorrectionDraft(['09:00', '17:00']));
  expect((await readWorkDay(employee)).sessions).toMatchObject([{ centerId, activityId: null }]);
});

test('leaves alone a session that began after the request was sent', async () => {
  await recordEvents(employee, ['in 09:00', 'out 12:00']);
  const draft = buildCorrectionDraft(['09:00', '13:00']);
  const request = await submitTestRequest(employee, draft, getInstant('14:00'));
  await recordEvents(employee, ['in 16:00']);
  await approveRequest(manager, request, getInstant('17:00'));
  await recordEvents(employee, ['out 20:00']);
  expect((await readWorkDay(employee)).workedMinutes).toBe(480);
});

test('settles the entries that were not accepted', async () => {
  const events = [
    { type: 'in', at: getInstant('06:00') },
    { type: 'out', at: getInstant('14:00') },
  ];
  await sendClockEvents(employee, events, getInstant('18:30'));
  const { id } = await approveCorrection(buildCorrectionDraft(['06:00', '14:00']));
  expect(await readWorkDay(employee)).toMatchObject({ workedMinutes: 480, flags: ['corrected'] });
  expect(await findRecords('rejectedClockEvents', { employeeId: employee.id })).toMatchObject([
    { supersededBy: id },
    { supersededBy: id },
  ]);
});

test('writes no second set of events when the approval is retried', async () => {
  const request = await approveCorrection(buildCorrectionDraft(['09:00', '17:00']));
  await approveRequest(manager, request, NEXT_MORNING);
  expect(await findEvents()).toHaveLength(2);
});

test('counts a correction that HR files, and tells the employee who filed it', async () => {
  await handleFileRequest(createCallerContext(hr, NEXT_MORNING), {
    requestId: createRandomId(),
    employeeId: employee.id,
    draft: buildTestDraft(buildCorrectionDraft(['09:00', '17:00'])),
  });
  expect((await readWorkDay(employee)).workedMinutes).toBe(480);
  expect(await findRecords('notifications', { employeeId: employee.id })).toMatchObject([
    { content: { type: 'request_filed', category: 'correction', filedByName: 'Elena Ruiz' } },
  ]);
});
