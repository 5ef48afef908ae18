import { getLocalDate, toInstant } from '@larkshift/domain/time/wallClock';
import type { Page } from 'playwright-core';

import { type PreviewSettings, previewSettingsSchema } from '../../preview/previewSettings';
import { SEED_TIMEZONE } from '../../seed/companyProfile';
import type { Scenario } from '../scenario';

type Translate = (key: string) => string;
type TimedTap = [time: string, action: string];

function getOffsetToTime(time: string): number {
  const date = getLocalDate(Date.now(), SEED_TIMEZONE);
  return toInstant({ date, time }, SEED_TIMEZONE) - Date.now();
}

async function updateSettings(page: Page, settings: Partial<PreviewSettings>): Promise<void> {
  await page.evaluate(`updatePreviewSettings(${JSON.stringify(settings)})`);
}

/** On a slow connection the tab offers its buttons before the centers and the shift arrive. */
async function waitForSchedule(page: Page, translate: Translate): Promise<void> {
  await page.getByText(translate('clock.center'), { exact: true }).waitFor();
  await page.getByText(translate('clock.progress.notLoaded')).waitFor({ state: 'hidden' });
}

function pressButton(key: string): NonNullable<Scenario['prepare']> {
  return async (page: Page, translate: Translate): Promise<void> => {
    await waitForSchedule(page, translate);
    await page.getByRole('button', { name: translate(key) }).click();
  };
}

/** Taps offline, so that the seed stays unchanged, and then sets the phone's clock to `endTime`. */
function recordOffline(taps: TimedTap[], endTime: string) {
  return async (page: Page, translate: Translate): Promise<void> => {
    await waitForSchedule(page, translate);
    for (const [time, action] of taps) {
      await updateSettings(page, { isOnline: false, clockOffsetMs: getOffsetToTime(time) });
      await pressButton(`clock.actions.${action}`)(page, translate);
      const button = page.getByRole('button', { name: translate(`clock.actions.${action}`) });
      await button.waitFor({ state: 'hidden' });
    }
    await updateSettings(page, { clockOffsetMs: getOffsetToTime(endTime) });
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
  await pressButton('clock.actions.in')(page, translate);
  await page.getByText(translate('clock.refusalTitle')).waitFor();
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
    settings: { clockOffsetMs: getOffsetToTime('08:56') },
    hasQueryStates: true,
  },
  { ...CLOCK_TAB, name: 'clock-working', prepare: recordOffline(DAY, '14:40') },
  { ...CLOCK_TAB, name: 'clock-on-break', prepare: recordOffline(MORNING, '12:10') },
  { ...CLOCK_TAB, name: 'clock-overtime', prepare: recordOffline(DAY, '17:49') },
  {
    ...CLOCK_TAB,
    name: 'clock-finished',
    prepare: recordOffline([...DAY, ['17:28', 'out']], '17:30'),
  },
  { ...CLOCK_TAB, name: 'clock-center-picker', prepare: pressButton('clock.center') },
  { ...CLOCK_TAB, name: 'clock-activity-picker', prepare: pressButton('clock.activity') },
  ...LOCATIONS.map((location) => ({
    ...CLOCK_TAB,
    name: `clock-location-${location.replace('_', '-')}`,
    settings: { location },
    prepare: pressButton('clock.actions.in'),
  })),
  { name: 'clock-no-shift', login: 'newCompanyHr', path: '/' },
  { name: 'clock-missing-clock-out', login: 'nightWorker', path: '/', prepare: scrollToCorrection },
  { name: 'clock-not-accepted', login: 'longName', path: '/', prepare: scrollToCorrection },
  { ...CLOCK_TAB, name: 'clock-server-refusal', prepare: provokeServerRefusal },
];
