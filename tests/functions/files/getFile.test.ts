import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore';
import { createCallerContext } from '../../../dev/fixtures/context';
import { createTestCompany, createTestEmployee } from '../../../dev/fixtures/records';
import { handleUploadDocument } from '../../../functions/src/documents/handleUploadDocument';
import { handleGetFile } from '../../../functions/src/files/handleGetFile';
import { handlePutFile } from '../../../functions/src/files/handlePutFile';
import {
  saveMessageWithAttachment,
  saveRequestWithAttachment,
} from '../../support/attachmentRecords';
import { createTestTeam } from '../../support/createTestTeam';
import { createRandomPdfContent } from '../../support/fileFixtures';
import { readRecord } from '../../support/serverRecords';

const NOT_FOUND = { violation: { code: 'not_found' } };
const fileStore = createMemoryFileStore();
const people = {};
let base64;

beforeAll(async () => {
  const { company, hr, manager, employee: owner } = await createTestTeam();
  Object.assign(people, { hr, manager, owner });
  people.otherManager = await createTestEmployee(company, { role: 'manager' });
  people.colleague = await createTestEmployee(company, { manager });
  people.foreignHr = await createTestEmployee(await createTestCompany(), { role: 'hr' });
});

beforeEach(() => {
  base64 = createRandomPdfContent().toString('base64');
});

function createContext(caller, now) {
  return { ...createCallerContext(caller, now), fileStore };
}

async function getContent(caller, collectionName, record, now) {
  const reference = { collectionName, recordId: record.id };
  return (await handleGetFile(createContext(caller, now), reference)).base64;
}

async function uploadAs(caller) {
  return (await handlePutFile(createContext(caller), { base64 })).url;
}

describe('a payslip', () => {
  let payslip;

  beforeEach(async () => {
    const draft = { employeeId: people.owner.id, type: 'payslip', title: 'May', period: '2026-05' };
    const { documentId } = await handleUploadDocument(createContext(people.hr), {
      ...draft,
      base64,
    });
    payslip = await readRecord('documents', documentId);
  });

  test.each(['owner', 'hr'])('opens for %s', async (name) => {
    expect(await getContent(people[name], 'documents', payslip)).toBe(base64);
  });

  describe.each(['colleague', 'manager', 'foreignHr'])('is refused to %s', (name) => {
    test('by its document id', async () => {
      await expect(getContent(people[name], 'documents', payslip)).rejects.toMatchObject(NOT_FOUND);
    });

    test('through a request of their own that cites its url', async () => {
      const request = await saveRequestWithAttachment(people[name], payslip.fileUrl);
      await expect(getContent(people[name], 'requests', request)).rejects.toMatchObject(NOT_FOUND);
    });

    test('through a message of their own that cites its url', async () => {
      const message = await saveMessageWithAttachment(people[name], payslip.fileUrl);
      await expect(getContent(people[name], 'messages', message)).rejects.toMatchObject(NOT_FOUND);
    });
  });

  test('is refused to its uploader, who has left HR and cites its url', async () => {
    const formerHr = { ...people.hr, role: 'employee' };
    const message = await saveMessageWithAttachment(formerHr, payslip.fileUrl);
    await expect(getContent(formerHr, 'messages', message)).rejects.toMatchObject(NOT_FOUND);
  });

  test('records when its owner first opened it', async () => {
    await getContent(people.owner, 'documents', payslip, 1000);
    await getContent(people.owner, 'documents', payslip, 2000);
    expect((await readRecord('documents', payslip.id)).openedAt).toBe(1000);
  });

  test('stays unopened when HR views it', async () => {
    await getContent(people.hr, 'documents', payslip);
    expect((await readRecord('documents', payslip.id)).openedAt).toBeNull();
  });
});

describe("a request's attachment", () => {
  async function saveOwnerRequest(category) {
    return saveRequestWithAttachment(people.owner, await uploadAs(people.owner), { category });
  }

  test.each([
    ['training', 'owner'],
    ['training', 'manager'],
    ['training', 'hr'],
    ['sick', 'owner'],
    ['sick', 'hr'],
  ])('of category %s opens for %s', async (category, name) => {
    const request = await saveOwnerRequest(category);
    expect(await getContent(people[name], 'requests', request)).toBe(base64);
  });

  test.each([
    ['sick', 'manager'],
    ['training', 'otherManager'],
    ['training', 'colleague'],
    ['training', 'foreignHr'],
  ])('of category %s is refused to %s', async (category, name) => {
    const request = await saveOwnerRequest(category);
    await expect(getContent(people[name], 'requests', request)).rejects.toMatchObject(NOT_FOUND);
  });

  test("is refused to a manager who cites a sick note's url in their own request", async () => {
    const { attachmentUrl } = await saveOwnerRequest('sick');
    const request = await saveRequestWithAttachment(people.manager, attachmentUrl);
    await expect(getContent(people.manager, 'requests', request)).rejects.toMatchObject(NOT_FOUND);
  });

  test('opens for the owner when HR filed the request', async () => {
    const url = await uploadAs(people.hr);
    const request = await saveRequestWithAttachment(people.owner, url, { filedBy: people.hr.id });
    expect(await getContent(people.owner, 'requests', request)).toBe(base64);
  });
});

describe("a message's attachment", () => {
  test('from HR opens for the employee', async () => {
    const url = await uploadAs(people.hr);
    const message = await saveMessageWithAttachment(people.owner, url, people.hr);
    expect(await getContent(people.owner, 'messages', message)).toBe(base64);
  });

  test.each(['manager', 'colleague', 'foreignHr'])('is refused to %s', async (name) => {
    const message = await saveMessageWithAttachment(people.owner, await uploadAs(people.owner));
    await expect(getContent(people[name], 'messages', message)).rejects.toMatchObject(NOT_FOUND);
  });
});
