import { getLocalDate, toInstant } from '@larkshift/domain/time/wallClock';
import type { Page } from 'playwright-core';

import { previewSettingsSchema } from '../../preview/previewSettings';
import { SEED_TIMEZONE } from '../../seed/companyProfile';
import { updateSettings } from '../previewBrowser';
import type { Scenario, ScenarioStep, Translate } from '../scenario';
import { pressButton } from '../scenarioSteps';

type TimedTap = [time: string, action: string];

/** Keeps a displayed time in its minute when the app applies a small negative server offset. */
const MINUTE_MARGIN_MS = 5000;

function getInstantToday(time: string): number {
  const date = getLocalDate(Date.now(), SEED_TIMEZONE);
  return toInstant({ date, time }, SEED_TIMEZONE) + MINUTE_MARGIN_MS;
}

/** On a slow connection the tab offers its buttons before the centers and the shift arrive. */
async function waitForSchedule(page: Page, translate: Translate): Promise<void> {
  await page.getByText(translate('clock.center'), { exact: true }).waitFor();
  await page.getByText(translate('clock.progress.notLoaded')).waitFor({ state: 'hidden' });
}

function buildClockPressStep(key: string): ScenarioStep {
  return async (page, translate) => {
    await waitForSchedule(page, translate);
    await pressButton(page, translate(key));
  };
}

/**
 * Taps offline, so that the seed stays unchanged, and then sets the phone's clock to `endTime`.
 * The clock is stopped, or the latency of each tap would change the worked time.
 */
function buildOfflineDayStep(taps: TimedTap[], endTime: string): ScenarioStep {
  return async (page, translate) => {
    await waitForSchedule(page, translate);
    await updateSettings(page, { isOnline: false });
    for (const [time, action] of taps) {
      await page.clock.setFixedTime(getInstantToday(time));
      const button = page.getByRole('button', { name: translate(`clock.actions.${action}`) });
      await button.click();
      await button.waitFor({ state: 'hidden' });
    }
    await page.clock.setFixedTime(getInstantToday(endTime));
    await page.waitForTimeout(1000);
  };
}

function scrollToCorrection(page: Page, translate: Translate): Promise<void> {
  return page.getByText(translate('clock.problems.correct')).first().scrollIntoViewIfNeeded();
}

/** Moves the fix on its way to the server, which then refuses the clock-in and stores nothing. */
async function provokeServerRefusal(page: Page, translate: Translate): Promise<void> {
  await page.route('**/recordClockEvents', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"lat":[\d.]+/, '"lat":39.46'),
    }),
  );
  await buildClockPressStep('clock.actions.in')(page, translate);
  await page.getByText(translate('clock.refusalTitle')).waitFor();
}

async function clockInWithUnreachableServer(page: Page, translate: Translate): Promise<void> {
  await page.route('**/recordClockEvents', (route) => route.abort());
  await buildClockPressStep('clock.actions.in')(page, translate);
  await page.getByRole('button', { name: translate('common.retry') }).waitFor();
}

const MORNING: TimedTap[] = [
  ['08:58', 'in'],
  ['12:00', 'break_start'],
];
const DAY: TimedTap[] = [...MORNING, ['12:30', 'break_end']];

const CLOCK_TAB = { login: 'employee', path: '/' } as const;

const LOCATIONS = previewSettingsSchema.shape.location.unwrap().exclude(['at_workplace']).options;

export const scenarios: Scenario[] = [
  {
    ...CLOCK_TAB,
    name: 'clock-off',
    settings: { clockOffsetMs: getInstantToday('08:56') - Date.now() },
    prepare: waitForSchedule,
    hasQueryStates: true,
  },
  { ...CLOCK_TAB, name: 'clock-working', prepare: buildOfflineDayStep(DAY, '14:40') },
  { ...CLOCK_TAB, name: 'clock-on-break', prepare: buildOfflineDayStep(MORNING, '12:10') },
  { ...CLOCK_TAB, name: 'clock-overtime', prepare: buildOfflineDayStep(DAY, '17:49') },
  {
    ...CLOCK_TAB,
    name: 'clock-finished',
    prepare: buildOfflineDayStep([...DAY, ['17:28', 'out']], '17:30'),
  },
  { ...CLOCK_TAB, name: 'clock-center-picker', prepare: buildClockPressStep('clock.center') },
  { ...CLOCK_TAB, name: 'clock-activity-picker', prepare: buildClockPressStep('clock.activity') },
  ...LOCATIONS.map((location) => ({
    ...CLOCK_TAB,
    name: `clock-location-${location.replace('_', '-')}`,
    settings: { location },
    prepare: buildClockPressStep('clock.actions.in'),
  })),
  {
    name: 'clock-no-shift',
    login: 'newCompanyHr',
    path: '/',
    prepare: (page, translate) => page.getByText(translate('clock.progress.noShift')).waitFor(),
  },
  { name: 'clock-missing-clock-out', login: 'nightWorker', path: '/', prepare: scrollToCorrection },
  { name: 'clock-not-accepted', login: 'longName', path: '/', prepare: scrollToCorrection },
  { ...CLOCK_TAB, name: 'clock-server-refusal', prepare: provokeServerRefusal },
  { ...CLOCK_TAB, name: 'clock-unreachable', prepare: clockInWithUnreachableServer },
];
