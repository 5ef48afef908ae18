import { PEOPLE } from '../../seed/companyProfile';
import { renderLetterPdf } from '../../seed/renderLetterPdf';
import { chooseFiles } from '../chooseFiles';
import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const LIST = { login: 'hr', path: '/admin/documents' } as const;
const UPLOAD_FORM = { login: 'hr', path: '/admin/documents/new' } as const;
const PAYSLIP_FORM = { login: 'hr', path: '/admin/documents/payslips' } as const;

const FIRST_PAGE_LABEL = /^(Page|Página) 1 /;

const PAYSLIP_FILE_NAMES = [
  ...[PEOPLE.amara, PEOPLE.inmaculada, PEOPLE.jonas, PEOPLE.lucia].map(
    ([, employeeNo]) => `payslip_${employeeNo}.pdf`,
  ),
  `bonus_${PEOPLE.lucia[1]}.pdf`,
  'scan_0031.pdf',
  'E-0014_E-0141.pdf',
];

const choosePayslips: ScenarioStep = async (page, translate) => {
  const letter = { issuer: 'Harbour Foods', title: 'Payslip', pages: ['Pau Navarro\nRetail'] };
  const buffer = Buffer.from(await (await renderLetterPdf(letter)).save());
  const files = PAYSLIP_FILE_NAMES.map((name) => ({ name, mimeType: 'application/pdf', buffer }));
  await chooseFiles(page, translate('documents.payslips.choose'), files);
  await page.getByText('scan_0031.pdf').waitFor();
};

const openCertificate: ScenarioStep = async (page) => {
  await pressButton(page, 'Employment certificate');
  await page.getByText(FIRST_PAGE_LABEL).waitFor();
};

export const scenarios: Scenario[] = [
  { name: 'company-documents', ...LIST, hasQueryStates: true },
  { name: 'company-documents-empty', ...LIST, login: 'newCompanyHr' },
  { name: 'company-document-viewer', ...LIST, prepare: openCertificate },
  {
    name: 'company-document-withdraw',
    ...LIST,
    prepare: async (page, translate) => {
      await openCertificate(page, translate);
      await pressButton(page, translate('documents.withdraw.action'));
    },
  },
  {
    name: 'company-document-form-errors',
    ...UPLOAD_FORM,
    prepare: buildPressStep('documents.upload.submit'),
  },
  { name: 'payslips', ...PAYSLIP_FORM, hasQueryStates: true },
  { name: 'payslips-review', ...PAYSLIP_FORM, prepare: choosePayslips },
  {
    name: 'payslips-assign',
    ...PAYSLIP_FORM,
    prepare: async (page, translate) => {
      await choosePayslips(page, translate);
      await pressButton(page, 'scan_0031.pdf');
      await page.getByText(FIRST_PAGE_LABEL).waitFor();
    },
  },
  {
    name: 'payslips-sending',
    ...PAYSLIP_FORM,
    prepare: async (page, translate) => {
      await choosePayslips(page, translate);
      // The stalled requests never reach the server, so the seed stays unchanged.
      await page.route('**/uploadDocument', () => undefined);
      await pressButton(page, /^(Send|Enviar) 5/);
    },
  },
];
