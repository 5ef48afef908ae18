import { screen, waitFor } from '@testing-library/react-native';
import * as firebaseAuth from 'firebase/auth';
import { FirebaseError } from 'firebase/app';

import { PROJECT_ID } from '../../dev/emulators/emulatorSettings';
import { createRandomId, createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { handleCloseMonth } from '../../functions/src/timesheets/handleCloseMonth';
import {
  createPayrollCompany,
  createPayrollMonth,
  MONTH,
  recordSession,
} from '../support/payrollMonth';
import { signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import { enterText, openPath, pressButton, selectOption } from '../support/userActions';

// The Auth emulator has no mail quota, so a test has to make the SDK report one.
jest.mock('firebase/auth', () => {
  const actual = jest.requireActual('firebase/auth');
  return { ...actual, sendPasswordResetEmail: jest.fn(actual.sendPasswordResetEmail) };
});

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
      await waitFor(() => expect(localFiles.renderedHtml[0]).toContain(expectedDuration));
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

describe('employee import', () => {
  async function chooseFile(rows) {
    const company = await createTestCompany();
    const { phone } = await signInAs(company, await createTestEmployee(company, { role: 'hr' }));
    openPath('/admin/employees/import');
    const base64 = Buffer.from(['Name,E-mail,Employee ID', ...rows].join('\n')).toString('base64');
    phone.filePicker.setNextFiles([{ name: 'staff.csv', mimeType: 'text/csv', base64 }]);
    await pressButton('Choose a file');
    return company;
  }

  async function countMails(email) {
    const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
    const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    return (await response.json()).oobCodes.filter((oobCode) => oobCode.email === email).length;
  }

  test('lists a problem by row and column, and offers no import', async () => {
    await chooseFile(['Ana Gil,ana@example,0042']);
    expect(await screen.findByText('Row 2 · E-mail')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('resends only the invitations that the mail quota stopped', async () => {
    const { sendPasswordResetEmail } = jest.requireActual('firebase/auth');
    jest
      .mocked(firebaseAuth.sendPasswordResetEmail)
      .mockImplementationOnce(sendPasswordResetEmail)
      .mockRejectedValueOnce(new FirebaseError('auth/quota-exceeded', 'QUOTA_EXCEEDED'));
    const emails = [1, 2, 3].map(() => `${createRandomId()}@example.com`);
    const company = await chooseFile(emails.map((email, index) => `Ana Gil,${email},${index}`));
    await pressButton('Import 3 people');
    await screen.findByText(/The e-mail limit was reached/);
    await screen.findByText('2 invitations haven’t been sent yet.');

    await pressButton('Send remaining invitations');
    await screen.findByText('2 invitations sent.');
    expect(await Promise.all(emails.map(countMails))).toEqual([1, 1, 1]);
    expect(
      await findRecords('employees', { companyId: company.id, hasUnsentInvite: true }),
    ).toEqual([]);
  });
});
