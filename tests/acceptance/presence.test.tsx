import { DAY_MS, HOUR_MS, SECOND_MS } from '@larkshift/domain/time/durations';
import { screen } from '@testing-library/react-native';

import {
  buildTestEmployee,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
  saveRecord,
} from '../../dev/fixtures/records';
import { getTimezoneAtHour } from '../support/getTimezoneAtHour';
import { recordClockDay } from '../support/recordClockDay';
import { signInAs } from '../support/renderApp';
import { openPath } from '../support/userActions';

let company;
let center;
let employee;

beforeEach(async () => {
  company = await createTestCompany({ timezone: getTimezoneAtHour(3) });
  center = await createTestCenter(company, { name: 'Center A' });
  employee = await createTestEmployee(company, { fullName: 'Lucía Moreno' });
});

function createRunningShift({ id: employeeId }, elapsedHours) {
  const start = Date.now() - elapsedHours * HOUR_MS;
  const times = { start, end: start + 8 * HOUR_MS };
  return createTestShift(company, { employeeId, centerId: center.id, ...times });
}

async function openPresence(status) {
  await signInAs(
    company,
    await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' }),
  );
  openPath(`/admin/presence?status=${status}`);
}

test("lists a person who has not come to yesterday's night shift", async () => {
  await createRunningShift(employee, 6);
  await openPresence('not_in');
  expect(
    await screen.findByRole('button', { name: /^Lucía Moreno, .*Center A$/ }),
  ).toBeOnTheScreen();
});

test('leaves out a leaver whose shift was kept', async () => {
  const leaver = await createTestEmployee(company, {
    fullName: 'Hugo Martín',
    active: false,
    deactivatedAt: Date.now() - DAY_MS,
  });
  await createRunningShift(employee, 1);
  await createRunningShift(leaver, 1);
  await openPresence('not_in');
  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

test('removes a person from the list when they clock in', async () => {
  const colleague = await createTestEmployee(company, { fullName: 'Ana Gil' });
  await recordClockDay(employee, [
    { type: 'in', at: Date.now() - DAY_MS },
    { type: 'out', at: Date.now() - 20 * HOUR_MS },
  ]);
  await createRunningShift(employee, 1);
  await createRunningShift(colleague, 1);
  await openPresence('not_in');
  await screen.findByText('2 people');
  await recordClockDay(employee, [{ type: 'in', at: Date.now() }]);
  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

test('adds a person to the list at the start of their shift', async () => {
  await openPresence('not_in');
  await screen.findByText('Nobody is late');
  const start = Date.now() + 4 * SECOND_MS;
  const fields = { employeeId: employee.id, centerId: center.id, start, end: start + HOUR_MS };
  await createTestShift(company, fields);
  await screen.findByRole('button', { name: /^Lucía Moreno/ });
  expect(Date.now()).toBeGreaterThanOrEqual(start);
});

test('leaves out a person whose shift starts later', async () => {
  const colleague = await createTestEmployee(company, { fullName: 'Ana Gil' });
  await createRunningShift(employee, 1);
  await createRunningShift(colleague, -1);
  await openPresence('not_in');
  await screen.findByRole('button', { name: /^Lucía Moreno/ });
  expect(screen.queryByText('Ana Gil')).toBeNull();
});

test('lists the longest overdue person first', async () => {
  const colleague = await createTestEmployee(company, { fullName: 'Ana Gil' });
  await createRunningShift(employee, 2);
  await createRunningShift(colleague, 1);
  await openPresence('not_in');
  await screen.findByRole('button', { name: /^Ana Gil/ });
  expect(screen.getAllByText(/^(Ana Gil|Lucía Moreno)$/)[0]).toHaveTextContent('Lucía Moreno');
});

test('counts the people beyond the first page', async () => {
  for (let index = 0; index < 35; index += 1) {
    await createRunningShift(await saveRecord('employees', buildTestEmployee(company)), 1);
  }
  await openPresence('not_in');
  expect(await screen.findByText('35 people')).toBeOnTheScreen();
});
