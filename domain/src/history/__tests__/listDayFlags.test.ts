import {
  buildTestLeave,
  buildTestShift,
  buildTestWorkDay,
  summarizeTestMonth,
} from './monthFixtures';

const DATE = '2026-11-02';

function listFlags(date, records) {
  const { days } = summarizeTestMonth(date.slice(0, 7), records);
  return days.find((day) => day.date === date).flags;
}

function buildDay(times, eventFields?) {
  return buildTestWorkDay(
    DATE,
    times.map((time) => `${DATE}T${time}+01:00`),
    eventFields,
  );
}

test.each([
  ['2026-11-03T00:59+01:00', []],
  ['2026-11-03T01:00+01:00', ['missing_clock_out']],
])('at %s, flags a session open since 09:00 with %j', (time, expectedFlags) => {
  expect(listFlags(DATE, { now: Date.parse(time), workDays: [buildDay(['09:00'])] })).toEqual(
    expectedFlags,
  );
});

test.each([
  ['16:59', []],
  ['17:00', ['no_entries']],
])('at %s, flags a shift with no entries that ends at 17:00 with %j', (time, expectedFlags) => {
  const now = Date.parse(`${DATE}T${time}+01:00`);
  expect(listFlags(DATE, { now, shifts: [buildTestShift(DATE)] })).toEqual(expectedFlags);
});

test('does not flag a shift that approved leave covers', () => {
  const records = { shifts: [buildTestShift(DATE)], requests: [buildTestLeave('sick', DATE)] };
  expect(listFlags(DATE, records)).toEqual([]);
});

test.each([
  ['20:00', []],
  ['20:01', ['long_day']],
])('flags work from 08:00 to %s with %j', (end, expectedFlags) => {
  expect(listFlags(DATE, { workDays: [buildDay(['08:00', end])] })).toEqual(expectedFlags);
});

test.each([
  ['16:59', ['short_rest']],
  ['17:00', []],
])("after the previous month's night shift, flags a start at %s with %j", (time, expectedFlags) => {
  const workDays = [
    buildTestWorkDay('2026-12-01', [`2026-12-01T${time}+01:00`, '2026-12-01T21:00+01:00']),
    buildTestWorkDay('2026-11-30', ['2026-11-30T22:00+01:00', '2026-12-01T06:00+01:00']),
    buildTestWorkDay('2026-11-29', ['2026-11-29T22:00+01:00', '2026-11-30T06:00+01:00']),
  ];
  expect(listFlags('2026-12-01', { workDays })).toEqual(expectedFlags);
});

test('does not take the gap of a split day for rest', () => {
  const workDays = [buildDay(['09:00', '13:00', '16:00', '20:00'])];
  expect(listFlags(DATE, { workDays })).toEqual([]);
});

test.each([
  ['2026-10-24', '2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00', ['clocks_changed']],
  ['2027-03-27', '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00', ['clocks_changed']],
  ['2027-03-28', '2027-03-28T05:00+02:00', '2027-03-28T13:00+02:00', []],
])('on %s, flags work from %s to %s with %j', (date, start, end, expectedFlags) => {
  const workDays = [buildTestWorkDay(date, [start, end])];
  expect(listFlags(date, { workDays })).toEqual(expectedFlags);
});

test.each([
  [{ status: 'pending' }, ['pending_correction']],
  [{ status: 'pending', verified: false }, []],
  [{ status: 'declined' }, []],
])('flags a correction that is %j with %j', (fields, expectedFlags) => {
  const requests = [buildTestLeave('correction', DATE, { countedDates: [], ...fields })];
  expect(listFlags(DATE, { workDays: [buildDay(['09:00', '17:00'])], requests })).toEqual(
    expectedFlags,
  );
});

test("keeps the flags of the day's events, after the more urgent ones", () => {
  const workDays = [buildDay(['09:00'], { flags: ['offline'] })];
  expect(listFlags(DATE, { workDays })).toEqual(['missing_clock_out', 'offline']);
});

test('lists a day that has only rejected events', () => {
  const workDays = [{ ...buildDay([]), flags: ['rejected_events'] }];
  expect(listFlags(DATE, { workDays })).toEqual(['rejected_events']);
});
