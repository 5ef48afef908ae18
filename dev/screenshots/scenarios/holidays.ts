import { chooseFiles } from '../chooseFiles';
import type { Scenario } from '../scenario';
import { pickDateTime, pressButton } from '../scenarioSteps';

const CALENDAR_EVENTS = {
  '0101': 'New Year’s Day',
  '0214': 'Valentine’s Day',
  '0423': 'Saint George’s Day',
  '0911': 'National Day of Catalonia',
  '1226': 'Saint Stephen’s Day',
};

const CALENDAR_TEXT = [
  'BEGIN:VCALENDAR',
  ...Object.entries(CALENDAR_EVENTS).flatMap(([monthDay, name]) => [
    'BEGIN:VEVENT',
    `SUMMARY:${name}`,
    `DTSTART;VALUE=DATE:2020${monthDay}`,
    'RRULE:FREQ=YEARLY',
    'END:VEVENT',
  ]),
  'END:VCALENDAR',
].join('\r\n');

export const scenarios: Scenario[] = [
  { name: 'holidays', login: 'hr', path: '/admin/holidays', hasQueryStates: true },
  { name: 'holidays-empty', login: 'newCompanyHr', path: '/admin/holidays' },
  {
    name: 'holiday-form-errors',
    login: 'hr',
    path: '/admin/holidays/new',
    prepare: async (page, translate) => {
      // Submitting is disabled on a date that is already a holiday, as today can be.
      await pickDateTime(page, translate('holidays.date'), '2040-03-19');
      await pressButton(page, translate('holidays.add.submit'));
    },
  },
  {
    name: 'holiday-remove',
    login: 'hr',
    path: '/admin/holidays',
    prepare: async (page, translate) => {
      await pressButton(page, 'Epiphany');
      await pressButton(page, translate('holidays.edit.remove'));
    },
    hasQueryStates: true,
  },
  {
    name: 'holiday-import',
    login: 'hr',
    path: '/admin/holidays/import',
    prepare: async (page, translate) => {
      const file = {
        name: 'holidays.ics',
        mimeType: 'text/calendar',
        buffer: Buffer.from(CALENDAR_TEXT),
      };
      await chooseFiles(page, translate('holidays.import.chooseFile'), [file]);
      await page.getByRole('checkbox', { name: 'Valentine' }).click();
    },
  },
];
