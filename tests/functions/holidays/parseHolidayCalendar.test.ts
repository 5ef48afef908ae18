import { parseHolidayCalendar } from '../../../functions/src/holidays/parseHolidayCalendar';
import { buildCalendarText } from '../../support/buildCalendarText';

const EPIPHANY = ['SUMMARY:Día de Reyes', 'DTSTART;VALUE=DATE:20270106'];
const EPIPHANY_TEXT = buildCalendarText(EPIPHANY);

function parseEvents(...events) {
  const text = buildCalendarText(...events);
  return parseHolidayCalendar({ text, year: 2027, timezone: 'Europe/Madrid' });
}

function listDates(lines) {
  return parseEvents(['SUMMARY:Feast', ...lines]).map((holiday) => holiday.date);
}

test.each([
  ['an exclusive end', 'DTSTART;VALUE=DATE:20270106 DTEND;VALUE=DATE:20270107', ['01-06']],
  ['an end equal to the start', 'DTSTART;VALUE=DATE:20270106 DTEND;VALUE=DATE:20270106', ['01-06']],
  ['a date without VALUE=DATE', 'DTSTART:20270106', ['01-06']],
  ['a duration', 'DTSTART;VALUE=DATE:20270325 DURATION:P2D', ['03-25', '03-26']],
  ['days in two years', 'DTSTART:20261230 DTEND:20270103', ['01-01', '01-02']],
  ['a date in another year', 'DTSTART:20260106', []],
  ['a yearly rule', 'DTSTART:20190501 RRULE:FREQ=YEARLY', ['05-01']],
  ['a weekday rule', 'DTSTART:20101125 RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', ['11-25']],
  [
    'a yearly rule over the new year',
    'DTSTART:20191231 DTEND:20200102 RRULE:FREQ=YEARLY',
    ['01-01', '12-31'],
  ],
  ['a rule that has ended', 'DTSTART:20190501 RRULE:FREQ=YEARLY;UNTIL=20260501', []],
  ['an excluded year', 'DTSTART:20190501 RRULE:FREQ=YEARLY EXDATE;VALUE=DATE:20270501', []],
  ['a yearly 29 February', 'DTSTART:20240229 RRULE:FREQ=YEARLY', []],
  ['added dates', 'DTSTART:20270101 RDATE;VALUE=DATE:20270329', ['01-01', '03-29']],
  ['an excluded first date', 'DTSTART:20270101 RDATE:20270329 EXDATE:20270101', ['03-29']],
  ['a Monday rule', 'DTSTART:20100531 RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO', ['05-31']],
  ['a timezone name', 'DTSTART;TZID=Europe/Madrid:20270106T000000', ['01-06']],
  [
    'a yearly rule and an added date',
    'DTSTART:20190501 RRULE:FREQ=YEARLY RDATE:20270329',
    ['03-29', '05-01'],
  ],
  ['lowercase names', 'dtstart:20190501 rrule:FREQ=YEARLY', ['05-01']],
  ['a cancellation', 'DTSTART:20270106 STATUS:CANCELLED', []],
  ['local midnights', 'DTSTART:20270106T000000 DTEND:20270107T000000', ['01-06']],
  ['midnights given in UTC', 'DTSTART:20261231T230000Z DTEND:20270101T230000Z', ['01-01']],
])('reads an event with %s', (_name, lines, expectedDays) => {
  expect(listDates(lines.split(' '))).toEqual(expectedDays.map((day) => `2027-${day}`));
});

test('moves only the overridden event to its new date, in date order', () => {
  const yearly = ['DTSTART:20190501', 'RRULE:FREQ=YEARLY'];
  expect(
    parseEvents(
      ['UID:a', 'SUMMARY:Labour Day', ...yearly],
      ['UID:a', 'SUMMARY:Labour Day (observed)', 'RECURRENCE-ID:20270501', 'DTSTART:20270503'],
      ['UID:b', 'SUMMARY:May Day', ...yearly],
    ),
  ).toEqual([
    { date: '2027-05-01', name: 'May Day' },
    { date: '2027-05-03', name: 'Labour Day (observed)' },
  ]);
});

test('keeps 1 March in a daily rule that starts on 29 February', () => {
  const text = buildCalendarText(['DTSTART:20280229', 'RRULE:FREQ=DAILY;COUNT=2']);
  expect(parseHolidayCalendar({ text, year: 2028 })).toMatchObject([
    { date: '2028-02-29' },
    { date: '2028-03-01' },
  ]);
});

test('reads a repeated UTC time on 1 January as 31 December west of Greenwich', () => {
  const text = buildCalendarText(['DTSTART:20200101T010000Z', 'RRULE:FREQ=YEARLY']);
  expect(parseHolidayCalendar({ text, year: 2027, timezone: 'America/Bogota' })).toMatchObject([
    { date: '2027-12-31' },
  ]);
});

test('shortens a long name without splitting a character', () => {
  const [{ name }] = parseEvents([`SUMMARY:${'a'.repeat(119)}😀`, 'DTSTART:20270106']);
  expect(name).toBe('a'.repeat(119));
});

test('lists a repeated event once', () => {
  expect(parseEvents(EPIPHANY, EPIPHANY)).toHaveLength(1);
});

test('returns nothing for a calendar with no events', () => {
  expect(parseEvents()).toEqual([]);
});

test.each([
  ['a byte-order mark', `\uFEFF${EPIPHANY_TEXT}`],
  ['LF line ends', EPIPHANY_TEXT.replaceAll('\r\n', '\n')],
  ['CR line ends', EPIPHANY_TEXT.replaceAll('\r\n', '\r')],
  ['trailing spaces', EPIPHANY_TEXT.replaceAll('\r\n', '  \r\n')],
  ['a line folded after a space', EPIPHANY_TEXT.replace('Día ', 'Día \r\n ')],
  ['a second calendar', buildCalendarText() + EPIPHANY_TEXT],
])('reads a file with %s', (_name, text) => {
  expect(parseHolidayCalendar({ text, year: 2027 })).toEqual([
    { date: '2027-01-06', name: 'Día de Reyes' },
  ]);
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'date,name\n2027-01-06,Epiphany'],
  ['a truncated file', EPIPHANY_TEXT.slice(0, -30)],
  ['an impossible date', buildCalendarText(['DTSTART;VALUE=DATE:20270230'])],
  ['an event with no date', buildCalendarText(['SUMMARY:Feast'])],
])('refuses %s', (_name, text) => {
  expect(() => parseHolidayCalendar({ text, year: 2027 })).toThrow(/^calendar_invalid/);
});

test.each([
  ['repeats every second', 'FREQ=SECONDLY'],
  ['no date satisfies', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
])('stops at a rule that %s', (_name, rule) => {
  expect(() => listDates(['DTSTART:20100101T000000', `RRULE:${rule}`])).toThrow(
    /^calendar_too_complex/,
  );
});
