import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
} from '../../dev/fixtures/records';
import { buildCalendarText } from '../support/buildCalendarText';
import { signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import {
  enterText,
  openPath,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

let company;
let hr;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { role: 'hr' });
});

async function openHolidays() {
  const app = await signInAs(company, hr);
  openPath('/admin/holidays?year=2040');
  return app;
}

async function chooseCalendar(text) {
  const { phone } = await openHolidays();
  const base64 = Buffer.from(text).toString('base64');
  phone.filePicker.setNextFiles([{ name: 'holidays.ics', mimeType: 'text/calendar', base64 }]);
  await pressButton('Import');
  await pressButton(/^Choose a calendar file/);
}

test("adds a center's holiday and removes that day's shift", async () => {
  const centerId = (await createTestCenter(company)).id;
  const times = { start: Date.parse('2040-03-19T08:00Z'), end: Date.parse('2040-03-19T16:00Z') };
  await createTestShift(company, { employeeId: hr.id, centerId, ...times });
  await openHolidays();
  await pressButton('Add a holiday');
  await enterText('Name', 'Fallas');
  await pickDateTime('Date', '2040-03-19');
  await pressButton('Applies to, Whole company');
  await selectOption('Harbour Warehouse');
  await toggleSwitch('Remove that day’s shift');
  await pressButton('Add holiday');
  await screen.findByRole('button', { name: 'Fallas, Monday 19 March, Harbour Warehouse' });
  expect(await findRecords('shifts', { companyId: company.id })).toEqual([]);
});

test('removes a holiday after confirmation', async () => {
  await createTestHoliday(company, { date: '2040-01-06', name: 'Epiphany' });
  await openHolidays();
  await pressButton(/^Epiphany/);
  await pressButton('Remove holiday');
  await pressButton('Remove');
  expect(await screen.findByText('No holidays in 2040')).toBeOnTheScreen();
});

test('imports only the ticked days that are not holidays yet', async () => {
  await createTestHoliday(company, { date: '2040-01-06', name: 'Reyes' });
  await chooseCalendar(
    buildCalendarText(
      ['SUMMARY:Epiphany', 'DTSTART:20200106', 'RRULE:FREQ=YEARLY'],
      ['SUMMARY:Valentine’s Day', 'DTSTART:20400214'],
      ['SUMMARY:Labour Day', 'DTSTART:20200501', 'RRULE:FREQ=YEARLY'],
    ),
  );
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Valentine’s Day/ }));
  await pressButton('Add 1 holiday');
  await screen.findByText('1 holiday added');
  const holidays = await findRecords('holidays', { companyId: company.id });
  expect(holidays.map((holiday) => holiday.name).sort()).toEqual(['Labour Day', 'Reyes']);
});

test('says that a calendar has no events', async () => {
  await chooseCalendar(buildCalendarText());
  expect(await screen.findByText(/This calendar has no events in 2040/)).toBeOnTheScreen();
});
