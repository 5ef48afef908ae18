import fc from 'fast-check';

import { addDaysToDate } from '../../time/calendarDates';
import { resolveClashes } from '../resolveClashes';
import { suggestBreakMinutes } from '../shiftDetails';
import { findPatternViolation, listPatternDates } from '../shiftPattern';
import { buildShiftSlot } from '../shiftSlot';
import { copyShiftSlots } from '../weekCopy';

const TIMEZONE = 'Europe/Madrid';
const NO_RECORDS = {
  existingShifts: [],
  requests: [],
  holidays: [],
  centers: [],
  includesHolidays: false,
  includesLeave: true,
};

function buildDetails(startTime = '09:00', endTime = '17:30', theoreticalMinutes = 60) {
  return { centerId: 'a', startTime, endTime, theoreticalMinutes, note: '' };
}

function buildSlot(date, ...details) {
  return buildShiftSlot(date, buildDetails(...details), TIMEZONE);
}

describe('buildShiftSlot', () => {
  test.each([
    ['2026-10-24', 540, 480],
    ['2027-03-27', 420, 420],
  ])('22:00–06:00 from %s lasts %i minutes and schedules %i', (date, span, expectedMinutes) => {
    const { start, end, theoreticalMinutes } = buildSlot(date, '22:00', '06:00', 480);
    expect([(end - start) / 60_000, theoreticalMinutes]).toEqual([span, expectedMinutes]);
  });

  test('reads a time that occurs twice as the first', () => {
    expect(buildSlot('2026-10-25', '02:30').start).toBe(Date.parse('2026-10-25T00:30Z'));
  });

  test('keeps the stored instant of an unedited time in the repeated hour', () => {
    const storedShift = { start: Date.parse('2026-10-25T01:30Z'), end: 0 };
    const slot = buildShiftSlot('2026-10-25', buildDetails('02:30'), TIMEZONE, storedShift);
    expect(slot.start).toBe(Date.parse('2026-10-25T01:30Z'));
  });

  test('keeps the length of a short shift that starts in the spring gap', () => {
    expect(buildSlot('2027-03-28', '02:30', '03:15', 45)).toMatchObject({
      start: Date.parse('2027-03-28T01:30Z'),
      end: Date.parse('2027-03-28T02:15Z'),
    });
  });
});

test('a copy of the spring night to an ordinary night schedules the entered minutes', () => {
  const copy = { type: 'copy', sourceDate: '2027-03-22', targetDate: '2027-03-29' };
  const [slot] = copyShiftSlots(copy, [buildSlot('2027-03-27', '22:00', '06:00', 450)], TIMEZONE);
  expect([slot.theoreticalMinutes, slot.enteredMinutes]).toEqual([450, undefined]);
});

test.each([
  ['09:00', '15:00', 0],
  ['09:00', '15:01', 30],
  ['22:00', '06:00', 30],
])('suggests for %s–%s a break of %i minutes', (startTime, endTime, expectedMinutes) => {
  expect(suggestBreakMinutes({ startTime, endTime })).toBe(expectedMinutes);
});

describe('a pattern', () => {
  const pattern = { startDate: '2027-03-02', details: buildDetails(), repeat: null };

  test('lists the chosen weekdays through its last date', () => {
    const repeat = { weekdays: [1, 7], endDate: '2027-03-14' };
    expect(listPatternDates({ ...pattern, repeat })).toEqual([
      '2027-03-07',
      '2027-03-08',
      '2027-03-14',
    ]);
  });

  test.each([
    [undefined, { repeat: { weekdays: [1], endDate: '2028-03-02' } }],
    ['shift_repeat_too_long', { repeat: { weekdays: [1], endDate: '2028-03-03' } }],
    ['shift_repeat_empty', { repeat: { weekdays: [1], endDate: '2027-03-07' } }],
    ['shift_repeat_empty', { repeat: { weekdays: [2], endDate: '2027-03-01' } }],
    ['shift_repeat_empty', { repeat: { weekdays: [], endDate: '2027-04-01' } }],
    ['shift_zero_length', { details: buildDetails('09:00', '09:00') }],
    ['shift_theoretical_time', { details: buildDetails('09:00', '10:00', 61) }],
    ['shift_theoretical_time', { details: buildDetails('09:00', '10:00', 0) }],
    ['nonexistent_time', { startDate: '2027-03-27', details: buildDetails('18:00', '02:30') }],
  ])('gives the violation %s for %j', (expectedCode, overrides) => {
    expect(findPatternViolation({ ...pattern, ...overrides }, TIMEZONE)?.code).toBe(expectedCode);
  });
});

describe('resolveClashes', () => {
  test('accepts a shift that starts when another ends', () => {
    const existingShifts = [buildSlot('2027-03-01', '06:00', '09:00')];
    const { clashes } = resolveClashes([buildSlot('2027-03-01')], {
      ...NO_RECORDS,
      existingShifts,
    });
    expect(clashes).toEqual([]);
  });

  test.each([
    ['a', 0],
    ['b', 1],
  ])('with a holiday at center %s accepts %i shifts at center a', (centerId, expectedCount) => {
    const context = { ...NO_RECORDS, holidays: [{ date: '2027-03-01', centerId }] };
    expect(resolveClashes([buildSlot('2027-03-01')], context).acceptedSlots).toHaveLength(
      expectedCount,
    );
  });

  test('never accepts overlapping shifts, around a clock change too', () => {
    const time = fc.integer({ min: 0, max: 23 }).map((hour) => `${hour}:30`.padStart(5, '0'));
    const slot = fc
      .tuple(fc.nat(3), time, time)
      .filter(([, startTime, endTime]) => startTime !== endTime)
      .map(([dayCount, ...times]) => buildSlot(addDaysToDate('2027-03-26', dayCount), ...times));

    fc.assert(
      fc.property(fc.array(slot), fc.array(slot), (firstSlots, secondSlots) => {
        const existingShifts = resolveClashes(firstSlots, NO_RECORDS).acceptedSlots;
        const { acceptedSlots } = resolveClashes(secondSlots, { ...NO_RECORDS, existingShifts });
        const instants = [...existingShifts, ...acceptedSlots]
          .sort((first, second) => first.start - second.start)
          .flatMap(({ start, end }) => [start, end]);
        expect(instants).toEqual([...instants].sort((first, second) => first - second));
      }),
      { seed: 20270328 },
    );
  });
});
