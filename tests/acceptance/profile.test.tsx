import { HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { createTestMessage } from '../../dev/fixtures/messages';
import {
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
} from '../../dev/fixtures/records';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { renderApp, signInAs, submitSignIn } from '../support/renderApp';
import {
  enterText,
  openPath,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  toggleSwitch,
} from '../support/userActions';

let company;
let center;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  center = await createTestCenter(company);
  employee = await createTestEmployee(company, {
    employeeNo: 'E-0142',
    defaultCenterId: center.id,
    managerName: 'Marco Bianchi',
  });
});

function createShiftInOneHour() {
  const start = Date.now() + HOUR_MS;
  const fields = { employeeId: employee.id, centerId: center.id };
  return createTestShift(company, { ...fields, start, end: start + 8 * HOUR_MS });
}

async function submitPasswordChange(currentPassword) {
  await openTab('Profile');
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'harbour2027');
  await enterText('Confirm new password', 'harbour2027');
  await pressButton('Save new password');
}

function waitForScheduledIds(phone, expectedIds) {
  return waitFor(() =>
    expect(phone.localNotifications.scheduled.map(({ id }) => id)).toEqual(expectedIds),
  );
}

test("shows the employee's details", async () => {
  await signInAs(company, employee);
  await openTab('Profile');
  const details = [
    'Warehouse operator',
    'E-0142',
    'Logistics',
    'Harbour Warehouse',
    'Marco Bianchi',
  ];
  for (const detail of details) expect(await screen.findByText(detail)).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { backend } = await signInAs(company, employee);
  await submitPasswordChange(TEST_PASSWORD);
  await screen.findByText('Password changed');
  const { user } = await signInWithEmailAndPassword(backend.auth, employee.email, 'harbour2027');
  expect(user.uid).toBe(employee.id);
});

test('changes nothing when the current password is wrong', async () => {
  const { backend } = await signInAs(company, employee);
  await submitPasswordChange('wrong-1234');
  await screen.findByText('That is not your current password.');
  const { user } = await signInWithEmailAndPassword(backend.auth, employee.email, TEST_PASSWORD);
  expect(user.uid).toBe(employee.id);
});

test('shows a wrong current password beside its field', async () => {
  await signInAs(company, employee);
  await submitPasswordChange('wrong-1234');
  expect(await screen.findByHintText('That is not your current password.')).toHaveDisplayValue(
    'wrong-1234',
  );
});

test('uses the chosen language for mails and after a restart', async () => {
  const { phone, backend } = await signInAs(company, employee);
  await openTab('Profile');
  await pressButton('Language, English');
  await selectOption('Español');
  await screen.findByText('Cambiar contraseña');
  expect(backend.auth.languageCode).toBe('es');
  await renderApp({ phone });
  expect(await screen.findByLabelText('Perfil')).toBeOnTheScreen();
});

test('warns before a sign-out with an unsent clock entry', async () => {
  const { phone } = await signInAs(company, employee);
  setOnline(phone, false);
  await pressButton('Clock in');
  await screen.findByText('Working');
  await openTab('Profile');
  await pressButton('Sign out');
  expect(await screen.findByText('1 clock entry is not sent yet')).toBeOnTheScreen();
});

test('leaves nothing of the previous user for the next one', async () => {
  const nextEmployee = await createTestEmployee(company, { fullName: 'Omar Haddad' });
  const shift = await createShiftInOneHour();
  await createTestMessage(employee, { body: 'About my salary' });
  const { phone } = await signInAs(company, employee);
  await phone.localFiles.writeFile({ name: 'a.pdf', mimeType: 'application/pdf', base64: 'YQ==' });
  await waitForScheduledIds(phone, [`shift_start-${shift.id}`]);
  openPath('/messages');
  await screen.findByText('About my salary');
  openPath('/profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Company code');
  expect(phone.localNotifications.scheduled).toEqual([]);

  await submitSignIn({ companyCode: company.code, email: nextEmployee.email });
  await pressButton('Messages');
  await screen.findByText('No messages yet.');
  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toContain(employee.id);
  expect(phone.localFiles.storedFiles.size).toBe(0);
  expect(screen.queryAllByText(/Lucía|my salary/, { includeHiddenElements: true })).toEqual([]);
});

test('schedules a reminder for a shift that is assigned while the app is open', async () => {
  const { phone } = await signInAs(company, employee);
  const shift = await createShiftInOneHour();
  await waitFor(() =>
    expect(phone.localNotifications.scheduled).toMatchObject([
      { at: shift.start - 15 * MINUTE_MS, body: 'Remember to clock in.', path: '/' },
    ]),
  );
});

test('replaces the start reminder with the end reminder at clock-in', async () => {
  const shift = await createShiftInOneHour();
  const { phone } = await signInAs(company, employee);
  await waitForScheduledIds(phone, [`shift_start-${shift.id}`]);
  await pressButton('Clock in');
  await waitForScheduledIds(phone, [`shift_end-${shift.id}`]);
});

test('cancels a reminder that is switched off', async () => {
  const shift = await createShiftInOneHour();
  const { phone } = await signInAs(company, employee);
  await waitForScheduledIds(phone, [`shift_start-${shift.id}`]);
  await openTab('Profile');
  await pressButton('Reminders');
  await toggleSwitch('Before a shift starts');
  await waitForScheduledIds(phone, []);
});
