import { once } from 'node:events';
import { createServer } from 'node:net';

import { HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createClockWorkplace } from '../support/createClockWorkplace';
import { recordClockDay, sendClockEvents } from '../support/recordClockDay';
import {
  closeApp,
  createTestPhone,
  renderApp,
  signInAs,
  waitUntilSaved,
} from '../support/renderApp';
import { pressButton, setOnline } from '../support/userActions';

let workplace;
let phone;

beforeEach(async () => {
  workplace = await createClockWorkplace({ localHour: 19, locationPolicy: 'flag' });
  phone = createTestPhone();
});

async function openClockTab(status) {
  const app = await signInAs(workplace.company, workplace.employee, { phone });
  await screen.findByText(status);
  return app;
}

async function openWhileWorking() {
  await recordClockDay(workplace.employee, [{ type: 'in', at: Date.now() - HOUR_MS }]);
  return openClockTab('Working');
}

function getCacheKey() {
  return `larkshift.user.${workplace.employee.id}.queries`;
}

function waitForClockOut(expectedFields) {
  return waitFor(async () =>
    expect(await workplace.findEvents({ type: 'out' })).toMatchObject([expectedFields]),
  );
}

async function clockOutOffline() {
  setOnline(phone, false);
  await pressButton('Clock out');
  await screen.findByText('Off');
}

/** Runs `runSteps` with ports on which a loopback server accepts connections and never answers. */
async function runWithStalledServer(runSteps) {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket.on('error', () => undefined)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  try {
    await runSteps({ auth: port, firestore: port, functions: port });
  } finally {
    // The SDK cannot shut down while a request is stalled.
    server.close();
    sockets.forEach((socket) => socket.destroy());
    await closeApp();
  }
}

test('acceptance check 12: Offline clock-out', async () => {
  await openWhileWorking();

  await clockOutOffline();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline. 1 entry is saved on this phone/)).toBeOnTheScreen();
  setOnline(phone, true);

  await waitForClockOut({ offlineQueued: true, flags: ['offline'] });
  expect(await screen.findByText('Recorded offline')).toBeOnTheScreen();
});

test('sends a queued clock-out after the app was killed and its cache was damaged', async () => {
  await openWhileWorking();
  await clockOutOffline();
  await closeApp();
  await AsyncStorage.setItem(getCacheKey(), '{"version":1,"val');

  await renderApp({ phone });
  await screen.findByText('Waiting to send');
  setOnline(phone, true);

  await waitForClockOut({ offlineQueued: true });
});

test('sends a queued clock-out after sign-out and sign-in', async () => {
  const { backend } = await openWhileWorking();
  await clockOutOffline();
  await backend.auth.signOut();
  await screen.findByLabelText('Company code');
  setOnline(phone, true);

  await openClockTab('Off');

  await waitForClockOut({ offlineQueued: true });
});

test('a launch with a stalled network shows Working and accepts a clock-out', async () => {
  await openWhileWorking();
  await waitUntilSaved(workplace.employee, '"in"');

  await runWithStalledServer(async (ports) => {
    await renderApp({ phone, ports });
    await screen.findByText('Working');
    await pressButton('Clock out');
    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  await renderApp({ phone });
  await waitForClockOut({ source: 'device' });
});

test('accepts a clock-out offline when no entries are saved on the phone', async () => {
  await openWhileWorking();
  await closeApp();
  await AsyncStorage.removeItem(getCacheKey());
  phone.connectivity.setOnline(false);

  await renderApp({ phone });
  await screen.findByText('Not up to date');
  await clockOutOffline();
  setOnline(phone, true);

  await waitForClockOut({ offlineQueued: true });
});

test('stays Working and says so when the phone cannot save a clock-out', async () => {
  await openWhileWorking();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('Storage is full'));
  try {
    await pressButton('Clock out');
    expect(await screen.findByText(/couldn’t save your entry/)).toBeOnTheScreen();
    expect(screen.getByText('Working')).toBeOnTheScreen();
  } finally {
    setItem.mockImplementation(writeItem);
  }
});

test('starts the timer at zero on a phone that is 20 minutes slow', async () => {
  phone.setClockOffset(-20 * MINUTE_MS);
  phone.location.moveTo(workplace.center);
  await openClockTab('Off');

  await pressButton('Clock in');

  await screen.findByText('Working');
  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  expect(await screen.findByText(/^0:00:(?!00)\d\d$/)).toBeOnTheScreen();
  expect(await workplace.findEvents()).toMatchObject([{ flags: ['device_clock_skew'] }]);
});

test('shows Working and the reason when another phone clocked in first', async () => {
  await openClockTab('Off');
  let resolveLocation;
  // The pending location read holds this phone's tap while the other phone clocks in.
  phone.location.setReader(() => new Promise((resolve) => (resolveLocation = resolve)));
  await pressButton('Clock in');
  await screen.findByRole('button', { name: 'Checking location…' });
  await recordClockDay(workplace.employee, [{ type: 'in', at: Date.now() }]);
  resolveLocation({ status: 'timeout' });

  await screen.findByText(/You were already clocked in/);
  await pressButton('OK');

  expect(await screen.findByText('Working')).toBeOnTheScreen();
  expect(await workplace.findEvents()).toHaveLength(1);
});

test('opens a prefilled correction for entries that were not accepted', async () => {
  const { employee, getInstant } = workplace;
  const events = [
    { type: 'in', at: getInstant('06:00'), wasOffline: true },
    { type: 'out', at: getInstant('14:00'), wasOffline: true },
  ];
  await sendClockEvents(employee, events, getInstant('18:30'));
  await openClockTab('Off');
  expect(await screen.findAllByText('Not accepted')).toHaveLength(2);

  await pressButton(/^Request correction/);

  expect(await screen.findByRole('button', { name: /^Start, .*06:00/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^End, .*14:00/ })).toBeOnTheScreen();
});
