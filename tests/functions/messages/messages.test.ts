import { createTestContext } from '../../../dev/fixtures/context';
import { createTestMessage } from '../../../dev/fixtures/messages';
import { createTestCompany, createTestEmployee } from '../../../dev/fixtures/records';
import { getCollection } from '../../../functions/src/core/collections';
import { markMessagesRead } from '../../../functions/src/messages';
import { handleMessageWritten } from '../../../functions/src/messages/handleMessageWritten';
import { createTestTeam } from '../../support/createTestTeam';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const SENT_AT = Date.UTC(2026, 10, 2, 9);

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

function runTrigger(message, now = SENT_AT) {
  return handleMessageWritten(createTestContext(now), message.id);
}

function writeMessage(sender, overrides) {
  return createTestMessage(sender, { employeeId: employee.id, sentAt: SENT_AT, ...overrides });
}

async function sendMessage(sender, overrides) {
  const message = await writeMessage(sender, overrides);
  await runTrigger(message);
  return message;
}

function markRead(caller, lastSentAt = SENT_AT) {
  return runCallable(markMessagesRead, caller, { employeeId: employee.id, lastSentAt });
}

function readThread() {
  return readRecord('messageThreads', employee.id);
}

function listNotifications() {
  return findRecords('notifications', { companyId: company.id });
}

describe('the trigger', () => {
  test('summarizes the latest message whatever the order of delivery', async () => {
    const question = await writeMessage(employee, { body: 'Question' });
    await sendMessage(hr, { body: 'First line\n second line', sentAt: SENT_AT + 1 });
    await runTrigger(question);
    expect(await readThread()).toMatchObject({
      employeeName: 'Lucía Moreno',
      lastMessagePreview: 'First line second line',
      lastMessageFromRole: 'hr',
      employeeUnreadCount: 1,
      hrUnreadCount: 1,
    });
  });

  test('previews the file name of a message without text', async () => {
    const attachment = { attachmentUrl: 'a', attachmentName: 'form.pdf', attachmentSizeBytes: 1 };
    await sendMessage(employee, { body: '', ...attachment });
    expect((await readThread()).lastMessagePreview).toBe('form.pdf');
  });

  test('shortens a preview without splitting a character', async () => {
    await sendMessage(employee, { body: `a${'😀'.repeat(200)}` });
    expect((await readThread()).lastMessagePreview).toBe(`a${'😀'.repeat(119)}`);
  });

  test("notifies only the active HR administrators of the employee's company", async () => {
    await createTestEmployee(company, { role: 'hr', active: false });
    await createTestEmployee(await createTestCompany(), { role: 'hr' });
    await sendMessage(employee);
    expect(await listNotifications()).toMatchObject([{ employeeId: hr.id }]);
  });

  test("notifies the employee of HR's message", async () => {
    await sendMessage(hr);
    expect(await listNotifications()).toMatchObject([
      { employeeId: employee.id, content: { type: 'message_received', senderName: 'Elena Ruiz' } },
    ]);
  });

  test('does not notify an HR administrator of their own message', async () => {
    await sendMessage(hr, { employeeId: hr.id });
    expect(await listNotifications()).toEqual([]);
  });

  test('leaves the notification unchanged when it runs again', async () => {
    const message = await sendMessage(employee);
    await runTrigger(message, SENT_AT + 5000);
    expect(await listNotifications()).toMatchObject([{ createdAt: SENT_AT }]);
  });

  test('sends one notification when it runs twice at once', async () => {
    const message = await writeMessage(employee);
    await Promise.all([runTrigger(message), runTrigger(message)]);
    expect(await listNotifications()).toHaveLength(1);
  });

  test('writes a valid notification for a message id of the maximum length', async () => {
    await sendMessage(employee, { id: employee.id.padEnd(200, 'x') });
    expect(await listNotifications()).toHaveLength(1);
  });
});

describe('markMessagesRead', () => {
  test("clears only the caller's side of the thread", async () => {
    await sendMessage(employee);
    await sendMessage(hr);
    await markRead(hr);
    expect(await readThread()).toMatchObject({ hrUnreadCount: 0, employeeUnreadCount: 1 });
  });

  test('leaves a message unread that is newer than lastSentAt', async () => {
    await sendMessage(hr);
    const newerMessage = await sendMessage(hr, { sentAt: SENT_AT + 1 });
    await markRead(employee);
    expect(await findRecords('messages', { employeeId: employee.id, readAt: null })).toEqual([
      newerMessage,
    ]);
  });

  test('keeps the first readAt when it is repeated', async () => {
    const message = await sendMessage(hr, { readAt: SENT_AT + 1000 });
    await markRead(employee);
    expect((await readRecord('messages', message.id)).readAt).toBe(SENT_AT + 1000);
  });

  test('writes the summary when it runs before the trigger', async () => {
    const message = await writeMessage(hr, { body: 'Early' });
    await markRead(employee);
    await runTrigger(message);
    expect(await readThread()).toMatchObject({
      lastMessagePreview: 'Early',
      employeeUnreadCount: 0,
    });
  });

  test('leaves nothing unread when it runs together with the trigger', async () => {
    const message = await writeMessage(hr);
    await Promise.all([runTrigger(message), markRead(employee)]);
    expect((await readThread()).employeeUnreadCount).toBe(0);
  });

  test('marks more messages than one batch holds', async () => {
    const message = await writeMessage(hr);
    const { db } = createTestContext();
    const batch = db.batch();
    for (let index = 0; index < 210; index += 1) {
      batch.set(getCollection(db, 'messages').doc(), message);
    }
    await batch.commit();
    await markRead(employee);
    expect((await readThread()).employeeUnreadCount).toBe(0);
  });

  test.each([
    ['a colleague', 'forbidden', () => createTestEmployee(company)],
    ['the manager', 'forbidden', () => manager],
    [
      "another company's HR",
      'not_found',
      async () => createTestEmployee(await createTestCompany(), { role: 'hr' }),
    ],
  ])('refuses %s with %s and writes nothing', async (_description, code, getCaller) => {
    const message = await sendMessage(employee);
    await expect(markRead(await getCaller())).rejects.toMatchObject({ details: { code } });
    expect(await readRecord('messages', message.id)).toEqual(message);
  });
});
