import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'sign-in', login: null, path: '/sign-in' },
  {
    name: 'sign-in-form-errors',
    login: null,
    path: '/sign-in',
    prepare: (page, translate) =>
      page.getByRole('button', { name: translate('auth.signIn') }).click(),
  },
  {
    name: 'sign-in-offline',
    login: null,
    path: '/sign-in',
    settings: { isOnline: false },
    prepare: async (page, translate) => {
      await page.getByLabel(translate('auth.companyCode')).fill('HARBOUR');
      await page.getByLabel(translate('auth.email')).fill('lucia@example.com');
      await page.getByLabel(translate('auth.password'), { exact: true }).fill('password1');
      await page.getByRole('button', { name: translate('auth.signIn') }).click();
    },
  },
  { name: 'forgot-password', login: null, path: '/forgot-password' },
  {
    name: 'forgot-password-sent',
    login: null,
    path: '/forgot-password?email=unknown@example.com',
    prepare: async (page, translate) => {
      await page.getByRole('button', { name: translate('auth.reset.send') }).click();
      await page.getByText(translate('auth.reset.sentTitle')).waitFor();
    },
  },
  { name: 'not-found', login: 'employee', path: '/unknown-page' },
];
