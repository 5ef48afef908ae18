import { normalizeSearchText } from '../search/normalizeSearchText';

/** Per language, the spellings of Monday through Sunday. An initial is listed where it is unique. */
const WEEKDAY_NAMES = [
  [
    'monday mon mo m',
    'tuesday tues tue tu',
    'wednesday wed we w',
    'thursday thurs thur thu th',
    'friday fri fr f',
    'saturday sat sa',
    'sunday sun su',
  ],
  [
    'lunes lun lu l',
    'martes mar ma m',
    'miercoles mie mi x',
    'jueves jue ju j',
    'viernes vie vi v',
    'sabado sab sa s',
    'domingo dom do d',
  ],
];

function parseInLanguage(ranges: string[], names: string[]): number[] | null {
  const weekdays = new Set<number>();
  for (const range of ranges) {
    const indexes = range
      .split('-')
      .map((word) => names.findIndex((spellings) => spellings.split(' ').includes(word)));
    if (indexes.length > 2 || indexes.includes(-1)) return null;
    const [firstIndex = 0, lastIndex = firstIndex] = indexes;
    // A range can wrap around the end of the week, as Friday to Monday does.
    for (let offset = 0; offset <= (lastIndex - firstIndex + 7) % 7; offset++) {
      weekdays.add(((firstIndex + offset) % 7) + 1);
    }
  }
  return [...weekdays].sort();
}

/**
 * Reads lists and ranges such as "Mon-Fri", "L, X, V" or "de lunes a viernes". Returns null for
 * ambiguous text: "M" is Monday or martes, and "5" is Friday or five days a week.
 */
export function parseWeekdays(text: string): number[] | null {
  const ranges = normalizeSearchText(text)
    .replace(/^de |\./g, '')
    .replace(/ ?[-–—] ?| to | a /g, '-')
    .split(/ and | y |[\s,;/|]/)
    .filter(Boolean);
  const [weekdays, otherWeekdays] = WEEKDAY_NAMES.map((names) =>
    parseInLanguage(ranges, names),
  ).filter((result) => result !== null);
  if (!weekdays?.length) return null;
  return !otherWeekdays || otherWeekdays.join() === weekdays.join() ? weekdays : null;
}
