import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PDFDocument } from 'pdf-lib';

import { createCallerContext } from '../../dev/fixtures/context';
import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { handleWithdrawDocument } from '../../functions/src/documents/handleWithdrawDocument';
import { addFileStore } from '../../functions/src/files/addFileStore';
import { handlePutFile } from '../../functions/src/files/handlePutFile';
import { saveRequestWithAttachment } from '../support/attachmentRecords';
import {
  createPdfFile,
  createRandomPdfContent,
  PNG_BASE64,
  uploadTestDocument,
} from '../support/fileFixtures';
import { closeApp, renderApp, signInAs, submitSignIn, waitUntilSaved } from '../support/renderApp';
import {
  enterText,
  openPath,
  openTab,
  pressButton,
  selectOption,
  setOnline,
} from '../support/userActions';

const SEARCH_LABEL = 'Search by title, month or type';

let company;
let hr;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' });
  employee = await createTestEmployee(company);
});

async function openDocumentsTab() {
  const app = await signInAs(company, employee);
  await openTab('Documents');
  return app;
}

async function viewPayslip() {
  await pressButton(/^May payslip/);
  await screen.findByText('Page 1 of 1');
}

test('acceptance check 10: Document search and share', async () => {
  const { base64 } = await createPdfFile('may.pdf', 2);
  await uploadTestDocument(hr, employee, { base64 });
  await uploadTestDocument(hr, employee, { title: 'June payslip', period: '2026-06' });
  const { phone } = await openDocumentsTab();
  await screen.findByText('June payslip');

  await enterText(SEARCH_LABEL, '2026-05');
  expect(screen.queryByText('June payslip')).toBeNull();
  await pressButton(/^May payslip/);
  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  await pressButton('Share');

  await waitFor(() => expect(phone.localFiles.sharedFiles).toHaveLength(1));
  const [{ file, displayName }] = phone.localFiles.sharedFiles;
  expect(displayName).toBe('May payslip 2026-05 - Lucía Moreno.pdf');
  expect(await phone.localFiles.readBase64(file)).toBe(base64);
});

test('filters by type', async () => {
  await uploadTestDocument(hr, employee);
  await uploadTestDocument(hr, employee, { type: 'contract', title: 'Renewal', period: null });
  await openDocumentsTab();
  await screen.findByText('May payslip');
  await selectOption('Contract');
  expect(screen.getByText('Renewal')).toBeOnTheScreen();
  expect(screen.queryByText('May payslip')).toBeNull();
});

test('replaces the "New" mark with "on this phone" once a document is opened', async () => {
  await uploadTestDocument(hr, employee);
  await openDocumentsTab();
  await screen.findByText('1 new');
  await viewPayslip();
  act(() => router.back());
  expect(await screen.findByRole('button', { name: /on this phone$/ })).toBeOnTheScreen();
});

test('downloads an image under the extension of its content', async () => {
  await uploadTestDocument(hr, employee, { title: 'Badge', period: null, base64: PNG_BASE64 });
  const { phone } = await openDocumentsTab();
  await pressButton(/^Badge/);
  await screen.findByRole('img', { name: 'Badge' });
  await pressButton('Download');
  await waitFor(() =>
    expect(phone.localFiles.downloadedFiles).toMatchObject([
      { displayName: 'Badge - Lucía Moreno.png' },
    ]),
  );
});

test('explains a damaged PDF and still offers Share', async () => {
  await uploadTestDocument(hr, employee, { base64: createRandomPdfContent().toString('base64') });
  await openDocumentsTab();
  await pressButton(/^May payslip/);
  await screen.findByText('This file can’t be shown');
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('explains a password-protected PDF', async () => {
  const pdf = await PDFDocument.create();
  pdf.context.trailerInfo.Encrypt = pdf.context.register(pdf.context.obj({ Filter: 'Standard' }));
  await uploadTestDocument(hr, employee, { base64: await pdf.saveAsBase64() });
  await openDocumentsTab();
  await pressButton(/^May payslip/);
  expect(await screen.findByText('This PDF has a password')).toBeOnTheScreen();
});

test('opens an opened document offline after a restart', async () => {
  const { id } = await uploadTestDocument(hr, employee);
  const { phone } = await openDocumentsTab();
  await viewPayslip();
  await waitUntilSaved(employee, id);

  setOnline(phone, false);
  await renderApp({ phone, path: `/documents/${id}` });
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('opens a never-opened document only once the connection returns', async () => {
  await uploadTestDocument(hr, employee);
  const { phone } = await openDocumentsTab();
  await screen.findByText('May payslip');
  setOnline(phone, false);
  await pressButton(/^May payslip/);
  await screen.findByText(/This file isn’t saved on your phone/);
  setOnline(phone, true);
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('deletes a withdrawn document from the phone at the next launch', async () => {
  const { id } = await uploadTestDocument(hr, employee);
  const { phone } = await openDocumentsTab();
  await viewPayslip();
  await closeApp();
  await handleWithdrawDocument(addFileStore(createCallerContext(hr)), { documentId: id });
  expect(phone.localFiles.storedFiles.size).toBe(1);

  await renderApp({ phone });
  await waitFor(() => expect(phone.localFiles.storedFiles.size).toBe(0));
});

test('leaves no document for the next user after sign-out', async () => {
  const { id } = await uploadTestDocument(hr, employee);
  const colleague = await createTestEmployee(company);
  const { phone, backend } = await openDocumentsTab();
  await viewPayslip();

  await backend.auth.signOut();
  await submitSignIn({ companyCode: company.code, email: colleague.email });
  await openTab('Documents');
  await screen.findByText('No documents yet.');
  openPath(`/documents/${id}`);
  await screen.findByText('This file isn’t available');
  expect(phone.localFiles.storedFiles.size).toBe(0);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(`user.${employee.id}`);
});

test("keeps a report's attachment on the manager's phone only while it is open", async () => {
  const manager = await createTestEmployee(company, { role: 'manager' });
  const report = await createTestEmployee(company, { manager });
  const { base64 } = await createPdfFile();
  const { url } = await handlePutFile(addFileStore(createCallerContext(report)), { base64 });
  const request = await saveRequestWithAttachment(report, url);
  const { phone } = await signInAs(company, manager);

  openPath(`/attachments/requests/${request.id}`);
  await screen.findByText('Page 1 of 1');
  act(() => router.back());
  await waitFor(() => expect(phone.localFiles.storedFiles.size).toBe(0));
});
