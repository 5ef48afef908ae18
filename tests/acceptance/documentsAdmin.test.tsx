import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { UnreachableError } from '../../src/services/networkErrors';
import * as documentsService from '../../src/services/documents.service';
import { createPdfFile, createRandomPdfContent, uploadTestDocument } from '../support/fileFixtures';
import { signInAs } from '../support/renderApp';
import { findRecords, readRecord } from '../support/serverRecords';
import { openPath, pressButton, selectOption } from '../support/userActions';

let company;
let hr;
let lucia;
let marco;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' });
  lucia = await createTestEmployee(company, { employeeNo: '14' });
  marco = await createTestEmployee(company, { employeeNo: '141', fullName: 'Marco Bianchi' });
});

afterEach(() => jest.restoreAllMocks());

async function listRecipientNames() {
  const documents = await findRecords('documents', { companyId: company.id });
  return documents.map(({ employeeName }) => employeeName).sort();
}

async function openAsHr(path, files = []) {
  const { phone } = await signInAs(company, hr);
  phone.filePicker.setNextFiles(files);
  openPath(path);
}

async function attachFile() {
  await pressButton(/^Add a photo or PDF/);
  await pressButton('Choose a file');
}

async function pickPayslips(files) {
  await openAsHr('/admin/documents/payslips', await Promise.all(files));
  await pressButton('Choose PDFs');
}

function buildTextFile(name) {
  return { name, mimeType: 'application/pdf', base64: btoa('Plain text') };
}

test('HR uploads a contract to an employee and sees that it is not opened', async () => {
  await openAsHr('/admin/documents', [await createPdfFile('contract.pdf')]);
  await pressButton(/^Upload a document/);
  await pressButton('Employee, Choose');
  await selectOption(/^Lucía Moreno/);
  await selectOption('Contract');
  await attachFile();
  await screen.findByText('contract.pdf');
  await pressButton('Send document');
  expect(
    await screen.findByRole('button', { name: 'Lucía Moreno, Contract, Not opened' }),
  ).toBeOnTheScreen();
});

test('the upload form requires an employee and a file', async () => {
  await openAsHr('/admin/documents/new');
  await pressButton('Send document');
  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

test('a file over 10 MB is refused when it is picked', async () => {
  const base64 = createRandomPdfContent(10_485_761).toString('base64');
  await openAsHr('/admin/documents/new', [{ name: 'a.pdf', mimeType: 'application/pdf', base64 }]);
  await attachFile();
  expect(await screen.findByText('This file is larger than 10 MB.')).toBeOnTheScreen();
});

test('a renamed text file is refused, and the form keeps its input', async () => {
  await openAsHr(`/admin/documents/new?employeeId=${lucia.id}`, [buildTextFile('notes.pdf')]);
  await attachFile();
  await screen.findByText('notes.pdf');
  await pressButton('Send document');
  await screen.findByText(/This file isn’t a PDF, JPEG or PNG/);
  expect(screen.getByText('notes.pdf')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Employee, Lucía Moreno' })).toBeOnTheScreen();
});

test('HR narrows the list by type and by employee', async () => {
  await uploadTestDocument(hr, lucia);
  await uploadTestDocument(hr, lucia, { type: 'contract', title: 'Renewal' });
  await uploadTestDocument(hr, marco, { type: 'contract', title: 'Transfer' });
  await openAsHr('/admin/documents');
  await selectOption('Contract');
  await screen.findByText('Transfer');
  await pressButton('Employee, Everyone');
  await selectOption(/^Lucía Moreno, 14/);
  await screen.findByText('Renewal');
  expect(screen.queryByText(/^(Transfer|May payslip)$/)).toBeNull();
});

test('HR withdraws a document after confirming', async () => {
  const { id } = await uploadTestDocument(hr, lucia);
  await openAsHr(`/admin/documents?employeeId=${lucia.id}`);
  await pressButton(/^May payslip/);
  await screen.findByText('Page 1 of 1');
  await pressButton('Withdraw');
  await pressButton('Withdraw document');
  await screen.findByText('No documents yet.');
  expect(await readRecord('documents', id)).toBeUndefined();
});

test('an unmatched or ambiguous payslip goes to nobody', async () => {
  await pickPayslips(['141.pdf', 'scan.pdf', '14_141.pdf'].map((name) => createPdfFile(name)));
  await screen.findByRole('button', { name: 'scan.pdf, No employee ID in the name' });
  await screen.findByRole('button', { name: '14_141.pdf, Matches more than one person' });
  await pressButton('Send 1 payslip');
  await screen.findByText('1 payslip was sent.');
  expect(await listRecipientNames()).toEqual(['Marco Bianchi']);
});

test('HR assigns an unmatched payslip to an employee', async () => {
  await pickPayslips([createPdfFile('scan.pdf')]);
  await pressButton(/^scan\.pdf/);
  await pressButton('Choose employee');
  await selectOption(/^Lucía Moreno/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await pressButton('Send 1 payslip');
  await waitFor(async () => expect(await listRecipientNames()).toEqual(['Lucía Moreno']));
});

test('leaving names the number of payslips that were not sent', async () => {
  await pickPayslips([createPdfFile('14.pdf'), createPdfFile('scan.pdf')]);
  await pressButton('Send 1 payslip');
  await screen.findByText('1 payslip was sent.');
  await pressButton('Cancel');
  expect(await screen.findByText('Leave with 1 file not sent?')).toBeOnTheScreen();
});

test('a refused payslip is named and does not stop the others', async () => {
  await pickPayslips([buildTextFile('14.pdf'), createPdfFile('141.pdf')]);
  await pressButton('Send 2 payslips');
  await screen.findByRole('button', { name: /^14\.pdf, This file isn’t a PDF/ });
  expect(await listRecipientNames()).toEqual(['Marco Bianchi']);
});

test('a retry after a lost reply sends no duplicate payslip', async () => {
  const { uploadDocument } = documentsService;
  jest.spyOn(documentsService, 'uploadDocument').mockImplementationOnce(async (...parameters) => {
    await uploadDocument(...parameters);
    throw new UnreachableError('The reply was lost');
  });
  await pickPayslips([createPdfFile('14.pdf'), createPdfFile('141.pdf')]);
  await pressButton('Send 2 payslips');
  await screen.findByText(/We couldn’t reach the server/);
  await pressButton('Send 1 payslip');
  await screen.findByText('2 payslips were sent.');
  expect(await listRecipientNames()).toEqual(['Lucía Moreno', 'Marco Bianchi']);
});
