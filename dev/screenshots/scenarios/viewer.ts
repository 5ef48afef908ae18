import type { Page } from 'playwright-core';

import { chooseFiles } from '../chooseFiles';
import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton, selectOption } from '../scenarioSteps';

const UPLOAD_FORM = { login: 'hr', path: '/admin/documents/new' } as const;

const openSourceSheet = buildPressStep('files.attach.add');

function waitForFirstPage(page: Page): Promise<void> {
  return page.getByText(/^(Page|Página) 1 /).waitFor();
}

const openPayslip: ScenarioStep = async (page, translate) => {
  await selectOption(page, translate('documents.types.payslip'));
  await page
    .getByRole('button', { name: /\w payslip, / })
    .first()
    .click();
  await waitForFirstPage(page);
};

const openAttachment: ScenarioStep = async (page) => {
  await pressButton(page, '.pdf');
  await waitForFirstPage(page);
};

function buildPickStep(
  file: { name: string; mimeType: string },
  createContent: (page: Page) => Promise<Buffer>,
): ScenarioStep {
  return async (page, translate) => {
    const buffer = await createContent(page);
    await openSourceSheet(page, translate);
    await chooseFiles(page, translate('files.attach.pickFile'), [{ ...file, buffer }]);
  };
}

function buildPreviewStep(
  ...[file, createContent]: Parameters<typeof buildPickStep>
): ScenarioStep {
  return async (page, translate) => {
    await buildPickStep(file, createContent)(page, translate);
    await pressButton(page, translate('files.attach.preview').replace('{{name}}', file.name));
  };
}

const PDF_FILE = { name: 'contract.pdf', mimeType: 'application/pdf' };
const PHOTO_FILE = { name: 'photo.png', mimeType: 'image/png' };

const previewPhoto = buildPreviewStep(PHOTO_FILE, (page) => page.screenshot());

const zoomPhoto: ScenarioStep = async (page, translate) => {
  await previewPhoto(page, translate);
  await page.getByRole('img', { name: PHOTO_FILE.name }).first().dblclick({ delay: 40 });
  await page.locator('[style*="scale(2.5)"]').waitFor();
};

export const scenarios: Scenario[] = [
  {
    name: 'document-viewer',
    login: 'employee',
    path: '/documents',
    prepare: openPayslip,
    hasQueryStates: true,
  },
  { name: 'document-unavailable', login: 'employee', path: '/documents/unknown' },
  {
    name: 'attachment-viewer',
    login: 'employee',
    path: '/messages',
    prepare: openAttachment,
    hasQueryStates: true,
  },
  { name: 'file-sources', ...UPLOAD_FORM, prepare: openSourceSheet },
  {
    name: 'file-sources-error',
    ...UPLOAD_FORM,
    prepare: buildPickStep(PDF_FILE, async () => Buffer.alloc(0)),
  },
  { name: 'file-preview-image', ...UPLOAD_FORM, prepare: previewPhoto },
  { name: 'file-preview-zoomed', ...UPLOAD_FORM, prepare: zoomPhoto },
  {
    name: 'file-preview-damaged',
    ...UPLOAD_FORM,
    prepare: buildPreviewStep(PDF_FILE, async () => Buffer.from('%PDF-1.7')),
  },
];
