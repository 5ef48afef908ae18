import { TEST_LOGINS } from '../../testLogins';
import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const SIGN_IN = { login: null, path: '/sign-in' };
const RESET = { login: null, path: '/forgot-password?email=unknown@example.com' };

const submitWrongPassword: ScenarioStep = async (page, translate) => {
  const { companyCode, email } = TEST_LOGINS.employee;
  await page.getByLabel(translate('auth.companyCode')).fill(companyCode);
  await page.getByLabel(translate('auth.email')).fill(email);
  await page.getByLabel(translate('auth.password'), { exact: true }).fill('password1');
  await pressButton(page, translate('auth.signIn'));
};

export const scenarios: Scenario[] = [
  { ...SIGN_IN, name: 'sign-in' },
  { ...SIGN_IN, name: 'sign-in-form-errors', prepare: buildPressStep('auth.signIn') },
  {
    ...SIGN_IN,
    name: 'sign-in-pending',
    prepare: async (page, translate) => {
      // A route handler that never answers stalls the request.
      await page.route('**/checkCompanyCode', () => undefined);
      await submitWrongPassword(page, translate);
    },
  },
  {
    ...SIGN_IN,
    name: 'sign-in-wrong-password',
    prepare: async (page, translate) => {
      await submitWrongPassword(page, translate);
      await page.getByText(translate('violations.invalid_credentials')).waitFor();
    },
  },
  {
    ...SIGN_IN,
    name: 'sign-in-offline',
    settings: { isOnline: false },
    prepare: submitWrongPassword,
  },
  { name: 'forgot-password', login: null, path: '/forgot-password' },
  {
    name: 'forgot-password-form-errors',
    login: null,
    path: '/forgot-password?email=lucia',
    prepare: buildPressStep('auth.reset.send'),
  },
  {
    ...RESET,
    name: 'forgot-password-offline',
    settings: { isOnline: false },
    prepare: buildPressStep('auth.reset.send'),
  },
  {
    ...RESET,
    name: 'forgot-password-sent',
    prepare: async (page, translate) => {
      await pressButton(page, translate('auth.reset.send'));
      await page.getByText(translate('auth.reset.sentTitle')).waitFor();
    },
  },
  { name: 'not-found', login: 'employee', path: '/unknown-page' },
  { name: 'forbidden', login: 'employee', path: '/admin' },
];
