import { ViolationError } from '@larkshift/domain/violations/violation';
import ICAL from 'ical.js';
import { z } from 'zod';

const MAX_OCCURRENCE_COUNT = 50_000;

// Accepts a date without VALUE=DATE, which many calendar generators write.
ICAL.design.strict = false;

export interface Occurrence {
  event: ICAL.Event;
  start: ICAL.Time;
  /** Exclusive. */
  end: ICAL.Time;
}

function listEventComponents(text: string): ICAL.Component[] {
  const parsed = ICAL.parse(text);
  // ICAL.parse returns one jCal component, or a list when the text holds none or several.
  const jCalComponents: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  const calendars = jCalComponents
    .map((jCal) => new ICAL.Component(jCal))
    .filter((component) => component.name === 'vcalendar');
  if (calendars.length === 0) throw new SyntaxError('text has no VCALENDAR component');
  return calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent'));
}

/** ical.js would read an impossible date, such as 20270230, as a later one. */
function assertValidDates(component: ICAL.Component): void {
  const properties = ['dtstart', 'dtend'].flatMap((name) => component.getAllProperties(name));
  for (const property of properties) {
    const [name, , , value] = property.toJSON();
    if (!z.iso.date().safeParse(String(value).slice(0, 10)).success) {
      throw new RangeError(`${name} ${value} is not a valid date`);
    }
  }
}

/** ical.js repeats 29 February on 1 March, where RFC 5545 skips the year. */
function isOverflowedLeapDay({ startDate }: ICAL.Event, start: ICAL.Time): boolean {
  const startsOnLeapDay = startDate.month === 2 && startDate.day === 29;
  const isFirstOfMarch = start.month === 3 && start.day === 1;
  return startsOnLeapDay && isFirstOfMarch && !ICAL.Time.isLeapYear(start.year);
}

function isStartExcluded({ component, startDate }: ICAL.Event): boolean {
  return component
    .getAllProperties('exdate')
    .flatMap((property) => property.getValues())
    .some((excludedTime) => startDate.compare(excludedTime) === 0);
}

function* iterateStarts(event: ICAL.Event, lastYear: number): Generator<ICAL.Time> {
  // Without an RRULE, the iterator of ical.js omits DTSTART from an event that has an RDATE.
  if (!event.component.hasProperty('rrule') && !isStartExcluded(event)) yield event.startDate;
  if (!event.isRecurring()) return;
  const iterator = event.iterator();
  for (let value = iterator.next(); value; value = iterator.next()) {
    const start = value instanceof ICAL.Period ? value.start : value;
    if (start.year > lastYear) return;
    if (!isOverflowedLeapDay(event, start)) yield start;
  }
}

/** Expands recurring events up to `lastYear`, with their exclusions and overrides applied. */
export function listCalendarOccurrences(text: string, lastYear: number): Occurrence[] {
  const components = listEventComponents(text);
  components.forEach(assertValidDates);
  // By default, ical.js relates each override in the calendar to each event, whatever its UID.
  const events = components.map((component) => new ICAL.Event(component, { exceptions: [] }));
  const overrideKeys = new Set(
    events
      .filter((event) => event.isRecurrenceException())
      .map((event) => `${event.uid} ${event.recurrenceId.toUnixTime()}`),
  );

  const occurrences: Occurrence[] = [];
  for (const event of events) {
    for (const start of iterateStarts(event, lastYear)) {
      const isOverridden =
        !event.isRecurrenceException() && overrideKeys.has(`${event.uid} ${start.toUnixTime()}`);
      if (isOverridden) continue;
      const end = start.clone();
      end.addDuration(event.duration);
      if (occurrences.push({ event, start, end }) > MAX_OCCURRENCE_COUNT) {
        throw new ViolationError('calendar_too_complex');
      }
    }
  }
  return occurrences.filter(
    ({ event }) =>
      String(event.component.getFirstPropertyValue('status')).toUpperCase() !== 'CANCELLED',
  );
}
