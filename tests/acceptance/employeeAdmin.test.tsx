import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { createTestContext } from '../../dev/fixtures/context';
import {
  buildTestEmployee,
  createRandomId,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../dev/fixtures/records';
import { getCollection } from '../../functions/src/core/collections';
import { deactivateEmployee } from '../../functions/src/employees';
import { listPasswordMails } from '../support/employeeAccounts';
import { renderApp, signInAs, submitSignIn } from '../support/renderApp';
import { readRecord, runCallable } from '../support/serverRecords';
import { enterText, openPath, pressButton, selectOption } from '../support/userActions';

const SEARCH_LABEL = 'Search by name or ID';
const VIEW_HEIGHT = 100;

let company;
let hr;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { fullName: 'Elena Ruiz', role: 'hr' });
  employee = await createTestEmployee(company, { employeeNo: 'E-0142' });
});

afterEach(() => jest.mocked(View.prototype.measureLayout).mockReset());

async function openAsHr(path) {
  const app = await signInAs(company, hr);
  openPath(path);
  return app;
}

function waitForNames(expectedNames) {
  const listNames = () =>
    screen.queryAllByText(/^(Elena|Lucía|Lucas) \w+$/).map(({ props }) => props.children);
  return waitFor(() => expect(listNames()).toEqual(expectedNames));
}

/** Stores records without accounts, which is much faster than createTestEmployee. */
async function saveEmployees(fullNames) {
  const { db } = createTestContext();
  const batch = db.batch();
  for (const fullName of fullNames) {
    const record = buildTestEmployee(company, { fullName });
    batch.set(getCollection(db, 'employees').doc(record.id), record);
  }
  await batch.commit();
}

function listAgentNames(count) {
  return Array.from({ length: count }, (_, index) => `Agent ${String(index).padStart(3, '0')}`);
}

function scrollToRow(rowIndex) {
  const [visibleName] = screen.getAllByText(/^Agent \d+$/);
  const contentOffset = { x: 0, y: rowIndex * VIEW_HEIGHT };
  fireEvent.scroll(visibleName, { nativeEvent: { contentOffset } });
}

test('loads the next page each time the list is scrolled to its end', async () => {
  // Jest has no layout engine, and FlashList needs sizes to find the end of the list.
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_view, onSuccess) => onSuccess(0, 0, 390, VIEW_HEIGHT));
  await saveEmployees(listAgentNames(70));
  await openAsHr('/admin/employees');
  await screen.findByText('Agent 000');

  scrollToRow(29);
  await screen.findByText('Agent 030');
  scrollToRow(59);
  expect(await screen.findByText('Agent 060')).toBeOnTheScreen();
});

test('finds one person among 1,000 by a surname typed without its accent', async () => {
  await saveEmployees([...listAgentNames(999), 'Zoe Ibáñez']);
  await openAsHr('/admin/employees');
  await screen.findByText('Agent 000');
  expect(screen.queryByText('Zoe Ibáñez')).toBeNull();

  await enterText(SEARCH_LABEL, 'ibanez');
  expect(await screen.findByText('Zoe Ibáñez')).toBeOnTheScreen();
});

test('each filter narrows the list, alone and with a search', async () => {
  const center = await createTestCenter(company);
  const fields = { fullName: 'Lucas Gil', firstSignInAt: null, defaultCenterId: center.id };
  await createTestEmployee(company, fields);
  await openAsHr('/admin/employees');
  await waitForNames(['Elena Ruiz', 'Lucas Gil', 'Lucía Moreno']);

  for (const [filterName, expectedName] of [
    ['Not signed in', 'Lucas Gil'],
    ['Managers and HR', 'Elena Ruiz'],
    ['Harbour Warehouse', 'Lucas Gil'],
  ]) {
    await enterText(SEARCH_LABEL, '');
    await selectOption(filterName);
    await waitForNames([expectedName]);
    await enterText(SEARCH_LABEL, 'moreno');
    await waitForNames([]);
    await enterText(SEARCH_LABEL, expectedName);
    await waitForNames([expectedName]);
  }
});

test('shows a duplicate employee ID once, and keeps the form', async () => {
  await openAsHr('/admin/employees/new');
  await enterText('Full name', 'Aitana Roig');
  await enterText('Work e-mail', `${createRandomId()}@example.com`);
  await enterText('Employee ID', 'E-0142');
  await pressButton('Send invite');
  await screen.findByText('Lucía Moreno already has the employee ID E-0142.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Aitana Roig');
});

test('tells the only HR administrator how to get a manager to choose', async () => {
  await openAsHr(`/admin/employees/${hr.id}/edit`);
  await pressButton('Manager, None');
  expect(await screen.findByText('No managers yet')).toBeOnTheScreen();
});

test('resends the invite of someone who has not signed in', async () => {
  const invitee = await createTestEmployee(company, { fullName: 'Lucas Gil', firstSignInAt: null });
  await openAsHr('/admin/employees?group=not_signed_in');
  await pressButton(/^Lucas Gil/);
  await pressButton('Resend invite');
  await screen.findByText(`Link sent to ${invitee.email}`);
  expect(await listPasswordMails(invitee.email)).toHaveLength(1);
});

test('shares the company code with the steps for signing in', async () => {
  const { phone } = await openAsHr('/admin/employees');
  await pressButton(/^Share the company code/);
  expect(phone.localFiles.sharedTexts).toEqual([
    expect.stringContaining(`Sign in with the company code ${company.code}`),
  ]);
});

test('edits the working days and an allowance typed with a decimal comma', async () => {
  await openAsHr(`/admin/employees/${employee.id}`);
  await pressButton('Edit');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Friday' }));
  await enterText('Vacation days a year', '17,5');
  await pressButton('Save');
  await screen.findByText('Mon – Thu');
  expect((await readRecord('employees', employee.id)).annualLeaveDays).toBe(17.5);
});

test('a changed e-mail address gets the link, and the old password stops working', async () => {
  const email = `${createRandomId()}@example.com`;
  await openAsHr(`/admin/employees/${employee.id}`);
  await pressButton('Change e-mail');
  await enterText('Work e-mail', email);
  await pressButton('Save');
  await screen.findByText('E-mail changed');
  expect(await listPasswordMails(email)).toHaveLength(1);

  await renderApp();
  await submitSignIn({ companyCode: company.code, email });
  expect(await screen.findByText('The e-mail or the password is wrong.')).toBeOnTheScreen();
});

test('deactivates a person after a confirmation, and reactivates them', async () => {
  await openAsHr(`/admin/employees/${employee.id}`);
  await pressButton('Deactivate account');
  await pressButton('Deactivate');
  await screen.findByText('Lucía Moreno was deactivated');
  await pressButton('Reactivate account');
  expect(await screen.findByRole('button', { name: 'Deactivate account' })).toBeOnTheScreen();
});

test('counts only the active reports in the warning about a manager', async () => {
  const manager = await createTestEmployee(company, { fullName: 'Marco Bianchi', role: 'manager' });
  await createTestEmployee(company, { manager });
  await createTestEmployee(company, { manager, active: false });
  await openAsHr(`/admin/employees/${manager.id}`);
  await pressButton('Deactivate account');
  expect(await screen.findByText(/^1 person will have no manager/)).toBeOnTheScreen();
});

test('tells the last HR administrator why they cannot be deactivated', async () => {
  await openAsHr(`/admin/employees/${hr.id}`);
  await pressButton('Deactivate account');
  await pressButton('Deactivate');
  expect(await screen.findByText(/needs an active HR administrator/)).toBeOnTheScreen();
});

test('deactivation signs out a person who has the app open', async () => {
  await signInAs(company, employee);
  const input = { employeeId: employee.id, removesUpcomingShifts: true };
  await runCallable(deactivateEmployee, hr, input);
  expect(await screen.findByText(/Your account is not active/)).toBeOnTheScreen();
});
