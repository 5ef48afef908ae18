import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createTestHoliday, saveRecord } from '../../dev/fixtures/records';
import { createTestTeam } from '../support/createTestTeam';
import { createPdfFile } from '../support/fileFixtures';
import { getJuneDate } from '../support/getJuneDate';
import { markMonthClosed } from '../support/markMonthClosed';
import { renderApp, signInAs, waitUntilSaved } from '../support/renderApp';
import { sendVerifiedRequest } from '../support/sendVerifiedRequest';
import { findRecords } from '../support/serverRecords';
import {
  enterText,
  openPath,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  setOnline,
} from '../support/userActions';

let company, hr, employee;

beforeEach(async () => {
  ({ company, hr, employee } = await createTestTeam());
});

const getJuneRange = (startOffset, endOffset) => ({
  startDate: getJuneDate(company, startOffset),
  endDate: getJuneDate(company, endOffset),
});

async function openRequestsTab() {
  const app = await signInAs(company, employee);
  await openTab('Requests');
  await screen.findByLabelText(/ available$/);
  return app;
}

async function fillNewRequest({ startDate, endDate }) {
  fireEvent.press((await screen.findAllByRole('button', { name: 'New request' }))[0]);
  await pickDateTime('From', startDate);
  await pickDateTime('To', endDate);
}

const findOwnRequests = () => findRecords('requests', { employeeId: employee.id });

test('acceptance check 7: Vacation over the balance', async () => {
  await saveRecord('employees', { ...employee, annualLeaveDays: 3 });
  await openRequestsTab();
  await screen.findByLabelText('3 available');

  await fillNewRequest(getJuneRange(0, 4));

  expect(
    await screen.findByText(
      /^Not enough vacation days: this needs 5 in \d{4}, and the balance is 3\.$/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  expect(await findOwnRequests()).toEqual([]);
});

test('acceptance check 8: Approved vacation updates the balance', async () => {
  await saveRecord('employees', { ...employee, annualLeaveDays: 12 });
  await sendVerifiedRequest(employee, getJuneRange(0, 1));
  await signInAs(company, hr);
  await openTab('Requests');
  await pressButton('Approvals, 1 waiting for you');
  await screen.findByText('10 days left if approved');

  await pressButton('Approve the request of Lucía Moreno');
  await pressButton('Approve request');
  await screen.findByText('All caught up');

  const { phone } = await openRequestsTab();
  expect(await screen.findByLabelText('2 taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('10 available')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Vacation, .*, Approved$/ })).toBeOnTheScreen();
  await waitFor(() =>
    expect(phone.localNotifications.presented).toMatchObject([{ title: 'Request approved' }]),
  );
});

test('acceptance check 9: Category filter', async () => {
  await sendVerifiedRequest(employee, getJuneRange(0, 1));
  await sendVerifiedRequest(employee, { ...getJuneRange(7, 8), category: 'sick' });
  await openRequestsTab();
  await screen.findByRole('button', { name: /^Vacation, / });

  await selectOption('Sick leave');

  expect(screen.getByRole('button', { name: /^Sick leave, / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Vacation, / })).toBeNull();
});

test('sends a vacation with an attachment after showing what it uses', async () => {
  await createTestHoliday(company, { date: getJuneDate(company, 4), name: 'Harbour Day' });
  const { phone } = await openRequestsTab();
  await screen.findByText('No requests — tap + to create one.');

  await fillNewRequest(getJuneRange(0, 4));
  await screen.findByLabelText('4 days this request uses');
  expect(screen.getByLabelText('18 left afterwards')).toBeOnTheScreen();
  expect(screen.getByText(/ June is Harbour Day and is not counted\.$/)).toBeOnTheScreen();
  phone.filePicker.setNextFiles([await createPdfFile('booking.pdf')]);
  await pressButton(/^Add a photo or PDF/);
  await pressButton('Choose a file');
  await screen.findByText('booking.pdf');
  await pressButton('Send request');

  await pressButton(/^Vacation, .* 4 days, Pending$/);
  expect(await screen.findByRole('button', { name: 'Open booking.pdf' })).toBeOnTheScreen();
});

test('explains a closed month before sending', async () => {
  await markMonthClosed(company, getJuneDate(company, 0).slice(0, 7));
  await openRequestsTab();
  await fillNewRequest(getJuneRange(0, 1));
  expect(await screen.findByText(/^Payroll for June \d{4} is closed/)).toBeOnTheScreen();
});

test('cancelling a pending request frees its days', async () => {
  await sendVerifiedRequest(employee, getJuneRange(0, 1));
  await openRequestsTab();
  await screen.findByLabelText('2 pending');

  await pressButton(/^Vacation, /);
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');
  await screen.findByText('Cancelled before a decision');

  openPath('/requests');
  expect(await screen.findByLabelText('22 available')).toBeOnTheScreen();
});

test('offline, sending fails at once and keeps the form', async () => {
  const { phone } = await openRequestsTab();
  await fillNewRequest(getJuneRange(0, 1));
  await enterText('Note', 'Moving house');
  setOnline(phone, false);

  await pressButton('Send request');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Moving house');
  expect(await findOwnRequests()).toEqual([]);
});

test('a stalled write shows "Still sending" and is stored once', async () => {
  const { backend } = await openRequestsTab();
  await fillNewRequest(getJuneRange(0, 1));
  await screen.findByLabelText('2 days this request uses');
  await disableNetwork(backend.db);

  const sendButton = screen.getByRole('button', { name: 'Send request' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await screen.findByText(/^Still sending/);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();

  await enableNetwork(backend.db);
  await screen.findByRole('button', { name: /^Vacation, .* 2 days, Pending$/ });
  expect(await findOwnRequests()).toHaveLength(1);
});

test('the balance and a request are readable after an offline restart', async () => {
  await sendVerifiedRequest(employee, { ...getJuneRange(0, 1), note: 'Moving house' });
  const { phone } = await openRequestsTab();
  await waitUntilSaved(employee, 'pendingDays');
  await waitUntilSaved(employee, 'Moving house');

  setOnline(phone, false);
  const { backend } = await renderApp({ phone, path: '/requests' });
  await disableNetwork(backend.db);

  expect(await screen.findByLabelText('20 available')).toBeOnTheScreen();
  await pressButton(/^Vacation, /);
  expect(await screen.findByText('“Moving house”')).toBeOnTheScreen();
});

test('asks before the correction form replaces a typed note', async () => {
  await signInAs(company, employee);
  openPath('/requests/new');
  await enterText('Note', 'Moving house');
  await selectOption('Correction');

  await pressButton('Continue');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('continues to the correction form with the chosen day', async () => {
  await signInAs(company, employee);
  openPath('/requests/new?category=correction');
  await pickDateTime('Day', '2024-03-05');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Date, 5 Mar 2024' })).toBeOnTheScreen();
});

test('the calendar marks pending leave and holidays', async () => {
  const firstDate = `${getLocalDate(Date.now(), company.timezone).slice(0, 7)}-01`;
  await createTestHoliday(company, { date: firstDate, name: 'Harbour Day' });
  await sendVerifiedRequest(employee, {
    category: 'absence',
    startDate: addDaysToDate(firstDate, 1),
  });
  await openRequestsTab();

  await pressButton('Absence calendar');

  expect(await screen.findByRole('button', { name: / 1 \w+, Harbour Day$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: / 2 \w+, Absence, Pending$/ })).toBeOnTheScreen();
});
