import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { HOUR_MS } from '@larkshift/domain/time/durations';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { screen } from '@testing-library/react-native';

import {
  buildTestEmployee,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
  saveRecord,
} from '../../dev/fixtures/records';
import { createApprovedTestRequest } from '../../dev/fixtures/requests';
import { getTimezoneAtHour } from '../support/getTimezoneAtHour';
import { recordClockDay } from '../support/recordClockDay';
import { signInAs } from '../support/renderApp';
import { createDayShift } from '../support/shiftPlanning';
import {
  enterText,
  openPath,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  toggleSwitch,
} from '../support/userActions';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

let company;
let center;
let manager;
let employee;
let today;

beforeEach(async () => {
  company = await createTestCompany({ timezone: getTimezoneAtHour(12) });
  today = getLocalDate(Date.now(), company.timezone);
  center = await createTestCenter(company, { name: 'Center A' });
  manager = await createTestEmployee(company, { role: 'manager', fullName: 'Marco Bianchi' });
  employee = await createReport('Lucía Moreno', center);
});

function createReport(fullName, { id }) {
  const fields = { fullName, defaultCenterId: id, workWeekdays: EVERY_WEEKDAY };
  return createTestEmployee(company, { ...fields, manager });
}

function createShift(date, overrides) {
  return createDayShift({ company, center, employee }, date, overrides);
}

async function openTeam(viewer = manager) {
  await signInAs(company, viewer);
  await openTab('Shifts');
  await toggleSwitch('Team');
}

describe('the Shifts tab', () => {
  test('says "No shifts assigned yet." and offers an employee no Team switch', async () => {
    await signInAs(company, employee);
    await openTab('Shifts');
    expect(await screen.findByText('No shifts assigned yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Team' })).toBeNull();
  });

  test("lists a night shift's times, theoretical hours, center and note", async () => {
    const { start } = await createShift(addDaysToDate(today, -1), { startTime: '08:00' });
    await createTestShift(company, {
      employeeId: employee.id,
      centerId: center.id,
      start: start + 38 * HOUR_MS,
      end: start + 46 * HOUR_MS,
      theoreticalMinutes: 450,
      note: 'Stock count',
    });
    await signInAs(company, employee);
    await openTab('Shifts');
    const label = /22:00 – 06:00, ends the next day, 7 h 30 m, Center A, Stock count$/;
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryByText('08:00 – 17:30')).toBeNull();
  });

  test("opens the calendar on a notification's date, with its leave and holidays", async () => {
    const month = addDaysToDate(today, 40).slice(0, 7);
    await createShift(`${month}-10`, { note: 'Dock 3' });
    await createTestHoliday(company, { date: `${month}-11` });
    await createApprovedTestRequest(employee, manager, { startDate: `${month}-12` });
    await signInAs(company, employee);
    openPath(`/shifts?date=${month}-10`);
    expect(await screen.findByText('Dock 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: / 11 \w+, Holiday$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: / 12 \w+, Leave$/ })).toBeOnTheScreen();
  });

  test('shows offline a later month that was never opened', async () => {
    const date = addDaysToDate(today, 70);
    await createShift(date, { note: 'Dock 3' });
    const { phone } = await signInAs(company, employee);
    await openTab('Shifts');
    await screen.findByText('Dock 3');
    setOnline(phone, false);
    openPath(`/shifts?date=${date}`);
    await screen.findByRole('button', { name: 'Next month' });
    expect(screen.getByText('Dock 3')).toBeOnTheScreen();
  });
});

describe('Team schedules', () => {
  test('acceptance check 11: Team schedules', async () => {
    const centerB = await createTestCenter(company, { name: 'Center B' });
    await createReport('Amara Diallo', center);
    await createReport('Tomás Ferrer', centerB);
    await openTeam();
    await screen.findByRole('button', { name: 'Tomás Ferrer' });

    await selectOption('Center A');

    const rows = screen.getAllByRole('button', { name: /^(Amara|Lucía|Tomás) / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Amara Diallo',
      'Lucía Moreno',
    ]);
  });

  test('changes a row from "Not in yet" to "Working" at the clock-in', async () => {
    await createShift(today);
    await openTeam();
    await screen.findByRole('button', { name: /^Lucía Moreno, Not in yet, .* 09:00 – 17:30$/ });
    await recordClockDay(employee, [{ type: 'in', at: Date.now() }]);
    expect(await screen.findByRole('button', { name: /^Lucía Moreno, Working/ })).toBeOnTheScreen();
  });

  test("shows a month's leave", async () => {
    await createApprovedTestRequest(employee, manager, { startDate: today });
    await openTeam();
    await selectOption('Month');
    const name = /^Lucía Moreno, On leave, .* Vacation$/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test("opens a report's history", async () => {
    await openTeam();
    await pressButton('Lucía Moreno');
    expect(await screen.findByText('worked')).toBeOnTheScreen();
  });
});

describe.each(['manager', 'hr'])('a team of 56 seen by the role %s', (role) => {
  let reports;

  beforeEach(async () => {
    const centerB = await createTestCenter(company, { name: 'Center B' });
    reports = Array.from({ length: 55 }, (_, index) =>
      buildTestEmployee(company, {
        fullName: `Agent ${index + 10}`,
        managerId: manager.id,
        defaultCenterId: index === 54 ? centerB.id : center.id,
      }),
    );
    await Promise.all(reports.map((report) => saveRecord('employees', report)));
    const reportIds = [employee, ...reports].map(({ id }) => id);
    await saveRecord('employees', { ...manager, role, reportIds });
  });

  test('follows presence beyond the thirtieth person', async () => {
    await recordClockDay(reports[40], [{ type: 'in', at: Date.now() }]);
    await openTeam();
    expect(await screen.findByText('1 working on this page')).toBeOnTheScreen();
  });

  test('shows the second page', async () => {
    await openTeam();
    await pressButton('Next page');
    expect(await screen.findByRole('button', { name: 'Agent 60' })).toBeOnTheScreen();
  });

  test('finds a person of the second page by center', async () => {
    await openTeam();
    await selectOption('Center B');
    expect(await screen.findByRole('button', { name: 'Agent 64' })).toBeOnTheScreen();
  });

  test('finds a person of the second page by name', async () => {
    await openTeam();
    await enterText('Search people', 'lucia');
    expect(await screen.findByRole('button', { name: 'Lucía Moreno' })).toBeOnTheScreen();
  });
});
