import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { uploadTestDocument } from '../support/fileFixtures';
import { renderApp, signInAs, submitSignIn } from '../support/renderApp';
import { simulateLinking } from '../support/simulateLinking';
import { enterText } from '../support/userActions';

let company;
let employee;
let hr;
let openLink;

beforeEach(async () => {
  company = await createTestCompany();
  employee = await createTestEmployee(company);
  hr = await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' });
  openLink = simulateLinking();
});

test('opens a document at launch', async () => {
  const payslip = await uploadTestDocument(hr, employee);
  const { phone } = await signInAs(company, employee);
  await renderApp({ phone, path: `/documents/${payslip.id}` });
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('goes back to Clock from a screen that was opened at launch', async () => {
  const { phone } = await signInAs(company, employee);
  await renderApp({ phone, path: '/messages' });
  await screen.findByText('No messages yet.');
  act(() => router.back());
  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('asks for a sign-in at launch when signed out, and then opens Clock', async () => {
  await renderApp({ path: '/messages' });
  await submitSignIn({ companyCode: company.code, email: employee.email });
  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('keeps the sign-in form and its input when a link arrives while signed out', async () => {
  await renderApp();
  await enterText('Company code', 'HARB');
  openLink('/messages');
  expect(screen.getByLabelText('Company code')).toHaveDisplayValue('HARB');
});

test('keeps a draft beneath the screen that a link opens', async () => {
  await signInAs(company, employee);
  openLink('/messages');
  await enterText('Message HR', 'Keep this');
  openLink('/reminders');
  await screen.findByText('Before a shift starts');
  act(() => router.back());
  expect(await screen.findByLabelText('Message HR')).toHaveDisplayValue('Keep this');
});

test.each(['/admin/messages', '/team/approvals'])('refuses %s to an employee', async (path) => {
  await signInAs(company, employee);
  openLink(path);
  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
});

test("does not show another employee's document", async () => {
  const payslip = await uploadTestDocument(hr, await createTestEmployee(company));
  await signInAs(company, employee);
  openLink(`/documents/${payslip.id}`);
  expect(await screen.findByText('This file isn’t available')).toBeOnTheScreen();
});

test.each(['/requests/unknown', '/admin/messages/unknown'])(
  'reports the record of %s as not available',
  async (path) => {
    await signInAs(company, hr);
    openLink(path);
    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  },
);

test.each([
  ['an id with a path separator', '/documents/a%2Fb'],
  ['an impossible date', '/history/2027-02-30'],
  ['a collection without attachments', '/attachments/employees/a'],
])('reports a link to %s as a page that does not exist', async (_description, path) => {
  await signInAs(company, hr);
  openLink(path);
  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

test('ignores a malformed optional parameter', async () => {
  await signInAs(company, employee);
  openLink('/shifts?date=%E0%A4%A&date=tomorrow');
  expect(await screen.findByText('No shifts assigned yet.')).toBeOnTheScreen();
});
