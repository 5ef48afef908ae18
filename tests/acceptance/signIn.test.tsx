import { screen } from '@testing-library/react-native';

import { PROJECT_ID } from '../../dev/emulators/emulatorSettings';
import { createTestCompany, createTestEmployee, saveRecord } from '../../dev/fixtures/records';
import { createTestPhone, renderApp, signInAs, submitSignIn } from '../support/renderApp';
import { enterText, openPath, pressButton } from '../support/userActions';

let company;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  employee = await createTestEmployee(company);
});

async function listResetMailRecipients() {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.map((oobCode) => oobCode.email);
}

test('signs in whatever the letter case and spaces of the code and the e-mail', async () => {
  await renderApp();
  await submitSignIn({
    companyCode: ` ${company.code.toLowerCase()} `,
    email: ` ${employee.email.toUpperCase()} `,
  });
  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('marks each empty field as required', async () => {
  await renderApp();
  await pressButton('Sign in');
  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('refuses an unknown company code', async () => {
  await renderApp();
  await submitSignIn({ companyCode: 'UNKNOWN', email: employee.email });
  expect(await screen.findByText(/No company has this code/)).toBeOnTheScreen();
});

test('refuses a wrong password', async () => {
  await renderApp();
  await submitSignIn({ companyCode: company.code, email: employee.email, password: 'wrong-1234' });
  expect(await screen.findByText('The e-mail or the password is wrong.')).toBeOnTheScreen();
});

test("signs out an employee who enters another company's code", async () => {
  const otherCompany = await createTestCompany();
  const { backend } = await renderApp();
  await submitSignIn({ companyCode: otherCompany.code, email: employee.email });
  await screen.findByText(/doesn’t belong to that company/);
  expect(backend.auth.currentUser).toBeNull();
});

test('refuses a deactivated employee', async () => {
  await saveRecord('employees', { ...employee, active: false });
  await renderApp();
  await submitSignIn({ companyCode: company.code, email: employee.email });
  expect(await screen.findByText(/Your account is not active/)).toBeOnTheScreen();
});

test('says "You are offline" and what to do without a connection', async () => {
  const phone = createTestPhone();
  phone.connectivity.setOnline(false);
  await renderApp({ phone });
  await submitSignIn({ companyCode: company.code, email: employee.email });
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Connect to Wi-Fi or mobile data, then try again.')).toBeOnTheScreen();
});

test('stays signed in after a restart', async () => {
  const { phone } = await signInAs(company, employee);
  const { backend } = await renderApp({ phone });
  await screen.findByLabelText('Profile');
  await backend.auth.authStateReady();
  expect(backend.auth.currentUser.uid).toBe(employee.id);
});

test('remembers the company code when the session ends', async () => {
  const { backend } = await signInAs(company, employee);
  await backend.auth.signOut();
  expect(await screen.findByLabelText('Company code')).toHaveDisplayValue(company.code);
});

test('ends the session of an employee who was deactivated', async () => {
  const { phone } = await signInAs(company, employee);
  await saveRecord('employees', { ...employee, active: false });
  await renderApp({ phone });
  expect(await screen.findByText(/Your account is not active/)).toBeOnTheScreen();
});

test('sends a password reset mail', async () => {
  await renderApp({ path: '/forgot-password' });
  await enterText('E-mail', employee.email);
  await pressButton('Send reset link');
  await screen.findByText('Check your e-mail');
  expect(await listResetMailRecipients()).toContain(employee.email);
});

test('returns to sign-in from a password reset that a link opened', async () => {
  await renderApp({ path: '/forgot-password' });
  await pressButton('Back to sign in');
  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderApp();
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('gives an unknown address the same answer to a password reset', async () => {
  await renderApp();
  await pressButton('Forgot password?');
  await enterText('E-mail', 'unknown@example.com');
  await pressButton('Send reset link');
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('offers the way back from a link to an unknown page', async () => {
  await signInAs(company, employee);
  openPath('/unknown-page');
  expect(await screen.findByRole('button', { name: 'Go to Clock' })).toBeOnTheScreen();
});
