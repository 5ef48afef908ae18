import { DAY_MS, HOUR_MS } from '@larkshift/domain/time/durations';

import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore';
import { createCallerContext } from '../../../dev/fixtures/context';
import { createTestCompany, createTestEmployee } from '../../../dev/fixtures/records';
import { getFile, putFile } from '../../../functions/src/files';
import { handlePutFile } from '../../../functions/src/files/handlePutFile';
import {
  saveMessageWithAttachment,
  saveRequestWithAttachment,
} from '../../support/attachmentRecords';
import { createRandomPdfContent } from '../../support/fileFixtures';
import { runCallable } from '../../support/serverRecords';

let employee;

beforeEach(async () => {
  employee = await createTestEmployee(await createTestCompany());
});

function callPutFile(content) {
  return runCallable(putFile, employee, { base64: content.toString('base64') });
}

test('a 10 MB file round-trips byte for byte', async () => {
  const content = createRandomPdfContent(10_485_760);
  const { url } = await callPutFile(content);
  const { id } = await saveMessageWithAttachment(employee, url);
  const file = await runCallable(getFile, employee, { collectionName: 'messages', recordId: id });
  expect(Buffer.from(file.base64, 'base64').equals(content)).toBe(true);
});

test.each([
  ['10 MB and one byte', 'file_too_large', () => createRandomPdfContent(10_485_761)],
  ['an empty file', 'file_empty', () => Buffer.alloc(0)],
  ['a renamed text file', 'file_type_unsupported', () => Buffer.from('Dear HR')],
])('refuses %s as %s', async (_description, code, createContent) => {
  await expect(callPutFile(createContent())).rejects.toMatchObject({ details: { code } });
});

test('refuses content that is not base64', async () => {
  await expect(runCallable(putFile, employee, { base64: 'JVBERi0*' })).rejects.toMatchObject({
    details: { code: 'invalid_input' },
  });
});

test('refuses the 21st upload within a minute', async () => {
  await Promise.all(Array.from({ length: 20 }, () => callPutFile(createRandomPdfContent())));
  await expect(callPutFile(createRandomPdfContent())).rejects.toMatchObject({
    details: { code: 'rate_limited' },
  });
});

describe('the cleanup during an upload', () => {
  let fileStore;

  beforeEach(() => {
    fileStore = createMemoryFileStore();
  });

  async function uploadAt(ageMs) {
    const context = { ...createCallerContext(employee, Date.now() - ageMs), fileStore };
    const base64 = createRandomPdfContent().toString('base64');
    return (await handlePutFile(context, { base64 })).url;
  }

  test('deletes an unreferenced upload that is over a day old', async () => {
    const url = await uploadAt(25 * HOUR_MS);
    await uploadAt(0);
    expect(fileStore.files.has(url)).toBe(false);
  });

  test('keeps an unreferenced upload that is under a day old', async () => {
    const url = await uploadAt(23 * HOUR_MS);
    await uploadAt(0);
    expect(fileStore.files.has(url)).toBe(true);
  });

  test.each([
    ['request', saveRequestWithAttachment],
    ['message', saveMessageWithAttachment],
  ])('keeps an old upload that a %s refers to', async (_name, saveReferringRecord) => {
    const url = await uploadAt(2 * DAY_MS);
    await saveReferringRecord(employee, url);
    await uploadAt(0);
    expect(fileStore.files.has(url)).toBe(true);
  });

  test('checks a referenced upload only once', async () => {
    await saveMessageWithAttachment(employee, await uploadAt(2 * DAY_MS));
    const newUrl = await uploadAt(0);
    const filter = { uploadedBy: employee.id, uploadedBefore: Infinity, limit: 10 };
    expect(await fileStore.listTemporary(filter)).toEqual([newUrl]);
  });
});
