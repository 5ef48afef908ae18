import { removeFileExtension } from '../files/fileNames';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { getMonthNames, MONTH_NAMES } from './monthNames';

const ANY_YEAR = '20\\d\\d';
const ANY_MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const ANY_DAY = '(?:0[1-9]|[12]\\d|3[01])';

/** The " (1)" that a system appends to the name of a copy. */
const COPY_SUFFIX_PATTERN = /\(\d\)$/;

/** A date repeats its separator, which tells "2026-12-14" from the period in "2026-12_14". */
const FULL_DATE_PATTERN = new RegExp(
  `(?<![a-z\\d])(?:${ANY_YEAR}([-_. ])${ANY_MONTH_NUMBER}\\1${ANY_DAY}` +
    `|${ANY_DAY}([-_. ])${ANY_MONTH_NUMBER}(?:\\2)${ANY_YEAR})(?![a-z\\d])`,
  'g',
);

/** Matches whole tokens, in text whose tokens are separated by single spaces. */
function buildPeriodPattern(year: string, monthNumber: string, monthNames: string[]): RegExp {
  const month = [monthNumber, ...monthNames, ...monthNames.map((name) => name.slice(0, 3))];
  const anyMonthForm = `(?:${month.join('|')})`;
  const spellings = [
    `${year} ${anyMonthForm}`,
    `${anyMonthForm}(?: de)? ${year}`,
    `${year}(?!\\d\\b)${anyMonthForm}`,
    `(?!\\d20\\d\\d\\b)${anyMonthForm}${year}`,
  ];
  return new RegExp(`(?<!\\S)(?:${spellings.join('|')})(?!\\S)`);
}

const ANY_PERIOD_PATTERN = buildPeriodPattern(ANY_YEAR, ANY_MONTH_NUMBER, MONTH_NAMES.flat());

/** Returns the runs of letters and digits, without letter case or accents. */
export function splitTokens(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

interface PayslipFileName {
  /** The tokens that can be part of an employee number. */
  tokens: string[];
  namedPeriod: 'chosen' | 'other' | 'none';
}

/** Removes dates and one period from a file name. `period` is the YYYY-MM month that HR chose. */
export function parsePayslipFileName(fileName: string, period: string): PayslipFileName {
  const baseName = normalizeSearchText(removeFileExtension(fileName))
    .replace(COPY_SUFFIX_PATTERN, '')
    .replace(FULL_DATE_PATTERN, ' ');
  const text = splitTokens(baseName).join(' ');

  // The chosen period takes precedence: "12-2026_05" must lose "12-2026" and not "2026_05".
  const monthNumber = period[5] === '0' ? `0?${period[6]}` : period.slice(5);
  const chosenPattern = buildPeriodPattern(period.slice(0, 4), monthNumber, getMonthNames(period));
  if (chosenPattern.test(text)) {
    return { tokens: splitTokens(text.replace(chosenPattern, ' ')), namedPeriod: 'chosen' };
  }
  return {
    tokens: splitTokens(text.replace(ANY_PERIOD_PATTERN, ' ')),
    namedPeriod: ANY_PERIOD_PATTERN.test(text) ? 'other' : 'none',
  };
}
