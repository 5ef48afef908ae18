import type { Scenario } from '../scenario';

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
    name: 'holiday-new',
    login: 'hr',
    path: '/admin/holidays/new',
    prepare: (page, translate) =>
      page.getByLabel(translate('holidays.name'), { exact: true }).fill('Company anniversary'),
  },
  {
    name: 'holiday-remove',
    login: 'hr',
    path: '/admin/holidays',
    prepare: async (page, translate) => {
      await page.getByRole('button', { name: 'Epiphany' }).click();
      await page.getByRole('button', { name: translate('holidays.edit.remove') }).click();
    },
  },
  {
    name: 'holiday-import',
    login: 'hr',
    path: '/admin/holidays/import',
    prepare: async (page, translate) => {
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: translate('holidays.import.chooseFile') }).click();
      const buffer = Buffer.from(CALENDAR_TEXT);
      await (
        await fileChooser
      ).setFiles({ name: 'holidays.ics', mimeType: 'text/calendar', buffer });
      await page.getByRole('checkbox', { name: 'Valentine' }).click();
    },
  },
];
