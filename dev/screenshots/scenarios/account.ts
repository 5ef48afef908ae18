import type { Scenario } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const profile = { login: 'employee', path: '/profile' } as const;

export const scenarios: Scenario[] = [
  { name: 'profile', ...profile, settings: { biometrics: 'recognized' } },
  { name: 'profile-long-name', ...profile, login: 'longName' },
  { name: 'profile-manager', ...profile, login: 'manager' },
  { name: 'profile-hr', ...profile, login: 'hr' },
  { name: 'profile-language', ...profile, prepare: buildPressStep('account.language') },
  { name: 'profile-sign-out', ...profile, prepare: buildPressStep('account.signOut.action') },
  {
    name: 'change-password-form-errors',
    login: 'employee',
    path: '/change-password',
    prepare: async (page, translate) => {
      await page.getByLabel(translate('account.password.new'), { exact: true }).fill('harbour');
      await pressButton(page, translate('account.password.submit'));
    },
  },
];
