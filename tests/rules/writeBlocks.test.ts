import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDoc, collection, doc, updateDoc } from 'firebase/firestore';

import { NEW_MESSAGE, NEW_REQUEST } from './newRecords';
import { createRulesEnvironment, EMPLOYEES } from './rulesEnvironment';

const PAST_INSTANT = new Date('2026-01-05T09:00Z');
const FUTURE_INSTANT = new Date('2099-01-05T09:00Z');

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment('demo-rules-blocks');
});

afterAll(() => rules.cleanup());

function seedOwner(fields) {
  const owner = { ...EMPLOYEES.owner, fullName: 'owner', ...fields };
  return rules.seedDocuments({ 'employees/owner': owner });
}

describe.each([
  ['requests', NEW_REQUEST, 'requestBlockEndsAt', 'messageBlockEndsAt'],
  ['messages', NEW_MESSAGE, 'messageBlockEndsAt', 'requestBlockEndsAt'],
])('a new record in %s', (collectionName, record, blockField, otherBlockField) => {
  const createRecord = () => addDoc(collection(rules.databases.owner, collectionName), record);

  test('is denied while its author is blocked', async () => {
    await seedOwner({ [blockField]: FUTURE_INSTANT });
    await assertFails(createRecord());
  });

  test.each([
    ['after the block has ended', { [blockField]: PAST_INSTANT }],
    ['when the author was never blocked', { [blockField]: null }],
    ['when the employee record lacks the field', {}],
    ['while only the other collection is blocked', { [otherBlockField]: FUTURE_INSTANT }],
  ])('is allowed %s', async (_description, fields) => {
    await seedOwner(fields);
    await assertSucceeds(createRecord());
  });
});

describe('a blocked employee', () => {
  beforeEach(() =>
    seedOwner({ requestBlockEndsAt: FUTURE_INSTANT, messageBlockEndsAt: FUTURE_INSTANT }),
  );

  test('still cancels a pending request', async () => {
    await rules.seedDocuments({ 'requests/pending': NEW_REQUEST });
    const reference = doc(rules.databases.owner, 'requests/pending');
    await assertSucceeds(updateDoc(reference, { status: 'cancelled' }));
  });

  test("still receives HR's messages", async () => {
    const message = { ...NEW_MESSAGE, senderId: 'hr', senderName: 'hr', fromRole: 'hr' };
    await assertSucceeds(addDoc(collection(rules.databases.hr, 'messages'), message));
  });

  test('cannot remove the block', async () => {
    const reference = doc(rules.databases.owner, 'employees/owner');
    await assertFails(updateDoc(reference, { requestBlockEndsAt: null }));
  });
});
