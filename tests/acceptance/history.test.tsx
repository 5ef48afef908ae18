import { addDaysToDate, addMonthsToMonth } from '@larkshift/domain/time/calendarDates';
import { getLocalDate, toInstant } from '@larkshift/domain/time/wallClock';
import { screen, waitFor } from '@testing-library/react-native';

import { createCallerContext } from '../../dev/fixtures/context';
import { createTestCenter, createTestShift, saveRecord } from '../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../dev/fixtures/requests';
import { handleCloseMonth } from '../../functions/src/timesheets/handleCloseMonth';
import { approveRequest } from '../support/correctionFixtures';
import { createTestTeam } from '../support/createTestTeam';
import { getTimezoneAtHour } from '../support/getTimezoneAtHour';
import { recordClockDay, sendClockEvents } from '../support/recordClockDay';
import { renderApp, signInAs, waitUntilSaved } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import {
  enterText,
  openPath,
  pickDateTime,
  pressButton,
  setOnline,
  toggleSwitch,
} from '../support/userActions';

const timezone = getTimezoneAtHour(19);
const today = getLocalDate(Date.now(), timezone);
const lastMonth = addMonthsToMonth(today.slice(0, 7), -1);
const workDate = `${lastMonth}-10`;

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam({ companyFields: { timezone } }));
});

function getInstant(time, date = workDate) {
  return toInstant({ date, time }, timezone);
}

/** `times` maps each event type to its HH:mm time. */
function buildEvents(times, date = workDate) {
  return Object.entries(times).map(([type, time]) => ({ type, at: getInstant(time, date) }));
}

async function createShift(start, end) {
  const centerId = (await createTestCenter(company)).id;
  return createTestShift(company, { employeeId: employee.id, centerId, start, end });
}

async function openCorrection(date = workDate) {
  const app = await signInAs(company, employee);
  openPath(`/corrections/new?date=${date}`);
  await screen.findByRole('button', { name: 'Add a break' });
  return app;
}

async function openLastMonthAs(user) {
  const app = await signInAs(company, user);
  openPath(`/history?month=${lastMonth}&employeeId=${employee.id}`);
  return app;
}

function closeLastMonth() {
  return handleCloseMonth(createCallerContext(hr), { month: lastMonth });
}

function buildCorrectionDraft() {
  const correction = { start: getInstant('09:00'), end: getInstant('18:00'), breaks: [] };
  return { category: 'correction', startDate: workDate, note: 'I forgot.', correction };
}

/** Returns the request once the trigger has verified it. */
async function sendCorrection() {
  await enterText('Reason', 'My phone ran out of battery.');
  await pressButton('Send for approval');
  return waitFor(async () => {
    const requests = await findRecords('requests', { employeeId: employee.id, verified: true });
    expect(requests).toMatchObject([{ status: 'pending' }]);
    return requests[0];
  });
}

test('acceptance check 5: Night-shift correction', async () => {
  await createShift(getInstant('22:00'), getInstant('06:00', addDaysToDate(workDate, 1)));
  await signInAs(company, employee);
  await pressButton('History');
  await pressButton('Previous month');
  await pressButton(/ 10 .*No entries/);
  await pickDateTime('Start', '22:00');
  await pickDateTime('End', '06:00');
  const request = await sendCorrection();

  await signInAs(company, manager);
  openPath(`/requests/${request.id}`);
  await screen.findByText('Requested · 8 h');
  await pressButton(/^Approve/);
  await pressButton('Approve request');
  await screen.findByText('Request approved');

  await openLastMonthAs(employee);
  expect(
    await screen.findByRole('button', { name: / 10 .*22:00 – 06:00 \+1, 8 h, Corrected$/ }),
  ).toBeOnTheScreen();
});

test("shows a manager a report's day, with its break, against the schedule", async () => {
  await createShift(getInstant('09:00'), getInstant('17:00'));
  const times = { in: '09:00', break_start: '13:00', break_end: '13:30', out: '18:05' };
  await recordClockDay(employee, buildEvents(times));
  await openLastMonthAs(manager);
  await screen.findByRole('button', { name: /09:00 – 18:05, 8 h 35 m, 30 m break$/ });
  expect(screen.getByLabelText('+35 m against 8 h scheduled')).toBeOnTheScreen();
});

describe('tapping a day', () => {
  beforeEach(() => recordClockDay(employee, buildEvents({ in: '09:00', out: '17:00' })));

  async function openDayAs(user) {
    await openLastMonthAs(user);
    await pressButton(/ 10 .*09:00 – /);
  }

  async function expectReadOnlyDay() {
    await screen.findByRole('heading', { name: 'Entries' });
    expect(screen.queryByRole('button', { name: /^Send for|a correction$/ })).toBeNull();
  }

  test('leads from the correction form to the original entries', async () => {
    await createApprovedTestRequest(employee, manager, buildCorrectionDraft());
    await openDayAs(employee);
    await pressButton(/^1 earlier correction/);
    await screen.findByRole('heading', { name: /^Original entries, replaced on/ });
    expect(screen.getByText('17:00')).toBeOnTheScreen();
  });

  test('opens it read-only for a manager', async () => {
    await openDayAs(manager);
    await expectReadOnlyDay();
  });

  test('opens it read-only in a closed month', async () => {
    await closeLastMonth();
    await openDayAs(employee);
    await expectReadOnlyDay();
  });

  test('opens it read-only while its correction is pending', async () => {
    await submitTestRequest(employee, buildCorrectionDraft());
    await openDayAs(employee);
    await expectReadOnlyDay();
  });
});

test("does not show an employee a colleague's history", async () => {
  await signInAs(company, employee);
  openPath(`/history?employeeId=${manager.id}`);
  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});

test('shows a day with an open session as in progress', async () => {
  await recordClockDay(employee, buildEvents({ in: '09:00' }, today));
  await signInAs(company, employee);
  await pressButton('History');
  expect(await screen.findByRole('button', { name: /09:00 – now, In progress/ })).toBeOnTheScreen();
});

test('shows the current month offline after a restart', async () => {
  await recordClockDay(employee, buildEvents({ in: '09:00', out: '17:00' }, today));
  const { phone } = await signInAs(company, employee);
  await pressButton('History');
  await screen.findByLabelText('8 h worked');
  await waitUntilSaved(employee, '"workDays","savedAs":"history"');
  await waitUntilSaved(employee, '"requests","savedAs":"history"');
  await waitUntilSaved(employee, `"shifts","savedAs":"${today.slice(0, 7)}`);
  await waitUntilSaved(employee, '"savedAs":"leave');
  await waitUntilSaved(employee, '"holidays"');
  phone.connectivity.setOnline(false);
  await renderApp({ phone, path: '/history' });
  expect(await screen.findByLabelText('8 h worked')).toBeOnTheScreen();
});

test('shows a closed month as it was stored, after the timezone has changed', async () => {
  await recordClockDay(employee, buildEvents({ in: '09:00', out: '17:00' }));
  await closeLastMonth();
  await saveRecord('companies', { ...company, timezone: getTimezoneAtHour(16) });
  await openLastMonthAs(employee);
  await screen.findByText('Closed for payroll');
  expect(await screen.findByRole('button', { name: /09:00 – 17:00, 8 h$/ })).toBeOnTheScreen();
});

test('shares a statement in which markup, quotes and a formula stay text', async () => {
  await saveRecord('employees', { ...employee, fullName: '=1+1 <b>"Ana"</b>' });
  await recordClockDay(employee, buildEvents({ in: '09:00', out: '16:45' }));
  const { phone } = await openLastMonthAs(employee);
  await pressButton('Share monthly statement');
  await waitFor(() => expect(phone.localFiles.sharedFiles).toHaveLength(1));
  const [html] = phone.localFiles.renderedHtml;
  expect(html).toContain('<strong>=1+1 &#60;b&#62;&#34;Ana&#34;&#60;/b&#62;</strong>');
  expect(html).toContain('<td>09:00</td><td>16:45</td><td>–</td><td>7\u00a0h\u00a045\u00a0m</td>');
});

test('keeps the recorded break when only the end is corrected', async () => {
  const times = { in: '09:00', break_start: '13:00', break_end: '14:00' };
  await recordClockDay(employee, buildEvents(times));
  await openCorrection();
  await pickDateTime('End', '18:00');
  expect(await screen.findByText(/this day counts 8 h\./)).toBeOnTheScreen();
});

test('opens a prefilled correction in one tap from entries that were not accepted', async () => {
  const events = buildEvents({ in: '06:00', out: '14:00' }, today);
  await sendClockEvents(employee, events, getInstant('18:30', today));
  await signInAs(company, employee);
  await pressButton(/^Request correction for/);
  expect(await screen.findByRole('button', { name: 'Start, 06:00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End, 14:00' })).toBeOnTheScreen();
});

test('keeps voided entries visible, with who approved and why', async () => {
  await recordClockDay(employee, buildEvents({ in: '09:00', out: '09:05' }));
  await openCorrection();
  await toggleSwitch('I did not work');
  const request = await sendCorrection();
  await approveRequest(manager, request, Date.now());
  openPath(`/history/${workDate}`);
  await screen.findByRole('button', {
    name: /^Did not work, Approved, “My phone ran out of battery.”, Approved by Marco Bianchi on/,
  });
  await screen.findByRole('heading', { name: /^Original entries, replaced on/ });
  expect(screen.getByText('09:05')).toBeOnTheScreen();
});

test('says to clock out first while the session is open', async () => {
  await recordClockDay(employee, buildEvents({ in: '09:00' }, today));
  await openCorrection(today);
  expect(await screen.findByText(/Clock out first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send for approval' })).toBeDisabled();
  expect(screen.queryByText('No clock-out')).toBeNull();
});

test('asks before discarding an edited time', async () => {
  await openCorrection();
  await pickDateTime('End', '18:00');
  await pressButton('Cancel');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks before leaving a typed reason for the details of the day', async () => {
  await openCorrection();
  await enterText('Reason', 'I forgot.');
  await pressButton('Details');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await openCorrection();
  await pressButton('Send for approval');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('fails at once offline and keeps the form', async () => {
  const { phone } = await openCorrection();
  await enterText('Reason', 'I forgot.');
  setOnline(phone, false);
  await pressButton('Send for approval');
  await screen.findByText('You are offline');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I forgot.');
});

test("lets HR file a correction on an employee's behalf", async () => {
  await signInAs(company, hr);
  openPath(`/history/${workDate}?employeeId=${employee.id}`);
  await pressButton('File a correction');
  await enterText('Reason', 'Her phone was stolen.');
  await pressButton('Save correction');
  expect(
    await screen.findByRole('button', { name: /^09:00 – 17:00, Approved.*Filed by Elena Ruiz/ }),
  ).toBeOnTheScreen();
});
