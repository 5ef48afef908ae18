import { MINUTE_MS } from '@larkshift/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getUserStorageKey } from '@/services/localStorage.service';

import { createTestMessage } from '../../dev/fixtures/messages';
import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { uploadTestDocument } from '../support/fileFixtures';
import { closeApp, createTestPhone, renderApp, signInAs } from '../support/renderApp';
import { readRecord } from '../support/serverRecords';
import { simulateAppState } from '../support/simulateAppState';
import { simulateLinking } from '../support/simulateLinking';
import { enterText, openPath, openTab, pressButton, toggleSwitch } from '../support/userActions';

const LOCK_MESSAGE = /That didn’t unlock the app/;
const REMINDER_SWITCH = { name: 'Before a shift starts' };

let company;
let employee;
let phone;
let setAppState;
let openLink;

beforeEach(async () => {
  company = await createTestCompany();
  employee = await createTestEmployee(company);
  setAppState = simulateAppState();
  openLink = simulateLinking();
  phone = createTestPhone();
  phone.biometrics.enrolledType = 'face_id';
  await signInAs(company, employee, { phone });
  await pressButton('Turn on');
  await waitFor(() => expect(screen.queryAllByText('Turn on').length).toBe(0));
  phone.biometrics.isRecognized = false;
});

function leaveAppFor(durationMs) {
  setAppState('background');
  phone.setClockOffset(durationMs);
  setAppState('active');
}

async function unlockWithFaceId() {
  await screen.findByText(LOCK_MESSAGE);
  phone.biometrics.isRecognized = true;
  await pressButton('Unlock with Face ID');
}

test('mounts nothing of a deep link at launch while locked', async () => {
  await renderApp({ phone, path: '/profile' });
  await screen.findByText(LOCK_MESSAGE);
  expect(screen.queryByText(employee.employeeNo, { includeHiddenElements: true })).toBeNull();
});

test('opens a deep link after unlocking offline', async () => {
  phone.connectivity.setOnline(false);
  await renderApp({ phone, path: '/profile' });
  await unlockWithFaceId();
  expect(await screen.findByText(employee.employeeNo)).toBeOnTheScreen();
});

test('opens the notification that launched the app after unlocking', async () => {
  await closeApp();
  phone.localNotifications.tapNotification('/reminders');
  await renderApp({ phone });
  await unlockWithFaceId();
  expect(await screen.findByRole('switch', REMINDER_SWITCH)).toBeOnTheScreen();
});

test('holds a notification tap until a later lock is unlocked', async () => {
  setAppState('background');
  phone.localNotifications.tapNotification('/reminders');
  leaveAppFor(5 * MINUTE_MS);
  await screen.findByText(LOCK_MESSAGE);
  expect(screen.queryByText(REMINDER_SWITCH.name, { includeHiddenElements: true })).toBeNull();
  await unlockWithFaceId();
  expect(await screen.findByRole('switch', REMINDER_SWITCH)).toBeOnTheScreen();
});

describe('a link that arrives while locked', () => {
  let hr;

  beforeEach(async () => {
    hr = await createTestEmployee(company, { role: 'hr' });
    leaveAppFor(5 * MINUTE_MS);
    await screen.findByText(LOCK_MESSAGE);
  });

  /** The emulator runs calls in sequence, so a call made at mount has ended before this trigger. */
  async function waitForNextNotification() {
    const presentedCount = phone.localNotifications.presented.length;
    await createTestMessage(hr, { employeeId: employee.id, body: 'Sent while locked' });
    await waitFor(() =>
      expect(phone.localNotifications.presented.slice(presentedCount)).toContainEqual(
        expect.objectContaining({ title: 'New message' }),
      ),
    );
  }

  test('marks a document as opened only after the unlock', async () => {
    const { id } = await uploadTestDocument(hr, employee);
    openLink(`/documents/${id}`);
    // The native header's title is a prop, which no role or text query finds.
    await waitFor(() => screen.UNSAFE_getAllByProps({ title: 'May payslip' }));
    await waitForNextNotification();
    expect((await readRecord('documents', id)).openedAt).toBeNull();

    await unlockWithFaceId();
    await screen.findByText('Page 1 of 1');
    expect((await readRecord('documents', id)).openedAt).toEqual(expect.any(Number));
  });

  test('marks a thread as read only after the unlock', async () => {
    const { id } = await createTestMessage(hr, { employeeId: employee.id, body: 'Hello' });
    openLink('/messages');
    await screen.findByText('Hello', { includeHiddenElements: true });
    await waitFor(() => expect(phone.localNotifications.presented).toHaveLength(1));
    await waitForNextNotification();
    expect((await readRecord('messages', id)).readAt).toBeNull();

    await unlockWithFaceId();
    await waitFor(async () =>
      expect((await readRecord('messages', id)).readAt).toEqual(expect.any(Number)),
    );
  });
});

test('does not lock after 4 minutes in the background', async () => {
  leaveAppFor(4 * MINUTE_MS);
  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('hides an open form and its sheet after 5 minutes, and restores the input', async () => {
  openPath('/change-password');
  await enterText('New password', 'typed-before');
  await pressButton('Cancel');
  await screen.findByText('Discard your changes?');
  leaveAppFor(5 * MINUTE_MS);
  await screen.findByText(LOCK_MESSAGE);
  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(screen.queryByText('Discard your changes?', { includeHiddenElements: true })).toBeNull();

  await unlockWithFaceId();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('typed-before');
});

test('accepts only the right password once the biometrics are removed from the phone', async () => {
  phone.biometrics.enrolledType = null;
  await renderApp({ phone });
  await enterText('Password', 'wrong-1234');
  await pressButton('Unlock with password');
  await screen.findByText('That is not your current password.');
  expect(screen.queryByLabelText('Profile')).toBeNull();

  await enterText('Password', TEST_PASSWORD);
  await pressButton('Unlock with password');
  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

test('stays locked when the stored preference is damaged', async () => {
  await AsyncStorage.setItem(getUserStorageKey(employee.id, 'biometricUnlock'), '{');
  await renderApp({ phone });
  expect(await screen.findByText(LOCK_MESSAGE)).toBeOnTheScreen();
});

test('signs out from the lock screen', async () => {
  await renderApp({ phone });
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});

test('launches without a lock once it is switched off in Profile', async () => {
  await openTab('Profile');
  await toggleSwitch('Unlock with Face ID');
  await screen.findByRole('switch', { checked: false });
  await renderApp({ phone });
  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});
