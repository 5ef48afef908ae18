import type { Page } from 'playwright-core';

import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Enables biometric unlock, then launches again on a phone that does not recognize the user. */
async function showLockScreen(page: Page, translate: Translate): Promise<void> {
  await page.evaluate(`updatePreviewSettings({ biometrics: 'recognized' })`);
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.reload();
  await page.getByText(translate('account.lock.notRecognized')).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'profile', login: 'employee', path: '/profile', settings: { biometrics: 'recognized' } },
  { name: 'profile-long-name', login: 'longName', path: '/profile' },
  { name: 'profile-manager', login: 'manager', path: '/profile' },
  { name: 'profile-hr', login: 'hr', path: '/profile' },
  {
    name: 'profile-language',
    login: 'employee',
    path: '/profile',
    prepare: (page, translate) => pressButton(page, translate('account.language')),
  },
  {
    name: 'profile-sign-out',
    login: 'employee',
    path: '/profile',
    prepare: (page, translate) => pressButton(page, translate('account.signOut.action')),
  },
  {
    name: 'change-password-errors',
    login: 'employee',
    path: '/change-password',
    prepare: async (page, translate) => {
      await page.getByLabel(translate('account.password.new'), { exact: true }).fill('harbour');
      await pressButton(page, translate('account.password.submit'));
    },
  },
  {
    name: 'reminders',
    login: 'employee',
    path: '/reminders',
    settings: { notificationPermission: 'undetermined' },
  },
  {
    name: 'reminders-permission-denied',
    login: 'employee',
    path: '/reminders',
    settings: { notificationPermission: 'denied' },
  },
  {
    name: 'lock-offer',
    login: null,
    path: '/sign-in',
    settings: { biometrics: 'recognized' },
    prepare: async (page, translate) => {
      await page.getByLabel(translate('auth.companyCode')).fill(TEST_LOGINS.employee.companyCode);
      await page.getByLabel(translate('auth.email')).fill(TEST_LOGINS.employee.email);
      await page.getByLabel(translate('auth.password'), { exact: true }).fill(TEST_PASSWORD);
      await pressButton(page, translate('auth.signIn'));
      await page.getByText(translate('account.lock.offer.message')).waitFor();
    },
  },
  {
    name: 'lock-screen',
    login: 'employee',
    path: '/profile',
    settings: { biometrics: 'not_recognized' },
    prepare: showLockScreen,
  },
  { name: 'messages', login: 'employee', path: '/messages', hasQueryStates: true },
  { name: 'messages-empty', login: 'newCompanyHr', path: '/messages' },
  {
    name: 'messages-send-failed',
    login: 'employee',
    path: '/messages',
    prepare: async (page, translate) => {
      await page.evaluate('updatePreviewSettings({ isOnline: false })');
      await page.getByRole('textbox').fill('Thank you!');
      await pressButton(page, translate('messages.send'));
    },
  },
  { name: 'messages-inbox', login: 'hr', path: '/admin/messages', hasQueryStates: true },
  { name: 'messages-inbox-empty', login: 'newCompanyHr', path: '/admin/messages' },
  {
    name: 'messages-hr-thread',
    login: 'hr',
    path: '/admin/messages',
    prepare: (page) => pressButton(page, 'Lucía Moreno'),
  },
  { name: 'notifications', login: 'employee', path: '/notifications', hasQueryStates: true },
  {
    name: 'notifications-empty',
    login: 'newCompanyHr',
    path: '/notifications',
    settings: { notificationPermission: 'undetermined' },
  },
];
