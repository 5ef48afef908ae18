import type { Page } from 'playwright-core';

import { PEOPLE } from '../../seed/companyProfile';
import { renderLetterPdf } from '../../seed/renderLetterPdf';
import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

async function createPdfContent(): Promise<Buffer> {
  const letter = { issuer: 'Harbour Foods', title: 'Payslip', pages: ['Pau Navarro\nRetail'] };
  return Buffer.from(await (await renderLetterPdf(letter)).save());
}

async function pickFiles(
  page: Page,
  buttonName: string,
  fileNames: string[],
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const files = fileNames.map((name) => {
    return { name, buffer, mimeType: name.endsWith('.png') ? 'image/png' : 'application/pdf' };
  });
  await (await fileChooser).setFiles(files);
}

function waitForFirstPage(page: Page): Promise<void> {
  return page.getByText(/^(Page|Página) 1 /).waitFor();
}

function openSourceSheet(page: Page, translate: Translate): Promise<void> {
  return page.getByRole('button', { name: translate('files.attach.add') }).click();
}

function previewPickedFile(
  fileName: string,
  createContent: (page: Page) => Promise<Buffer>,
): Scenario['prepare'] {
  return async (page, translate) => {
    const content = await createContent(page);
    await openSourceSheet(page, translate);
    await pickFiles(page, translate('files.attach.pickFile'), [fileName], content);
    await page.getByRole('button', { name: fileName }).first().click();
  };
}

async function pickPayslips(page: Page, translate: Translate): Promise<void> {
  const people = [PEOPLE.amara, PEOPLE.marco, PEOPLE.jonas, PEOPLE.inmaculada, PEOPLE.lucia];
  const matchedNames = people.map(([, employeeNo]) => `payslip_${employeeNo}.pdf`);
  const fileNames = [...matchedNames, 'scan_0031.pdf', 'E-0014_E-0141.pdf'];
  const buttonName = translate('documents.payslips.choose');
  await pickFiles(page, buttonName, fileNames, await createPdfContent());
  await page.getByText('scan_0031.pdf').waitFor();
}

async function openPayslip(page: Page, translate: Translate): Promise<void> {
  await page.getByRole('radio', { name: translate('documents.types.payslip') }).click();
  await page
    .getByRole('button', { name: /\w payslip, / })
    .first()
    .click();
  await waitForFirstPage(page);
}

async function openCertificate(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Employment certificate' }).click();
  await waitForFirstPage(page);
}

async function openAttachment(page: Page): Promise<void> {
  await page.getByRole('button', { name: '.pdf' }).first().click();
  await waitForFirstPage(page);
}

async function openWithdrawalSheet(page: Page, translate: Translate): Promise<void> {
  await openCertificate(page);
  await page.getByRole('button', { name: translate('documents.withdraw.action') }).click();
}

async function openUnmatchedPayslip(page: Page, translate: Translate): Promise<void> {
  await pickPayslips(page, translate);
  await page.getByText('scan_0031.pdf').click();
  await waitForFirstPage(page);
}

async function startSendingPayslips(page: Page, translate: Translate): Promise<void> {
  await pickPayslips(page, translate);
  // The stalled requests never reach the server, so the seed stays unchanged.
  await page.route('**/uploadDocument', () => undefined);
  await page.getByRole('button', { name: /^(Send|Enviar) 5/ }).click();
}

const OWN_LIST = { login: 'employee', path: '/documents' } as const;
const COMPANY_LIST = { login: 'hr', path: '/admin/documents' } as const;
const UPLOAD_FORM = { login: 'hr', path: '/admin/documents/new' } as const;
const PAYSLIP_FORM = { login: 'hr', path: '/admin/documents/payslips' } as const;

export const scenarios: Scenario[] = [
  { name: 'documents', ...OWN_LIST, hasQueryStates: true },
  { name: 'documents-empty', ...OWN_LIST, login: 'newCompanyHr' },
  {
    name: 'documents-no-results',
    ...OWN_LIST,
    prepare: (page) => page.getByRole('searchbox').fill('1999'),
  },
  { name: 'document-viewer', ...OWN_LIST, prepare: openPayslip },
  { name: 'document-unavailable', login: 'employee', path: '/documents/a', hasQueryStates: true },
  { name: 'company-documents', ...COMPANY_LIST, hasQueryStates: true },
  { name: 'company-document-viewer', ...COMPANY_LIST, prepare: openCertificate },
  { name: 'attachment-viewer', login: 'employee', path: '/messages', prepare: openAttachment },
  { name: 'company-documents-empty', ...COMPANY_LIST, login: 'newCompanyHr' },
  { name: 'document-withdraw', ...COMPANY_LIST, prepare: openWithdrawalSheet },
  {
    name: 'document-upload-errors',
    ...UPLOAD_FORM,
    prepare: (page, translate) =>
      page.getByRole('button', { name: translate('documents.upload.submit') }).click(),
  },
  { name: 'file-sources', ...UPLOAD_FORM, prepare: openSourceSheet },
  {
    name: 'file-preview-image',
    ...UPLOAD_FORM,
    prepare: previewPickedFile('photo.png', (page) => page.screenshot()),
  },
  {
    name: 'file-preview-damaged',
    ...UPLOAD_FORM,
    prepare: previewPickedFile('contract.pdf', async () => Buffer.from('%PDF-1.7')),
  },
  { name: 'payslips-empty', ...PAYSLIP_FORM },
  { name: 'payslips-review', ...PAYSLIP_FORM, prepare: pickPayslips },
  { name: 'payslips-assign', ...PAYSLIP_FORM, prepare: openUnmatchedPayslip },
  { name: 'payslips-sending', ...PAYSLIP_FORM, prepare: startSendingPayslips },
];
