import { readdirSync } from 'node:fs';

import { HOUR_MS } from '@larkshift/domain/time/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestContext } from '../../dev/fixtures/context';
import { createRandomId, createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createCompany } from '../../functions/src/company/createCompany';
import { setPasswordFromMail } from '../support/employeeAccounts';
import { getTimezoneAtHour } from '../support/getTimezoneAtHour';
import { renderApp, signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import {
  enterText,
  openPath,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

const BAKERY = { lat: 39.4486, lng: -0.3262 };
const FORBIDDEN_TITLE = 'You don’t have access to this';

/** Does what `npm run create-company` does, then follows the link that it prints. */
async function createCompanyAsOperator() {
  const context = createTestContext();
  const email = `${createRandomId()}@example.com`;
  const result = await createCompany(context, {
    name: 'Northwind Bakery',
    code: createRandomId().toUpperCase(),
    timezone: getTimezoneAtHour(21),
    administrator: { fullName: 'Nora Lind', email, employeeNo: 'HR-1' },
  });
  await context.auth.generatePasswordResetLink(email);
  await setPasswordFromMail(email, TEST_PASSWORD);
  return result;
}

async function addCenter() {
  await pressButton(/^Add a work center, /);
  await enterText('Name', 'Bakery');
  await enterText('Coordinates', '39.4486, -0.3262');
  await pressButton('Save');
  await screen.findByText('Work center saved');
}

async function invitePerson({ fullName, email, employeeNo }, chooseTeam) {
  await pressButton('Invite employee');
  await enterText('Full name', fullName);
  await enterText('Work e-mail', email);
  await enterText('Employee ID', employeeNo);
  await chooseTeam();
  await pressButton('Send invite');
  await screen.findByRole('button', { name: `${fullName}, ${employeeNo}, Invited` });
}

async function assignNightlyShift() {
  openPath('/admin/shifts');
  await pressButton('Assign shifts');
  await pressButton('People, Choose');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Jonas Keller/ }));
  await pressButton('Done');
  await pickDateTime('Start', '22:00');
  await pickDateTime('End', '06:00');
  await toggleSwitch('Repeat weekly');
  // With the weekend added to the default weekdays, the first shift is tonight on any date.
  for (const name of ['Saturday', 'Sunday']) {
    fireEvent.press(await screen.findByRole('checkbox', { name, checked: false }));
  }
  await pressButton('Review');
  await pressButton(/^Save \d+ shifts$/);
  await screen.findByText(/^\d+ shifts saved$/);
}

test('a new company gets from an empty backend to its first clock-in', async () => {
  const { company, administrator } = await createCompanyAsOperator();
  const email = `${createRandomId()}@example.com`;
  await signInAs(company, administrator);
  await openTab('Profile');
  await pressButton(/^Manage company/);

  await addCenter();
  await pressButton(/^Invite employees, /);
  const manager = { fullName: 'Marco Bianchi', email: `manager.${email}`, employeeNo: 'E-1' };
  await invitePerson(manager, async () => {
    await pressButton('Role, Employee');
    await selectOption('Manager');
  });
  await invitePerson({ fullName: 'Jonas Keller', email, employeeNo: 'E-2' }, async () => {
    await pressButton('Manager, None');
    await selectOption(/^Marco Bianchi/);
  });
  await assignNightlyShift();

  await setPasswordFromMail(email, TEST_PASSWORD);
  const { phone } = await signInAs(company, { email });
  phone.location.moveTo(BAKERY, 30);
  await screen.findByText(/22:00 – 06:00/);
  await pressButton('Clock in');
  await screen.findByText('Working');

  const findEvents = () => findRecords('clockEvents', { companyId: company.id });
  await waitFor(async () => expect(await findEvents()).toHaveLength(1));
  const [event] = await findEvents();
  const [shift] = await findRecords('shifts', { companyId: company.id, date: event.workDate });
  expect(event).toMatchObject({ type: 'in', locationStatus: 'inside', shiftId: shift.id });
  expect(shift.end - shift.start).toBe(8 * HOUR_MS);
  expect(await findRecords('employees', { email })).toMatchObject([
    { managerName: 'Marco Bianchi', firstSignInAt: expect.any(Number) },
  ]);
});

/** Reads the routes from their files, so that a new admin route is covered without an edit. */
function listAdminPaths(recordId) {
  return readdirSync('src/app', { recursive: true })
    .filter((file) => /\/admin\/.*\.tsx$/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
    .map((path) => path.replace(/\[\w+\]/, recordId));
}

test('a manager is refused at every admin route', async () => {
  const company = await createTestCompany();
  const manager = await createTestEmployee(company, { role: 'manager' });
  await signInAs(company, manager);
  const adminPaths = listAdminPaths(manager.id);
  expect(adminPaths).toContain('/admin/employees/new');

  const unguardedPaths = adminPaths.filter((path) => {
    openPath(path);
    const isGuarded = screen.queryByText(FORBIDDEN_TITLE) !== null;
    act(() => router.back());
    return !isGuarded;
  });
  expect(unguardedPaths).toEqual([]);
  expect(screen.queryByText(FORBIDDEN_TITLE)).toBeNull();
});

test('an employee is refused when an admin link launches the app', async () => {
  const company = await createTestCompany();
  const { phone } = await signInAs(company, await createTestEmployee(company));
  await renderApp({ phone, path: '/admin/employees' });
  expect(await screen.findByText(FORBIDDEN_TITLE)).toBeOnTheScreen();
});
