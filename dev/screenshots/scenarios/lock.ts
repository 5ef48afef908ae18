import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import { updateSettings } from '../previewBrowser';
import type { Scenario, ScenarioStep } from '../scenario';
import { pressButton } from '../scenarioSteps';

const showUnlockOffer: ScenarioStep = async (page, translate) => {
  await page.getByLabel(translate('auth.companyCode')).fill(TEST_LOGINS.employee.companyCode);
  await page.getByLabel(translate('auth.email')).fill(TEST_LOGINS.employee.email);
  await page.getByLabel(translate('auth.password'), { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, translate('auth.signIn'));
  await page.getByText(translate('account.lock.offer.message')).waitFor();
};

/** Enables biometric unlock, then launches again on a phone that does not recognize the user. */
const showLockScreen: ScenarioStep = async (page, translate) => {
  await updateSettings(page, { biometrics: 'recognized' });
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.reload();
  await page.getByText(translate('account.lock.notRecognized')).waitFor();
};

const submitPasswordOffline: ScenarioStep = async (page, translate) => {
  await showLockScreen(page, translate);
  await updateSettings(page, { isOnline: false });
  await page.getByLabel(translate('auth.password'), { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, translate('account.lock.unlockWithPassword'));
};

function buildLockedPressStep(key: string): ScenarioStep {
  return async (page, translate) => {
    await showLockScreen(page, translate);
    await pressButton(page, translate(key));
  };
}

const PROFILE = {
  login: 'longName',
  path: '/profile',
  settings: { biometrics: 'not_recognized' },
} as const;

export const scenarios: Scenario[] = [
  {
    name: 'lock-offer',
    login: null,
    path: '/sign-in',
    settings: { biometrics: 'recognized' },
    prepare: showUnlockOffer,
  },
  { name: 'lock-screen', ...PROFILE, prepare: showLockScreen },
  {
    name: 'lock-screen-errors',
    ...PROFILE,
    prepare: buildLockedPressStep('account.lock.unlockWithPassword'),
  },
  { name: 'lock-screen-offline', ...PROFILE, prepare: submitPasswordOffline },
  { name: 'lock-sign-out', ...PROFILE, prepare: buildLockedPressStep('account.signOut.action') },
];
