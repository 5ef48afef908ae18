import { addDaysToDate, getWeekday, listDates } from '@larkshift/domain/time/calendarDates';
import { ViolationError } from '@larkshift/domain/violations/violation';
import fc from 'fast-check';

import { createCallerContext, createTestContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestEmployee,
  createTestHoliday,
} from '../../../dev/fixtures/records';
import { cancelTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { handleAdjustLeaveBalance } from '../../../functions/src/requests/handleAdjustLeaveBalance';
import { handleDecideRequest } from '../../../functions/src/requests/handleDecideRequest';
import { handleRequestWrite } from '../../../functions/src/requests/handleRequestWrite';
import { handleRevokeLeave } from '../../../functions/src/requests/handleRevokeLeave';
import { handleShortenLeave } from '../../../functions/src/requests/handleShortenLeave';
import { createTestTeam } from '../../support/createTestTeam';
import { readBalance } from '../../support/leaveScenario';
import { findRecords } from '../../support/serverRecords';

const SEED = 20270110;
const ALLOWANCE_DAYS = 5;
const FIRST_DATE = '2026-12-21';
const HOLIDAY_DATE = '2027-01-01';
const YEARS = [2026, 2027];

const submission = fc
  .record({
    category: fc.constantFrom('vacation', 'vacation', 'sick'),
    startOffset: fc.integer({ min: 0, max: 22 }),
    length: fc.constantFrom(0.5, 1, 2, 3, 5, 8),
  })
  .map(({ category, startOffset, length }) => {
    const startDate = addDaysToDate(FIRST_DATE, startOffset);
    const endDate = addDaysToDate(startDate, Math.ceil(length) - 1);
    return { type: 'submit', draft: { category, startDate, endDate, halfDay: length === 0.5 } };
  });
const statusChange = fc.record({
  type: fc.constantFrom('approve', 'approve', 'approve', 'decline', 'cancel', 'revoke', 'shorten'),
  targetIndex: fc.nat(),
});
const adjustment = fc.record({
  type: fc.constant('adjust'),
  year: fc.constantFrom(...YEARS),
  days: fc.constantFrom(-2, -0.5, 1.5),
});
const operations = fc.array(
  fc.oneof(
    { arbitrary: submission, weight: 5 },
    { arbitrary: statusChange, weight: 6 },
    { arbitrary: adjustment, weight: 1 },
  ),
  { minLength: 14, maxLength: 14 },
);

/** The reference count, from the requests' dates and statuses alone. */
function countVacationDays(requests, year, status) {
  const getLength = (request) => (request.halfDay ? 0.5 : 1);
  const sickLeave = requests.filter(
    (other) => other.category === 'sick' && other.status === 'approved',
  );
  let days = 0;
  for (const request of requests) {
    if (request.category !== 'vacation' || request.status !== status) continue;
    for (const date of listDates(request)) {
      if (!date.startsWith(`${year}`) || getWeekday(date) > 5 || date === HOLIDAY_DATE) continue;
      const sickLengths = sickLeave
        .filter((other) => listDates(other).includes(date))
        .map(getLength);
      days += Math.min(getLength(request), 1 - Math.max(0, ...sickLengths));
    }
  }
  return days;
}

async function changeStatus(context, requests, { type, targetIndex }) {
  const targetStatus = type === 'revoke' || type === 'shorten' ? 'approved' : 'pending';
  const targets = requests.filter(({ status }) => status === targetStatus);
  const target = targets[targetIndex % targets.length];
  if (!target) return;
  const { id: requestId, startDate } = target;
  if (type === 'cancel') {
    await cancelTestRequest(requestId);
    await handleRequestWrite(createTestContext(), requestId);
  } else if (type === 'revoke') {
    await handleRevokeLeave(context, { requestId, reason: 'Changed' });
  } else if (type === 'shorten') {
    await handleShortenLeave(context, {
      requestId,
      startDate,
      endDate: startDate,
      reason: 'Changed',
    });
  } else {
    await handleDecideRequest(context, { requestId, decision: `${type}d`, comment: '' });
  }
}

function ignoreViolation(error) {
  if (!(error instanceof ViolationError)) throw error;
}

test('any order of operations keeps each balance exact and accepts no vacation beyond it', async () => {
  const { company, hr } = await createTestTeam();
  await createTestHoliday(company, { date: HOLIDAY_DATE });
  const context = createCallerContext(hr);

  const property = fc.asyncProperty(operations, async (steps) => {
    const employee = await createTestEmployee(company, { annualLeaveDays: ALLOWANCE_DAYS });
    const totalDays = { 2026: ALLOWANCE_DAYS, 2027: ALLOWANCE_DAYS };
    let requests = [];

    for (const [index, step] of steps.entries()) {
      let submitted = null;
      if (step.type === 'submit') {
        // The index as the creation time makes the order of `requests` reproducible.
        submitted = await submitTestRequest(employee, step.draft, index);
      } else if (step.type === 'adjust') {
        const ids = { adjustmentId: createRandomId(), employeeId: employee.id };
        await handleAdjustLeaveBalance(context, { ...step, ...ids, reason: 'Changed' });
        totalDays[step.year] += step.days;
      } else {
        await changeStatus(context, requests, step).catch(ignoreViolation);
      }

      requests = await findRecords('requests', { employeeId: employee.id });
      requests.sort((first, second) => first.createdAt - second.createdAt);
      for (const year of YEARS) {
        const { availableDays, takenDays, pendingDays } = await readBalance(employee, year);
        expect(takenDays).toBe(countVacationDays(requests, year, 'approved'));
        expect(pendingDays).toBe(countVacationDays(requests, year, 'pending'));
        expect(availableDays + takenDays + pendingDays).toBe(totalDays[year]);

        const isCharged = submitted?.countedDates.some((date) => date.startsWith(`${year}`));
        if (submitted?.category === 'vacation' && isCharged) {
          expect(availableDays).toBeGreaterThanOrEqual(0);
        }
      }
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 10, endOnFailure: true });
});
