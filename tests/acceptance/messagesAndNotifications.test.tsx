import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createPushGateway } from '@/adapters/createPushGateway';

import { createTestMessage } from '../../dev/fixtures/messages';
import {
  createRandomId,
  createTestCompany,
  createTestEmployee,
  saveRecord,
} from '../../dev/fixtures/records';
import { createTestPhone, signInAs } from '../support/renderApp';
import { findRecords } from '../support/serverRecords';
import {
  enterText,
  openPath,
  openTab,
  pressButton,
  selectOption,
  setOnline,
} from '../support/userActions';

const SHIFT_CHANGE = { type: 'shifts_changed', change: 'added', startDate: '2027-01-11' };

let company;
let employee;
let hr;

beforeEach(async () => {
  company = await createTestCompany();
  employee = await createTestEmployee(company);
  hr = await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' });
});

function createNotification(content = SHIFT_CHANGE) {
  const fields = { companyId: company.id, employeeId: employee.id, content, readAt: null };
  return saveRecord('notifications', { id: createRandomId(), createdAt: Date.now(), ...fields });
}

function listMessages() {
  return findRecords('messages', { companyId: company.id });
}

/** Jest computes no layout, so this reports the sizes that the list would measure. */
function scrollConversation({ contentHeight, offset }) {
  const list = screen.getByLabelText('Conversation');
  const viewport = { width: 390, height: 600 };
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: viewport,
    },
  });
  fireEvent(list, 'contentSizeChange', 390, contentHeight);
}

describe('messages', () => {
  test('shows a message as sending on a stalled connection, then as sent', async () => {
    const { backend } = await signInAs(company, employee);
    await pressButton('Messages');
    await screen.findByText('No messages yet.');
    await disableNetwork(backend.db);
    await enterText('Message HR', ' Is Friday a holiday? ');
    await pressButton('Send');
    await screen.findByText('Sending…');
    await enableNetwork(backend.db);
    await screen.findByText(/· Sent$/);
    expect(await listMessages()).toMatchObject([
      { body: 'Is Friday a holiday?', fromRole: 'employee', employeeId: employee.id },
    ]);
  });

  test('sends an attachment without text', async () => {
    const { phone } = await signInAs(company, employee);
    const file = { name: 'form.pdf', mimeType: 'application/pdf', base64: btoa('%PDF-1.7 form') };
    phone.filePicker.setNextFiles([file]);
    await pressButton('Messages');
    await pressButton('Attach a file');
    await pressButton('Choose a file');
    await pressButton('Send');
    expect(await screen.findByRole('button', { name: 'Open form.pdf' })).toBeOnTheScreen();
  });

  test('keeps a message that fails offline, and sends it on request after reconnecting', async () => {
    const { phone } = await signInAs(company, employee);
    await pressButton('Messages');
    await screen.findByText('No messages yet.');
    setOnline(phone, false);
    await enterText('Message HR', 'Keep this');
    await pressButton('Send');
    await screen.findByText(/^You are offline, so this wasn’t sent/);
    setOnline(phone, true);
    await screen.findByText('You’re back online. Send your message again.');
    await pressButton('Send');
    await screen.findByText(/· Sent$/);
    expect(await listMessages()).toMatchObject([{ body: 'Keep this' }]);
  });

  test('asks before the back button discards a draft', async () => {
    await signInAs(company, employee);
    await pressButton('Messages');
    await enterText('Message HR', 'Keep this');
    act(() => router.back());
    await pressButton('Stay');
    expect(screen.getByLabelText('Message HR')).toHaveDisplayValue('Keep this');
  });

  test("closes only the open sheet on Android's back button", async () => {
    await signInAs(company, employee);
    await pressButton('Messages');
    await pressButton('Attach a file');
    fireEvent(await screen.findByText('Choose a file'), 'requestClose');
    expect(screen.queryByText('Choose a file')).toBeNull();
    expect(screen.getByLabelText('Message HR')).toBeOnTheScreen();
  });

  test('loads the second page when the user scrolls to the oldest loaded message', async () => {
    const lastSentAt = Date.now();
    for (let number = 1; number <= 31; number += 1) {
      const sentAt = lastSentAt - (31 - number) * MINUTE_MS;
      await createTestMessage(employee, { body: `Message ${number}`, sentAt });
    }
    await signInAs(company, employee);
    await pressButton('Messages');
    await screen.findByText('Message 31');
    scrollConversation({ contentHeight: 2400, offset: 0 });
    await screen.findByText('Message 2');
    expect(screen.queryByText('Message 1')).toBeNull();

    scrollConversation({ contentHeight: 2400, offset: 1800 });
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('marks a thread read when HR opens it from the inbox', async () => {
    await signInAs(company, hr);
    await screen.findByRole('button', { name: 'Messages' });
    await createTestMessage(employee, { body: 'About my contract' });
    await pressButton('Messages, 1 unread');
    await pressButton(/^Lucía Moreno, 1 unread, About my contract/);
    await waitFor(async () =>
      expect(await listMessages()).toMatchObject([{ readAt: expect.any(Number) }]),
    );
  });

  test('lets HR start a thread', async () => {
    await signInAs(company, hr);
    await pressButton('Messages');
    await pressButton('New message');
    await selectOption(/^Lucía Moreno/);
    await enterText('Write a message', 'Welcome');
    await pressButton('Send');
    await screen.findByText(/· Sent$/);
    expect(await listMessages()).toMatchObject([{ fromRole: 'hr', employeeId: employee.id }]);
  });

  test("presents HR's message, and a tap opens the thread and clears the notification", async () => {
    const { phone } = await signInAs(company, employee);
    await createTestMessage(hr, { employeeId: employee.id, body: 'Your certificate is ready' });
    await waitFor(() =>
      expect(phone.localNotifications.presented).toMatchObject([
        { title: 'New message', body: 'Elena Ruiz wrote to you.' },
      ]),
    );
    phone.localNotifications.tapNotification(phone.localNotifications.presented[0].path);
    await screen.findByText('Your certificate is ready');
    await waitFor(async () =>
      expect(await findRecords('notifications', { employeeId: employee.id })).toMatchObject([
        { readAt: expect.any(Number) },
      ]),
    );
  });
});

describe('notifications', () => {
  test('opens the Shifts tab from the inbox and clears the count', async () => {
    await createNotification();
    await signInAs(company, employee);
    await pressButton('Notifications, 1 unread');
    await pressButton(/^Your shifts changed, Shifts were added, starting 11 Jan/);
    await screen.findByRole('heading', { name: 'Shifts' });
    await openTab('Clock');
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('marks all as read', async () => {
    await Promise.all([createNotification(), createNotification()]);
    await signInAs(company, employee);
    await pressButton('Notifications, 2 unread');
    await screen.findAllByLabelText(/Unread$/);
    await pressButton('Mark all as read');
    await waitFor(() => expect(screen.queryAllByLabelText(/Unread$/).length).toBe(0));
  });

  test('asks for permission only when the user presses the prompt', async () => {
    const phone = createTestPhone();
    phone.localNotifications.permission = 'undetermined';
    await signInAs(company, employee, { phone });
    openPath('/notifications');
    await screen.findByText('Turn on notifications');
    expect(phone.localNotifications.permission).toBe('undetermined');
    await pressButton(/^Turn on notifications/);
    await waitFor(() => expect(phone.localNotifications.permission).toBe('granted'));
  });

  test('the shipped gateway stores the token that the app registers', async () => {
    const { backend, pushGateway } = await signInAs(company, employee);
    await waitFor(() => expect(pushGateway.registeredTokens).toHaveLength(1));
    await createPushGateway(backend).register(pushGateway.registeredTokens[0]);
    expect(await findRecords('deviceTokens', { employeeId: employee.id })).toEqual(
      pushGateway.registeredTokens,
    );
  });

  test('the shipped gateway delivers each notification once across launches', async () => {
    const { backend } = await signInAs(company, employee);
    const deliveredIds = [];
    async function launchUntilDelivery() {
      const { id } = await createNotification();
      const unsubscribe = createPushGateway(backend).onMessage((notification) =>
        deliveredIds.push(notification.id),
      );
      await waitFor(() => expect(deliveredIds).toContain(id));
      unsubscribe();
      return id;
    }
    const createdIds = [await launchUntilDelivery(), await launchUntilDelivery()];
    expect(deliveredIds).toEqual(createdIds);
  });
});
