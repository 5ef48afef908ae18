import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@larkshift/domain/time/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestActivity, createTestCenter, createTestShift } from '../../dev/fixtures/records';
import { createClockWorkplace } from '../support/createClockWorkplace';
import { recordClockDay } from '../support/recordClockDay';
import { createTestPhone, signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import { openTab, pressButton, selectOption } from '../support/userActions';

/** Signs in and waits until the Clock tab has the server's data. */
async function openClockTab({ company, employee }, status = 'Off', phone = createTestPhone()) {
  await signInAs(company, employee, { phone });
  await screen.findByText(status);
  return phone;
}

function waitForEvents({ findEvents }, expectedEvents, fields = {}) {
  return waitFor(async () => expect(await findEvents(fields)).toMatchObject(expectedEvents));
}

/** Returns a phone whose clock moves only when a test changes `phone.time`. */
function createStoppedPhone() {
  const phone = { ...createTestPhone(), time: Date.now(), getDeviceTime: () => phone.time };
  return phone;
}

test('acceptance check 1: Clock in at the workplace', async () => {
  const workplace = await createClockWorkplace({ locationPolicy: 'block' });
  const phone = await openClockTab(workplace);
  phone.location.moveTo(workplace.center, 50);

  await pressButton('Clock in');

  await screen.findByText('Working');
  await waitForEvents(workplace, [{ type: 'in', locationStatus: 'inside', distanceM: 50 }]);
  expect(await screen.findByText('At workplace')).toBeOnTheScreen();
  expect(await screen.findByText(/^0:00:(?!00)\d\d$/)).toBeOnTheScreen();
});

test('acceptance check 2: Clock in outside the radius', async () => {
  const workplace = await createClockWorkplace({ locationPolicy: 'block' });
  const phone = await openClockTab(workplace);
  phone.location.moveTo(workplace.center, 1000);

  await pressButton('Clock in');

  expect(await screen.findByText('Outside (1,000 m away)')).toBeOnTheScreen();
  expect(screen.getByText(/within 200 m of Harbour Warehouse/)).toBeOnTheScreen();
  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(await workplace.findEvents()).toEqual([]);
});

test('acceptance check 3: Break time excluded', async () => {
  const workplace = await createClockWorkplace();
  await openClockTab(workplace);
  // The day is laid out backwards from the real time of the clock-out, which stands for 17:00.
  const start = Date.now() - 8 * HOUR_MS;
  await recordClockDay(workplace.employee, [
    { type: 'in', at: start },
    { type: 'break_start', at: start + 3 * HOUR_MS },
    { type: 'break_end', at: start + 3.5 * HOUR_MS },
  ]);
  await screen.findByText('30 m');

  await pressButton('Clock out');

  await waitForEvents(workplace, [{ offlineQueued: false }], { type: 'out' });
  expect(await screen.findByText('Today · 7 h 30 m')).toBeOnTheScreen();
  expect(await findRecords('workDays', { employeeId: workplace.employee.id })).toMatchObject([
    { workedMinutes: 450, breakMinutes: 30 },
  ]);
});

test('acceptance check 4: Overtime display', async () => {
  const workplace = await createClockWorkplace();
  const { company, employee, center } = workplace;
  const phone = createStoppedPhone();
  const start = phone.time - 500 * MINUTE_MS;
  const end = start + 480 * MINUTE_MS;
  await createTestShift(company, { employeeId: employee.id, centerId: center.id, start, end });
  await recordClockDay(employee, [{ type: 'in', at: start }]);

  await openClockTab(workplace, 'Working', phone);

  expect(await screen.findByText('20 m overtime')).toBeOnTheScreen();
  expect(screen.getByText('8:20:00')).toBeOnTheScreen();
});

test('acceptance check 6: Choosing a center', async () => {
  const workplace = await createClockWorkplace({ allocateByCenter: true });
  const store = await createTestCenter(workplace.company, { name: 'Old Town Store' });
  await openClockTab(workplace);

  await pressButton('Work center, Harbour Warehouse');
  await selectOption('Old Town Store');
  await pressButton('Clock in');

  await waitForEvents(workplace, [{ type: 'in', centerId: store.id }]);
});

test('asks for the center on clock-in when there is no shift and no default', async () => {
  const workplace = await createClockWorkplace(
    { allocateByCenter: true },
    { defaultCenterId: null },
  );
  const store = await createTestCenter(workplace.company, { name: 'Old Town Store' });
  await openClockTab(workplace);
  await screen.findByRole('button', { name: 'Work center, Choose' });

  await pressButton('Clock in');
  await selectOption('Old Town Store');

  await waitForEvents(workplace, [{ type: 'in', centerId: store.id }]);
});

test('guides to Settings when the policy blocks and permission is denied', async () => {
  const workplace = await createClockWorkplace({ locationPolicy: 'block' });
  const phone = await openClockTab(workplace);

  await pressButton('Clock in');
  await pressButton('Open Settings');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(phone.getOpenSettingsCount()).toBe(1);
  expect(await workplace.findEvents()).toEqual([]);
});

test('announces a clock-in that the location check refused', async () => {
  const workplace = await createClockWorkplace({ locationPolicy: 'block' });
  const phone = await openClockTab(workplace);
  phone.location.moveTo(workplace.center, 1000);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Clock in');

  await waitFor(() => expect(announce.mock.calls).toEqual([['You are not clocked in.']]));
});

test('reads no location for an activity that does not require it', async () => {
  const workplace = await createClockWorkplace({ locationPolicy: 'block' });
  await createTestActivity(workplace.company);
  const remoteWork = { name: 'Remote work', requiresLocation: false };
  const activity = await createTestActivity(workplace.company, remoteWork);
  const phone = await openClockTab(workplace);

  await pressButton('Activity, On site');
  await selectOption('Remote work');
  await pressButton('Clock in');

  await waitForEvents(workplace, [{ activityId: activity.id, locationStatus: 'none' }]);
  expect(phone.location.readCount).toBe(0);
});

test('ignores any clock button within 3 s of the previous tap', async () => {
  const workplace = await createClockWorkplace();
  const phone = await openClockTab(workplace, 'Off', createStoppedPhone());
  await pressButton('Clock in');

  phone.time += 2999;
  await pressButton('Clock out');
  phone.time += 1;
  await pressButton('Start break');

  expect(await screen.findByRole('button', { name: 'Resume work' })).toBeOnTheScreen();
  expect(screen.queryByText('Clocked out')).toBeNull();
});

test('offers Clock in and a correction after a missing clock-out', async () => {
  const workplace = await createClockWorkplace({ localHour: 9 });
  const at = workplace.getInstant('09:00', addDaysToDate(workplace.today, -1));
  await recordClockDay(workplace.employee, [{ type: 'in', at }]);

  await openClockTab(workplace);

  expect(await screen.findByText('Missing clock-out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Request correction/ })).toBeOnTheScreen();
});

describe('a timer tick', () => {
  let phone;
  let intervalSpies;

  beforeEach(async () => {
    intervalSpies = ['setInterval', 'clearInterval'].map((name) => jest.spyOn(globalThis, name));
    const workplace = await createClockWorkplace();
    phone = createStoppedPhone();
    phone.time -= phone.time % MINUTE_MS;
    await recordClockDay(workplace.employee, [{ type: 'in', at: phone.time - HOUR_MS }]);
    await openClockTab(workplace, 'Working', phone);
  });

  afterEach(() => intervalSpies.forEach((spy) => spy.mockRestore()));

  function advanceOneSecond() {
    const [{ mock: started }, { mock: cleared }] = intervalSpies;
    const clearedTimers = cleared.calls.flat();
    phone.time += SECOND_MS;
    act(() =>
      started.calls
        .filter((_call, index) => !clearedTimers.includes(started.results[index].value))
        .filter(([, intervalMs]) => intervalMs <= SECOND_MS)
        .forEach(([callback]) => callback()),
    );
  }

  /** A component that renders gives each of its children a new props object. */
  function countRenderedComponents(runUpdate) {
    const listComponents = () => screen.UNSAFE_root.findAll(() => true);
    const previousProps = new Set(listComponents().map(({ props }) => props));
    runUpdate();
    return listComponents().filter(({ props }) => !previousProps.has(props)).length;
  }

  test('renders only the timer', () => {
    expect(countRenderedComponents(advanceOneSecond)).toBeLessThan(10);
    expect(screen.getByText('1:00:01')).toBeOnTheScreen();
  });

  test('renders nothing while another tab is shown', async () => {
    await openTab('Profile');
    await screen.findByText('Warehouse operator', { exact: false });
    expect(countRenderedComponents(advanceOneSecond)).toBe(0);
  });

  test('is not announced, while the outcome of a tap is', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    advanceOneSecond();
    expect(screen.getByRole('timer', { name: '1 h worked today' })).toBeOnTheScreen();

    await pressButton('Start break');

    await waitFor(() => expect(announce.mock.calls).toEqual([['Break started']]));
  });
});
