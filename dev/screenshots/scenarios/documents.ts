import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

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

async function openPayslip(page: Page, translate: Translate): Promise<void> {
  await page.getByRole('radio', { name: translate('documents.types.payslip') }).click();
  await page
    .getByRole('button', { name: /\w payslip, / })
    .first()
    .click();
  await waitForFirstPage(page);
}

async function openAttachment(page: Page): Promise<void> {
  await page.getByRole('button', { name: '.pdf' }).first().click();
  await waitForFirstPage(page);
}

const OWN_LIST = { login: 'employee', path: '/documents' } as const;
const UPLOAD_FORM = { login: 'hr', path: '/admin/documents/new' } as const;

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
  { name: 'attachment-viewer', login: 'employee', path: '/messages', prepare: openAttachment },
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
];
