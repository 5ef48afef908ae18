import { getPresence } from '../getPresence';

const toInstant = (time, date = '2027-03-02') => Date.parse(`${date}T${time}+01:00`);

function buildShift(startTime, endTime) {
  return { date: '2027-03-02', start: toInstant(startTime), end: toInstant(endTime) };
}

function buildLeave(overrides = {}) {
  const { date = '2027-03-02', ...fields } = overrides;
  const dates = { startDate: date, endDate: date, countedDates: [date] };
  return { category: 'vacation', status: 'approved', verified: true, ...dates, ...fields };
}

function buildOpenState(start, isOnBreak = false) {
  const openSession = { start, expiresAt: start + 16 * 3_600_000, isOnBreak, centerId: null };
  return { lastEventAt: start, lastWorkDate: '2027-03-02', openSession };
}

function buildClosedState(time) {
  return { lastEventAt: toInstant(time), lastWorkDate: '2027-03-02', openSession: null };
}

const dayShift = buildShift('09:00', '17:30');
const splitShifts = [buildShift('09:00', '13:00'), buildShift('16:00', '20:00')];
const nightShift = {
  date: '2027-03-01',
  start: toInstant('22:00', '2027-03-01'),
  end: toInstant('06:00'),
};

test.each([
  ['with no shift', '10:00', { shifts: [] }, 'off'],
  ['before the shift', '08:59', {}, 'starts_later'],
  ['from the start of the shift', '09:00', {}, 'not_in'],
  ['after a missed shift', '17:30', {}, 'off'],
  ['in an open session', '10:00', { clockState: buildOpenState(toInstant('09:00')) }, 'working'],
  ['in a break', '10:00', { clockState: buildOpenState(toInstant('09:00'), true) }, 'on_break'],
  ['after an early clock-out', '16:00', { clockState: buildClosedState('15:00') }, 'clocked_out'],
  [
    "after yesterday's session expired",
    '09:05',
    { clockState: buildOpenState(toInstant('09:00', '2027-03-01')) },
    'not_in',
  ],
  [
    'between split shifts',
    '14:00',
    { shifts: splitShifts, clockState: buildClosedState('13:02') },
    'starts_later',
  ],
  [
    'late for the second split shift',
    '16:10',
    { shifts: splitShifts, clockState: buildClosedState('13:02') },
    'not_in',
  ],
  ["during yesterday's night shift", '02:00', { shifts: [nightShift] }, 'not_in'],
  [
    "during a night shift that yesterday's leave covers",
    '02:00',
    { shifts: [nightShift], requests: [buildLeave({ date: '2027-03-01' })] },
    'on_leave',
  ],
  ['with approved leave', '10:00', { requests: [buildLeave()] }, 'on_leave'],
  ['with pending leave', '10:00', { requests: [buildLeave({ status: 'pending' })] }, 'not_in'],
  ['the day after leave', '10:00', { requests: [buildLeave({ date: '2027-03-01' })] }, 'not_in'],
  ['with a correction', '10:00', { requests: [buildLeave({ category: 'correction' })] }, 'not_in'],
  [
    'clocked in despite leave',
    '10:00',
    { requests: [buildLeave()], clockState: buildOpenState(toInstant('09:00')) },
    'working',
  ],
])('derives the status %s', (_situation, time, overrides, expectedStatus) => {
  const input = { clockState: null, shifts: [dayShift], requests: [], today: '2027-03-02' };
  expect(getPresence({ ...input, now: toInstant(time), ...overrides }).status).toBe(expectedStatus);
});
