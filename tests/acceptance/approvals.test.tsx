import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTestEmployee, createTestEmployee, saveRecord } from '../../dev/fixtures/records';
import { updateEmployee } from '../../functions/src/employees';
import { createTestTeam } from '../support/createTestTeam';
import { getJuneDate } from '../support/getJuneDate';
import { submitDecision } from '../support/leaveScenario';
import { signInAs } from '../support/renderApp';
import { sendVerifiedRequest } from '../support/sendVerifiedRequest';
import { readRecord, runCallable } from '../support/serverRecords';
import {
  enterText,
  openPath,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/userActions';

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

function sendJuneVacation(owner, startOffset = 0, endOffset = 4) {
  return sendVerifiedRequest(owner, {
    startDate: getJuneDate(company, startOffset),
    endDate: getJuneDate(company, endOffset),
  });
}

async function openAs(user, path) {
  await signInAs(company, user);
  openPath(path);
}

async function openApprovedVacation() {
  const request = await sendJuneVacation(employee);
  await submitDecision(manager, request);
  await openAs(manager, `/requests/${request.id}`);
  return request;
}

/** Selects both of the employee's two requests, and returns the first. */
async function selectTwoRequests() {
  const request = await sendJuneVacation(employee);
  await sendJuneVacation(employee, 7, 8);
  await openAs(manager, '/team/approvals');
  await pressButton('Select');
  await pressButton('Select all');
  return request;
}

test('a manager declines with a comment and finds it among the decided', async () => {
  await sendJuneVacation(employee);
  await openAs(manager, '/team/approvals');

  await pressButton('Decline the request of Lucía Moreno');
  await enterText('Comment', 'Stocktaking week');
  await pressButton('Decline request');
  await screen.findByText('All caught up');

  await selectOption('Decided');
  await pressButton(/^Lucía Moreno, Vacation, .*, Declined$/);
  expect(await screen.findByText('Declined by Marco Bianchi')).toBeOnTheScreen();
  expect(screen.getByText('Stocktaking week')).toBeOnTheScreen();
});

test('an approver sees who else in the team is away', async () => {
  const colleague = await createTestEmployee(company, { fullName: 'Amara Diallo', manager });
  await submitDecision(manager, await sendJuneVacation(colleague, 4, 8));
  await sendJuneVacation(employee);

  await openAs(manager, '/team/approvals');

  expect(await screen.findByText(/^Amara Diallo is also away on \d+ Jun\.$/)).toBeOnTheScreen();
});

test('a manager of 35 approves several at once, from both sides of the 30th report', async () => {
  const reports = await Promise.all(
    Array.from({ length: 34 }, (_, index) =>
      saveRecord(
        'employees',
        buildTestEmployee(company, { fullName: `Report ${index}`, managerId: manager.id }),
      ),
    ),
  );
  await saveRecord('employees', {
    ...manager,
    reportIds: [employee.id, ...reports.map(({ id }) => id)],
  });
  await sendJuneVacation(employee);
  await sendJuneVacation(reports.at(-1));
  await signInAs(company, manager);
  fireEvent.press(await screen.findByLabelText('Requests, 2 to approve'));
  await pressButton('Approvals, 2 waiting for you');

  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Approve');
  await pressButton('Approve 2 requests');
  await screen.findByText('All caught up');

  await selectOption('Decided');
  expect(await screen.findAllByRole('button', { name: /, Approved$/ })).toHaveLength(2);
});

test('a bulk decision names the request that someone else decided first', async () => {
  const request = await selectTwoRequests();
  await pressButton('Approve');
  await submitDecision(hr, request, 'declined');

  await pressButton('Approve 2 requests');

  await screen.findByText(/^Decided: 1 of 2\./);
  expect(screen.getByText(/This request was already decided or cancelled\./)).toBeOnTheScreen();
});

test('going back ends the selection and stays on Approvals', async () => {
  await selectTwoRequests();

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('a change of manager moves a pending request while the screen is open', async () => {
  const newManager = await createTestEmployee(company, { role: 'manager' });
  // With a report, the empty state waits for a snapshot, so the listeners precede the write.
  await createTestEmployee(company, { fullName: 'Amara Diallo', manager: newManager });
  await sendJuneVacation(employee);
  await openAs(newManager, '/team/approvals');
  await screen.findByText('All caught up');
  const changeManager = ({ id: managerId }) =>
    runCallable(updateEmployee, hr, { employeeId: employee.id, changes: { managerId } });

  await changeManager(newManager);
  expect(
    await screen.findByRole('button', { name: 'Approve the request of Lucía Moreno' }),
  ).toBeOnTheScreen();

  await changeManager(manager);
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a manager cannot open a request from outside their team', async () => {
  const otherManager = await createTestEmployee(company, { role: 'manager' });
  const request = await sendJuneVacation(employee);

  await openAs(otherManager, `/requests/${request.id}`);

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Lucía Moreno')).toBeNull();
});

test("one of two HR administrators is offered others' requests and not their own", async () => {
  await createTestEmployee(company, { role: 'hr' });
  await sendJuneVacation(hr);
  await sendJuneVacation(manager);

  await openAs(hr, '/team/approvals');

  await screen.findByText(/^Elena Ruiz also asked for /);
  expect(screen.getAllByRole('button', { name: /^Approve the request of / })).toHaveLength(1);
});

test('a manager shortens approved leave', async () => {
  await openApprovedVacation();

  await pressButton('Shorten leave');
  await pickDateTime('To', getJuneDate(company, 1));
  await enterText('Reason', 'Back early');
  await pressButton('Save new dates');
  await screen.findByText('Shortened by Marco Bianchi');
  expect(screen.getByRole('heading', { name: / · 2 days$/ })).toBeOnTheScreen();
});

test('a manager revokes approved leave', async () => {
  const request = await openApprovedVacation();

  await pressButton('Revoke leave');
  await enterText('Reason', 'Trip is off');
  await pressButton('Yes, revoke it');
  await screen.findByText('Revoked by Marco Bianchi');
  expect((await readRecord('requests', request.id)).status).toBe('cancelled');
});

test("HR adjusts a person's balance with a reason", async () => {
  await openAs(hr, `/admin/employees/${employee.id}/requests`);

  await pressButton(/^Add adjustment/);
  await selectOption('Remove days');
  await enterText('Days', '2,5');
  await enterText('Reason', 'Started in February');
  await pressButton('Save adjustment');

  expect(await screen.findByLabelText('19.5 available')).toBeOnTheScreen();
  expect(screen.getByText('Started in February')).toBeOnTheScreen();
});

test("HR files sick leave on a person's behalf", async () => {
  await openAs(hr, `/admin/employees/${employee.id}/requests`);

  await pressButton('File leave');
  await selectOption('Sick leave');
  await pickDateTime('From', getJuneDate(company, 0));
  await pressButton('File and approve');
  await waitFor(() => expect(screen.queryByText('File and approve')).toBeNull());

  await pressButton(/^Sick leave, .* 1 day, Approved$/);
  expect(await screen.findByText('Filed by Elena Ruiz')).toBeOnTheScreen();
});

test("an employee cannot open the form for someone else's request", async () => {
  await openAs(employee, `/requests/new?employeeId=${manager.id}`);
  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
});
