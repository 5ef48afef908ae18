import { cancelTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import {
  approveRequest,
  buildCorrectionDraft,
  getInstant,
  readWorkDay,
  recordEvents,
} from '../../support/correctionFixtures';
import { createTestTeam } from '../../support/createTestTeam';
import { markMonthClosed } from '../../support/markMonthClosed';

const NEXT_DAY = getInstant('12:00', 3);
const REGULAR_DAY = buildCorrectionDraft(['09:00', '17:00']);

let company;
let manager;
let employee;

beforeEach(async () => {
  ({ company, manager, employee } = await createTestTeam());
});

/** Returns the code of the broken rule, or the status of a request that breaks none. */
async function submitCorrection(draft, now = NEXT_DAY) {
  const { status, violation } = await submitTestRequest(employee, draft, now);
  return violation?.code ?? status;
}

test('counts nothing while a valid correction is pending', async () => {
  expect(await submitCorrection(REGULAR_DAY)).toBe('pending');
  expect(await readWorkDay(employee)).toBeUndefined();
});

test.each([
  ['has no reason', { ...REGULAR_DAY, note: '  ' }, 'correction_reason_required'],
  ['spans over 16 h', buildCorrectionDraft(['05:00', '21:01']), 'correction_too_long'],
  ['voids a day with no entries', buildCorrectionDraft(), 'correction_nothing_to_void'],
])('declines a correction that %s', async (_name, draft, expectedCode) => {
  expect(await submitCorrection(draft)).toBe(expectedCode);
});

test('declines a correction that ends in the future', async () => {
  expect(await submitCorrection(REGULAR_DAY, getInstant('16:59'))).toBe('correction_in_future');
});

test('declines a second pending correction of one date', async () => {
  await submitCorrection(REGULAR_DAY);
  expect(await submitCorrection(REGULAR_DAY)).toBe('correction_already_pending');
});

test('accepts a new correction once the pending one is cancelled', async () => {
  await cancelTestRequest((await submitTestRequest(employee, REGULAR_DAY, NEXT_DAY)).id);
  expect(await submitCorrection(REGULAR_DAY)).toBe('pending');
});

test('declines a correction while the date has an open session', async () => {
  await recordEvents(employee, ['in 09:00']);
  expect(await submitCorrection(REGULAR_DAY, getInstant('18:00'))).toBe('correction_open_session');
});

test("declines a correction that overlaps another day's counted time", async () => {
  await recordEvents(employee, ['in 22:00'], 1);
  await recordEvents(employee, ['out 09:30']);
  expect(await submitCorrection(REGULAR_DAY)).toBe('correction_overlap');
});

test("accepts a correction inside the uncounted interval of another day's expired session", async () => {
  await recordEvents(employee, ['in 22:00'], 1);
  expect(await submitCorrection(REGULAR_DAY)).toBe('pending');
});

test('refuses to approve a correction that overlaps one approved since it was sent', async () => {
  const nightDraft = {
    ...REGULAR_DAY,
    startDate: '2026-11-01',
    correction: { start: getInstant('22:00', 1), end: getInstant('10:00'), breaks: [] },
  };
  const nightRequest = await submitTestRequest(employee, nightDraft, NEXT_DAY);
  const dayRequest = await submitTestRequest(employee, REGULAR_DAY, NEXT_DAY);
  await approveRequest(manager, nightRequest, NEXT_DAY);
  await expect(approveRequest(manager, dayRequest, NEXT_DAY)).rejects.toMatchObject({
    violation: { code: 'correction_overlap', params: { date: '2026-11-01' } },
  });
});

test('declines a correction in a closed month', async () => {
  await markMonthClosed(company, '2026-11');
  expect(await submitCorrection(REGULAR_DAY)).toBe('month_closed');
});
