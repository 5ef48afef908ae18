import { DAY_MS } from '@larkshift/domain/time/durations';
import { screen, waitFor } from '@testing-library/react-native';

import { createClockWorkplace } from '../support/createClockWorkplace';
import { createTestPhone, signInAs } from '../support/renderApp';
import { simulateAppState } from '../support/simulateAppState';
import { openPath, pressButton, setOnline } from '../support/userActions';

const SETTINGS_PROMPT = /^Turn on notifications in Settings/;

let workplace;
let phone;
let setAppState;

beforeEach(async () => {
  workplace = await createClockWorkplace({ locationPolicy: 'off' });
  phone = createTestPhone();
  setAppState = simulateAppState();
});

function signIn() {
  return signInAs(workplace.company, workplace.employee, { phone });
}

function getWeekdayPattern(at) {
  const options = { weekday: 'long', timeZone: workplace.company.timezone };
  return new RegExp(`^${new Date(at).toLocaleDateString('en', options)}`);
}

describe('on return from the background', () => {
  test('shows the new date after midnight', async () => {
    await signIn();
    await screen.findByText(getWeekdayPattern(Date.now()));
    setAppState('background');
    phone.setClockOffset(DAY_MS);
    setAppState('active');
    expect(screen.getByText(getWeekdayPattern(Date.now() + DAY_MS))).toBeOnTheScreen();
  });

  test('sends a queued clock-in without a connectivity event', async () => {
    const isOnline = jest.spyOn(phone.connectivity, 'isOnline');
    await signIn();
    await screen.findByText('Off');
    setOnline(phone, false);
    await pressButton('Clock in');
    await screen.findByText('Working');
    setAppState('background');
    isOnline.mockReturnValue(true);
    setAppState('active');
    await waitFor(async () => expect(await workplace.findEvents()).toMatchObject([{ type: 'in' }]));
  });

  test('removes the prompt once notifications are allowed in Settings', async () => {
    phone.localNotifications.permission = 'denied';
    await signIn();
    openPath('/reminders');
    await pressButton(SETTINGS_PROMPT);
    setAppState('background');
    phone.localNotifications.permission = 'granted';
    setAppState('active');
    await waitFor(() => expect(screen.queryAllByText(SETTINGS_PROMPT)).toHaveLength(0));
  });

  test('shows the prompt once notifications are turned off in Settings', async () => {
    await signIn();
    openPath('/reminders');
    await screen.findByText('Before a shift starts');
    setAppState('background');
    phone.localNotifications.permission = 'denied';
    setAppState('active');
    expect(await screen.findByRole('button', { name: SETTINGS_PROMPT })).toBeOnTheScreen();
  });
});
