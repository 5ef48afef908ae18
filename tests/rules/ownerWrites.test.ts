import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { NEW_MESSAGE, NEW_REQUEST, OWNED_FIELDS } from './newRecords';
import { createRulesEnvironment } from './rulesEnvironment';

const PAST_INSTANT = new Date('2026-01-05T09:00Z');

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment('demo-rules-writes');
});

afterAll(() => rules.cleanup());

describe('requests', () => {
  const INTERVAL = { start: PAST_INSTANT, end: PAST_INSTANT };
  const createRequest = (db, changes = {}) =>
    addDoc(collection(db, 'requests'), { ...NEW_REQUEST, ...changes });
  const buildCorrection = (breaks) => ({
    category: 'correction',
    correction: { ...INTERVAL, breaks },
  });

  test('only the owner creates a request', async () => {
    expect(await rules.listAllowedCallers(createRequest)).toEqual(['owner']);
  });

  test('the owner creates a correction with six breaks and an attachment', async () => {
    const attachment = {
      attachmentUrl: 'file-1',
      attachmentName: 'note.pdf',
      attachmentSizeBytes: 9,
    };
    const changes = { ...buildCorrection(Array(6).fill(INTERVAL)), ...attachment };
    await assertSucceeds(createRequest(rules.databases.owner, changes));
  });

  test.each([
    ['an approved status', { status: 'approved' }],
    ['the verified mark', { verified: true }],
    ["a colleague's employeeId", { employeeId: 'colleague' }],
    ['a day count', { days: 0 }],
    ['a filer', { filedBy: 'hr' }],
    ['another company', { companyId: 'other' }],
    ['a past createdAt', { createdAt: PAST_INSTANT }],
    ['an unknown category', { category: 'bonus' }],
    ['a date that does not exist', { endDate: '2027-02-30' }],
    ['a note over 1,000 characters', { note: 'x'.repeat(1001) }],
    ['a correction on a vacation', { correction: { ...INTERVAL, breaks: [] } }],
    ['seven breaks', buildCorrection(Array(7).fill(INTERVAL))],
    ['a break that is not an interval', buildCorrection([{ start: 'noon', end: 'one' }])],
    [
      'a path as attachmentUrl',
      { attachmentUrl: 'a/b', attachmentName: 'a', attachmentSizeBytes: 1 },
    ],
  ])('the owner cannot create a request with %s', async (_description, changes) => {
    await assertFails(createRequest(rules.databases.owner, changes));
  });

  test('only the owner cancels a pending request', async () => {
    const cancelRequest = async (db) => {
      await rules.seedDocuments({ 'requests/pending': NEW_REQUEST });
      await updateDoc(doc(db, 'requests/pending'), { status: 'cancelled' });
    };
    expect(await rules.listAllowedCallers(cancelRequest)).toEqual(['owner']);
  });

  test('nobody approves a request directly', async () => {
    await rules.seedDocuments({ 'requests/pending': NEW_REQUEST });
    const approveRequest = (db) => updateDoc(doc(db, 'requests/pending'), { status: 'approved' });
    expect(await rules.listAllowedCallers(approveRequest)).toEqual([]);
  });

  test('the owner cannot change another field while cancelling', async () => {
    await rules.seedDocuments({ 'requests/pending': NEW_REQUEST });
    const reference = doc(rules.databases.owner, 'requests/pending');
    await assertFails(updateDoc(reference, { status: 'cancelled', employeeId: 'colleague' }));
  });

  test.each(['approved', 'declined'])(
    'the owner cannot cancel a request that is %s',
    async (status) => {
      await rules.seedDocuments({ 'requests/decided': { ...NEW_REQUEST, status } });
      await assertFails(
        updateDoc(doc(rules.databases.owner, 'requests/decided'), { status: 'cancelled' }),
      );
    },
  );
});

describe('messages', () => {
  const sendMessage = (caller, changes = {}) =>
    addDoc(collection(rules.databases[caller], 'messages'), {
      ...NEW_MESSAGE,
      senderId: caller,
      senderName: caller,
      ...changes,
    });

  test('an employee writes in their own thread', async () => {
    await assertSucceeds(sendMessage('owner'));
  });

  test("HR writes in an employee's thread", async () => {
    await assertSucceeds(sendMessage('hr', { fromRole: 'hr' }));
  });

  test.each([
    ['a colleague', 'colleague', {}],
    ['the manager', 'manager', { fromRole: 'hr' }],
    ['deactivated HR', 'deactivatedHr', { fromRole: 'hr' }],
    ["another company's HR", 'otherCompanyHr', { fromRole: 'hr' }],
    [
      "another company's HR, naming their own company",
      'otherCompanyHr',
      { fromRole: 'hr', companyId: 'other' },
    ],
    ['HR posing as the employee', 'hr', {}],
  ])("%s cannot write in an employee's thread", async (_description, caller, changes) => {
    await assertFails(sendMessage(caller, changes));
  });

  test.each([
    ['the role of HR', { fromRole: 'hr' }],
    ["someone else's id", { senderId: 'hr' }],
    ["someone else's name", { senderName: 'hr' }],
    ['no content', { body: '' }],
    ['a body over 4,000 characters', { body: 'x'.repeat(4001) }],
    ['a past sentAt', { sentAt: PAST_INSTANT }],
    ['a readAt', { readAt: serverTimestamp() }],
  ])('an employee cannot send a message with %s', async (_description, changes) => {
    await assertFails(sendMessage('owner', changes));
  });
});

describe('notifications', () => {
  beforeEach(() =>
    rules.seedDocuments({ 'notifications/record': { ...OWNED_FIELDS, readAt: null } }),
  );

  test('only the owner marks a notification as read', async () => {
    const markRead = (db) =>
      updateDoc(doc(db, 'notifications/record'), { readAt: serverTimestamp() });
    expect(await rules.listAllowedCallers(markRead)).toEqual(['owner']);
  });

  test('the owner cannot backdate readAt', async () => {
    await assertFails(
      updateDoc(doc(rules.databases.owner, 'notifications/record'), { readAt: PAST_INSTANT }),
    );
  });
});

describe('deviceTokens', () => {
  const TOKEN = { ...OWNED_FIELDS, token: 'token', platform: 'ios' };

  test('only the owner registers a token', async () => {
    expect(
      await rules.listAllowedCallers((db) => addDoc(collection(db, 'deviceTokens'), TOKEN)),
    ).toEqual(['owner']);
  });

  test("a colleague cannot take over the owner's token", async () => {
    await rules.seedDocuments({ 'deviceTokens/record': TOKEN });
    const reference = doc(rules.databases.colleague, 'deviceTokens/record');
    await assertFails(setDoc(reference, { ...TOKEN, employeeId: 'colleague' }));
  });

  test('only the owner deletes a token', async () => {
    const deleteToken = async (db) => {
      await rules.seedDocuments({ 'deviceTokens/record': TOKEN });
      await deleteDoc(doc(db, 'deviceTokens/record'));
    };
    expect(await rules.listAllowedCallers(deleteToken)).toEqual(['owner']);
  });
});
