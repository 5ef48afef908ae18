import { findCloseBlockers } from '../closeBlocker';

const EXPIRES_AT = Date.UTC(2026, 9, 21);

const unclosedDay = {
  employeeId: 'ana',
  date: '2026-10-20',
  sessions: [{ end: null, expiresAt: EXPIRES_AT }],
};

function buildRequest(overrides) {
  const dates = { startDate: '2026-10-20', endDate: '2026-10-20' };
  const state = { status: 'pending', verified: true };
  return { id: 'r1', employeeId: 'ana', category: 'vacation', ...dates, ...state, ...overrides };
}

function listBlockers({ workDays = [], requests = [], now = EXPIRES_AT }) {
  const blockers = findCloseBlockers({ month: '2026-10', now, workDays, requests });
  return blockers.map(({ type, date }) => `${type} ${date}`);
}

test.each([
  [EXPIRES_AT - 1, 'open_session 2026-10-20'],
  [EXPIRES_AT, 'missing_clock_out 2026-10-20'],
])('at %i an unclosed session is %s', (now, expectedBlocker) => {
  expect(listBlockers({ workDays: [unclosedDay], now })).toEqual([expectedBlocker]);
});

test('a pending correction replaces the missing clock-out of its date', () => {
  const requests = [buildRequest({ category: 'correction' })];
  expect(listBlockers({ workDays: [unclosedDay], requests })).toEqual([
    'pending_correction 2026-10-20',
  ]);
});

test('leave that began in an earlier month is dated on the first', () => {
  const requests = [buildRequest({ startDate: '2026-09-28' })];
  expect(listBlockers({ requests })).toEqual(['pending_leave 2026-10-01']);
});

test('an unverified request blocks nothing', () => {
  expect(listBlockers({ requests: [buildRequest({ verified: false })] })).toEqual([]);
});
