import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FirebaseError } from 'firebase/app';
import * as firebaseAuth from 'firebase/auth';

import { createRandomId, createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import * as callFunctionModule from '../../src/services/callFunction';
import { listPasswordMails } from '../support/employeeAccounts';
import { signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import { openPath, pressButton } from '../support/userActions';

// The Auth emulator has no mail quota, so a test has to make the SDK report one.
jest.mock('firebase/auth', () => {
  const actual = jest.requireActual('firebase/auth');
  return { ...actual, sendPasswordResetEmail: jest.fn(actual.sendPasswordResetEmail) };
});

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
  return (await listPasswordMails(email)).length;
}

/** Delays the next callable until the returned function is called. */
function blockNextCall() {
  let unblockCall;
  const unblocked = new Promise((resolve) => (unblockCall = resolve));
  const spy = jest.spyOn(callFunctionModule, 'callFunction');
  spy.mockImplementationOnce(async (...parameters) => {
    spy.mockRestore();
    await unblocked;
    return callFunctionModule.callFunction(...parameters);
  });
  return unblockCall;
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
  expect(await findRecords('employees', { companyId: company.id, hasUnsentInvite: true })).toEqual(
    [],
  );
});

test('sends the invitations after HR leaves a running import', async () => {
  const email = `${createRandomId()}@example.com`;
  await chooseFile([`Ana Gil,${email},0042`]);
  await screen.findByText('1 person is ready to import.');
  const unblockCall = blockNextCall();
  await pressButton('Import 1 person');
  await screen.findByText('Creating accounts: 0 of 1');
  act(() => router.back());
  await pressButton('Leave');
  await waitFor(() => expect(screen.queryByText('staff.csv')).toBeNull());

  unblockCall();
  await waitFor(async () => expect(await countMails(email)).toBe(1));
});
