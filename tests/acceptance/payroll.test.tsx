import { screen, waitFor } from '@testing-library/react-native';

import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { handleCloseMonth } from '../../functions/src/timesheets/handleCloseMonth';
import {
  createPayrollCompany,
  createPayrollMonth,
  MONTH,
  recordSession,
} from '../support/payrollMonth';
import { signInAs } from '../support/renderApp';
import { enterText, openPath, pressButton, selectOption, setOnline } from '../support/userActions';

async function openTimesheets(company, viewer) {
  const app = await signInAs(company, viewer);
  openPath(`/team/timesheets?month=${MONTH}`);
  return app;
}

describe('Timesheets', () => {
  test.each([
    ['Lucía Moreno', '0007', '31 h 35 m', '1895,31.58'],
    ['<b>Ana</b>', '0042', '36 h 30 m', '2190,36.5'],
  ])(
    'agrees with the export, History and the statement for %s',
    async (name, employeeNo, expectedDuration, expectedCells) => {
      const { company, hr } = await createPayrollMonth();
      const { localFiles } = (await openTimesheets(company, hr)).phone;
      await pressButton('Export');
      await selectOption(/^CSV summary/);
      await pressButton('Share file');
      await waitFor(() => expect(localFiles.sharedFiles).toHaveLength(1));
      const base64 = await localFiles.readBase64(localFiles.sharedFiles[0].file);
      const csvLines = Buffer.from(base64, 'base64').toString().split('\r\n');
      expect(csvLines.find((line) => line.startsWith(employeeNo))).toContain(`,${expectedCells},`);

      await pressButton(new RegExp(`^${name}.*, ${expectedDuration} worked`));
      expect(await screen.findByLabelText(`${expectedDuration} worked`)).toBeOnTheScreen();

      await pressButton('Share monthly statement');
      await waitFor(() => expect(localFiles.renderedHtml).toHaveLength(1));
      expect(localFiles.renderedHtml[0].replaceAll('\u00a0', ' ')).toContain(expectedDuration);
    },
  );

  test('keeps Close month disabled and opens the day of a missing clock-out', async () => {
    const { company, hr, employee } = await createPayrollCompany();
    await recordSession(employee, '2026-10-20', ['09:00']);
    await openTimesheets(company, hr);
    await screen.findByText('2 of 3 people are ready for payroll');
    expect(screen.getByRole('button', { name: 'Close month' })).toBeDisabled();

    await pressButton('Lucía Moreno, 20 Oct, No clock-out');
    expect(await screen.findByText('09:00')).toBeOnTheScreen();
  });

  test('closes a month after a confirmation', async () => {
    const { company, hr } = await createPayrollCompany();
    await openTimesheets(company, hr);
    await pressButton('Close month');
    await pressButton('Close and save totals');
    expect(
      await screen.findByText('This month is closed. Its totals are final.'),
    ).toBeOnTheScreen();
  });

  test('stays on the due month after closing it', async () => {
    const company = await createTestCompany();
    const hr = await createTestEmployee(company, { role: 'hr', invitedAt: 0 });
    await signInAs(company, hr);
    openPath('/team/timesheets');
    await pressButton('Close month');
    await pressButton('Close and save totals');
    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  test('offers neither Export nor Close month for a month without timesheets', async () => {
    const company = await createTestCompany();
    const invitedAt = Date.parse('2026-11-15T12:00Z');
    await openTimesheets(company, await createTestEmployee(company, { role: 'hr', invitedAt }));
    await screen.findByText('No timesheets this month');
    expect(screen.queryByRole('button', { name: /^(Export|Close month)$/ })).toBeNull();
  });

  test('keeps the month stepper while offline', async () => {
    const { company, hr } = await createPayrollCompany();
    setOnline((await signInAs(company, hr)).phone, false);
    openPath('/team/timesheets');
    await screen.findByRole('heading', { name: 'You are offline' });
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeEnabled();
  });

  test('reopens a month only with a reason', async () => {
    const { company, hr, hrContext } = await createPayrollCompany();
    await handleCloseMonth(hrContext, { month: MONTH });
    await openTimesheets(company, hr);
    await pressButton('Reopen');
    await pressButton('Reopen month');
    await screen.findByText('This is required.');

    await enterText('Reason', 'Late sick note');
    await pressButton('Reopen month');
    expect(await screen.findByRole('button', { name: 'Close month' })).toBeOnTheScreen();
  });

  test("shows a manager a report's closed month, without payroll actions", async () => {
    const { company, manager, employee, hrContext } = await createPayrollCompany();
    await recordSession(employee, '2026-10-20', ['09:00', '17:00']);
    await handleCloseMonth(hrContext, { month: MONTH });
    await openTimesheets(company, manager);
    await screen.findByText('1 of 1 person is ready for payroll');
    expect(screen.queryByRole('button', { name: /^(Export|Reopen)$/ })).toBeNull();

    await pressButton(/^Lucía Moreno, 8 h worked/);
    expect(
      await screen.findByRole('button', { name: 'Share monthly statement' }),
    ).toBeOnTheScreen();
  });
});

describe('HR home', () => {
  test('starts a new company at the checklist, with adding a center', async () => {
    const company = await createTestCompany();
    await signInAs(company, await createTestEmployee(company, { role: 'hr' }));
    openPath('/admin');
    await screen.findByText('1 of 5 done');
    await pressButton('Add a work center, Where people clock in');
    expect(await screen.findByRole('button', { name: /Use my location/ })).toBeOnTheScreen();
  });

  test('counts the people, the centers and who is working', async () => {
    const { company, hr } = await createPayrollCompany();
    await signInAs(company, hr);
    openPath('/admin');
    for (const name of ['0 working', 'Employees, 3', 'Work centers, 1', 'Activity log']) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });
});
