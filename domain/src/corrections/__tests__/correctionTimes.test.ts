import {
  addBreak,
  changeStartTime,
  resolveCorrectionTimes,
  toCorrectionTimes,
} from '../correctionTimes';

const timezone = 'Europe/Madrid';

function buildTimes(start, end, startDayOffset = 0) {
  const toField = (time) => ({ time, storedAt: null });
  return { startDayOffset, start: toField(start), end: toField(end), breaks: [] };
}

function resolveTimes(date, times) {
  const { correction } = resolveCorrectionTimes(times, { date, timezone });
  return [correction, ...correction.breaks]
    .flatMap(({ start, end }) => [start, end])
    .map((at) => new Date(at).toISOString());
}

test('puts an end before the start on the next day', () => {
  expect(resolveTimes('2026-11-30', buildTimes('22:00', '06:00'))).toEqual([
    '2026-11-30T21:00:00.000Z',
    '2026-12-01T05:00:00.000Z',
  ]);
});

test("moves a night shift's start that passes midnight to the next day", () => {
  const times = changeStartTime(buildTimes('22:00', '06:00'), '00:30');
  expect(resolveTimes('2027-01-31', times)).toEqual([
    '2027-01-31T23:30:00.000Z',
    '2027-02-01T05:00:00.000Z',
  ]);
});

test('moves an early start back across midnight to the day before', () => {
  expect(changeStartTime(buildTimes('00:30', '08:00'), '23:45').startDayOffset).toBe(-1);
});

test('keeps the day of a start that changes from night to morning', () => {
  expect(changeStartTime(buildTimes('22:00', '06:00'), '09:00').startDayOffset).toBe(0);
});

test('adds the first break of a night shift after midnight', () => {
  expect(resolveTimes('2026-11-30', addBreak(buildTimes('22:00', '06:00'))).slice(2)).toEqual([
    '2026-12-01T01:00:00.000Z',
    '2026-12-01T01:30:00.000Z',
  ]);
});

test('refuses a typed time that the spring clock change skips', () => {
  const workDate = { date: '2027-03-27', timezone };
  expect(resolveCorrectionTimes(buildTimes('22:00', '02:30'), workDate).violation).toEqual({
    code: 'nonexistent_time',
    params: { date: '2027-03-28', time: '02:30' },
  });
});

test('reads a typed time that occurs twice as the first', () => {
  expect(resolveTimes('2026-10-24', buildTimes('22:00', '02:30'))[1]).toBe(
    '2026-10-25T00:30:00.000Z',
  );
});

test('keeps the stored instant of an unedited time, in the repeated hour too', () => {
  const recorded = {
    start: Date.parse('2026-10-24T20:00:40Z'),
    end: Date.parse('2026-10-25T01:30:15Z'),
    breaks: [],
  };
  const times = toCorrectionTimes(recorded, { date: '2026-10-24', timezone });
  expect(resolveTimes('2026-10-24', changeStartTime(times, '21:00'))).toEqual([
    '2026-10-24T19:00:00.000Z',
    '2026-10-25T01:30:15.000Z',
  ]);
});
