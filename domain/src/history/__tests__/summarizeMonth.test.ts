import { monthSummarySchema } from '../monthSummary';
import {
  buildTestLeave,
  buildTestShift,
  buildTestWorkDay,
  summarizeTestMonth,
} from './monthFixtures';

const NIGHT_OF_NOVEMBER_30 = buildTestWorkDay('2026-11-30', [
  '2026-11-30T22:00+01:00',
  '2026-12-01T02:00+01:00',
  '2026-12-01T02:30+01:00',
  '2026-12-01T06:00+01:00',
]);

describe('worked time', () => {
  test('counts a night shift whole on its start date', () => {
    const { days } = summarizeTestMonth('2026-11', { workDays: [NIGHT_OF_NOVEMBER_30] });
    expect(days).toMatchObject([{ date: '2026-11-30', workedMinutes: 450, nightMinutes: 450 }]);
  });

  test('counts none of a night shift in the month that it ends in', () => {
    const summary = summarizeTestMonth('2026-12', { workDays: [NIGHT_OF_NOVEMBER_30] });
    expect(summary).toMatchObject({ days: [], totals: { workedMinutes: 0, nightMinutes: 0 } });
  });

  test('sums the rounded days, not their milliseconds', () => {
    const workDays = ['2026-11-02', '2026-11-03', '2026-11-04'].map((date) =>
      buildTestWorkDay(date, [`${date}T09:00:00+01:00`, `${date}T17:00:20+01:00`]),
    );
    expect(summarizeTestMonth('2026-11', { workDays }).totals.workedMinutes).toBe(1440);
  });

  test('sets two shifts of one day against both sessions', () => {
    const times = ['08:58', '13:02', '15:55', '20:05'].map((time) => `2026-11-02T${time}+01:00`);
    const { totals } = summarizeTestMonth('2026-11', {
      workDays: [buildTestWorkDay('2026-11-02', times)],
      shifts: [buildTestShift('2026-11-02', 240), buildTestShift('2026-11-02', 240)],
    });
    expect(totals).toMatchObject({
      workedMinutes: 494,
      scheduledMinutes: 480,
      differenceMinutes: 14,
    });
  });

  test('returns a summary that the stored schema reads back unchanged', () => {
    const summary = summarizeTestMonth('2026-11', { workDays: [NIGHT_OF_NOVEMBER_30] });
    expect(monthSummarySchema.parse(summary)).toEqual(summary);
  });
});

describe('night and holiday time', () => {
  test.each([
    ['2026-11-13', '2026-11-13T17:30+01:00', '2026-11-14T01:30+01:00', 210],
    ['2026-11-01', '2026-11-01T05:00+01:00', '2026-11-01T13:00+01:00', 60],
    ['2026-11-13', '2026-11-13T06:00+01:00', '2026-11-13T22:00+01:00', 0],
    ['2026-10-24', '2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00', 540],
    ['2027-03-27', '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00', 420],
    ['2027-01-31', '2027-02-01T00:30+01:00', '2027-02-01T06:00+01:00', 330],
  ])('on %s, from %s to %s, counts %i night minutes', (date, start, end, expectedMinutes) => {
    const workDays = [buildTestWorkDay(date, [start, end])];
    const { totals } = summarizeTestMonth(date.slice(0, 7), { workDays });
    expect(totals.nightMinutes).toBe(expectedMinutes);
  });

  test.each([
    ['2026-11-30', 450],
    ['2026-12-01', 0],
  ])('with a holiday on %s, counts %i holiday minutes for 30 November', (date, expectedMinutes) => {
    const records = { workDays: [NIGHT_OF_NOVEMBER_30], holidays: [{ date, name: 'Feast' }] };
    expect(summarizeTestMonth('2026-11', records).totals.holidayMinutes).toBe(expectedMinutes);
  });

  test('lists a holiday that nobody worked', () => {
    const holidays = [{ date: '2027-01-06', name: 'Epiphany' }];
    expect(summarizeTestMonth('2027-01', { holidays }).days).toMatchObject([
      { date: '2027-01-06', holidayName: 'Epiphany', flags: [] },
    ]);
  });
});

describe('scheduled time', () => {
  const DATE = '2026-11-02';
  const shifts = [buildTestShift(DATE)];

  test.each([
    ['approved vacation', buildTestLeave('vacation', DATE), 0],
    ['approved absence', buildTestLeave('absence', DATE), 0],
    ['approved sick leave', buildTestLeave('sick', DATE), 0],
    ['approved training', buildTestLeave('training', DATE), 0],
    ['a half day', buildTestLeave('vacation', DATE, { halfDay: true }), 240],
    ['pending vacation', buildTestLeave('vacation', DATE, { status: 'pending' }), 480],
    ['leave that does not count the day', buildTestLeave('sick', DATE, { countedDates: [] }), 480],
  ])('with %s', (_name, request, expectedMinutes) => {
    const { totals } = summarizeTestMonth('2026-11', { shifts, requests: [request] });
    expect(totals.scheduledMinutes).toBe(expectedMinutes);
  });

  test('counts a day of both absence and sick leave once, as sick leave', () => {
    const requests = [buildTestLeave('absence', DATE), buildTestLeave('sick', DATE)];
    const { totals } = summarizeTestMonth('2026-11', { shifts, requests });
    expect(totals.leaveDays).toEqual({ vacation: 0, absence: 0, sick: 1, training: 0 });
  });

  test('splits a vacation day that half a day of sick leave covers', () => {
    const requests = [
      buildTestLeave('vacation', DATE, { halfCountedDates: [DATE] }),
      buildTestLeave('sick', DATE, { halfDay: true }),
    ];
    const { totals } = summarizeTestMonth('2026-11', { shifts, requests });
    expect(totals.leaveDays).toEqual({ vacation: 0.5, absence: 0, sick: 0.5, training: 0 });
  });

  test('shows no shortfall for shifts that have not ended', () => {
    const { totals } = summarizeTestMonth('2026-11', {
      now: Date.parse('2026-11-02T14:00+01:00'),
      shifts: [...shifts, buildTestShift('2026-11-03')],
      workDays: [buildTestWorkDay(DATE, [`${DATE}T09:00+01:00`, `${DATE}T13:00+01:00`])],
    });
    expect(totals).toMatchObject({ scheduledMinutes: 960, differenceMinutes: 0 });
  });
});
