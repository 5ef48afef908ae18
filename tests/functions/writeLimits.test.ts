import { NO_ATTACHMENT } from '@larkshift/domain/files/storedFile';
import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { deleteApp } from 'firebase/app';

import { sendMessage } from '@/services/messages.service';
import { createRequest } from '@/services/requests.service';

import { createTestContext } from '../../dev/fixtures/context';
import { createTestMessage } from '../../dev/fixtures/messages';
import { buildTestDraft, cancelTestRequest, writeTestRequest } from '../../dev/fixtures/requests';
import { updateEmployee } from '../../functions/src/employees';
import { handleMessageWritten } from '../../functions/src/messages/handleMessageWritten';
import { handleRequestWrite } from '../../functions/src/requests/handleRequestWrite';
import { connectAsEmployee } from '../support/connectAsEmployee';
import { createTestTeam } from '../support/createTestTeam';
import { readRecord, runCallable } from '../support/serverRecords';

const DRAFT = buildTestDraft({ category: 'sick', startDate: '2027-03-15' });

let hr, manager, employee;

beforeEach(async () => {
  ({ hr, manager, employee } = await createTestTeam());
});

const REQUESTS = {
  name: 'requests',
  maxCount: 100,
  blockField: 'requestBlockEndsAt',
  storeRecord: (author, at) => writeTestRequest(author, DRAFT, at),
  handleWrite: handleRequestWrite,
  sendFromApp: (backend, author) => createRequest(backend, author, DRAFT),
};

const MESSAGES = {
  name: 'messages',
  maxCount: 200,
  blockField: 'messageBlockEndsAt',
  storeRecord: async (author, sentAt) => (await createTestMessage(author, { sentAt })).id,
  handleWrite: handleMessageWritten,
  sendFromApp: (backend, author) =>
    sendMessage(backend, author, { ...NO_ATTACHMENT, employeeId: author.id, body: 'Hello' }),
};

/** Stores `count` records, runs the trigger of the last one, and returns its id. */
async function sendBurst({ storeRecord, handleWrite }, count, at = Date.now()) {
  const ids = await Promise.all(Array.from({ length: count }, () => storeRecord(employee, at)));
  await handleWrite(createTestContext(at), ids.at(-1));
  return ids.at(-1);
}

/** Sends one more record through the security rules. Returns "sent", or the code of the refusal. */
async function sendNextRecord({ sendFromApp }, author = employee) {
  const db = connectAsEmployee(author);
  try {
    await sendFromApp({ db }, author);
    return 'sent';
  } catch (error) {
    return error.violation?.code ?? error.code;
  } finally {
    await deleteApp(db.app);
  }
}

describe.each([REQUESTS, MESSAGES])('the limit of $maxCount $name in ten minutes', (limit) => {
  const { maxCount } = limit;

  test('allows the last record within it', async () => {
    await sendBurst(limit, maxCount - 1);
    expect(await sendNextRecord(limit)).toBe('sent');
  });

  test('refuses the next record, with its cause', async () => {
    await sendBurst(limit, maxCount);
    expect(await sendNextRecord(limit)).toBe('write_limit_reached');
  });

  test('does not count records that are ten minutes old', async () => {
    await sendBurst(limit, maxCount - 1, Date.now() - 10 * MINUTE_MS);
    await sendBurst(limit, 1);
    expect(await sendNextRecord(limit)).toBe('sent');
  });

  test('blocks for ten minutes, however many triggers follow', async () => {
    await sendBurst(limit, maxCount, Date.parse('2026-11-02T10:00Z'));
    await sendBurst(limit, 1, Date.parse('2026-11-02T10:05Z'));
    expect((await readRecord('employees', employee.id))[limit.blockField]).toBe(
      Date.parse('2026-11-02T10:10Z'),
    );
  });

  test("survives HR's edit of the author", async () => {
    await sendBurst(limit, maxCount);
    const input = { employeeId: employee.id, changes: { position: 'Buyer' } };
    await runCallable(updateEmployee, hr, input);
    expect(await sendNextRecord(limit)).toBe('write_limit_reached');
  });

  test('does not block a colleague', async () => {
    await sendBurst(limit, maxCount);
    expect(await sendNextRecord(limit, manager)).toBe('sent');
  });
});

test('a request that was stored beyond the limit is still verified', async () => {
  const requestId = await sendBurst(REQUESTS, 101);
  expect((await readRecord('requests', requestId)).verified).toBe(true);
});

test('requests that are cancelled before their trigger runs count', async () => {
  await sendBurst(REQUESTS, 99);
  const requestId = await writeTestRequest(employee, DRAFT);
  await cancelTestRequest(requestId);
  await handleRequestWrite(createTestContext(), requestId);
  expect(await sendNextRecord(REQUESTS)).toBe('write_limit_reached');
});

test("HR's messages in a thread do not count against its employee", async () => {
  const storeRecord = async () => (await createTestMessage(hr, { employeeId: employee.id })).id;
  await sendBurst({ ...MESSAGES, storeRecord }, 200);
  await sendBurst(MESSAGES, 1);
  expect(await sendNextRecord(MESSAGES)).toBe('sent');
});

test('a denial with another cause is not reported as the limit', async () => {
  const renamedEmployee = { ...employee, fullName: 'Former Name' };
  expect(await sendNextRecord(MESSAGES, renamedEmployee)).toBe('permission-denied');
});
