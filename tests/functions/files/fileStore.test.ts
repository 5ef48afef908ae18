import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore';
import { createTestContext } from '../../../dev/fixtures/context';
import { createRandomId } from '../../../dev/fixtures/records';
import { createFirestoreFileStore } from '../../../functions/src/files/createFirestoreFileStore';
import { createRandomPdfContent, PNG_BASE64 } from '../../support/fileFixtures';

const TEN_MEGABYTES = 10_485_760;

let store;
let uploadedBy;

beforeEach(() => {
  uploadedBy = createRandomId();
});

function putContent(content = createRandomPdfContent(), overrides = {}) {
  return store.put({ content, usage: 'attachment', uploadedBy, uploadedAt: 1000, ...overrides });
}

function listTemporary(filter = {}) {
  return store.listTemporary({ uploadedBy, uploadedBefore: 5000, limit: 10, ...filter });
}

describe.each([
  ['the Firestore store', () => createFirestoreFileStore(createTestContext().db)],
  ['the memory store', createMemoryFileStore],
])('%s', (_name, createStore) => {
  beforeEach(() => {
    store = createStore();
  });

  test.each([921_600, 921_601, TEN_MEGABYTES])('returns %d bytes unchanged', async (sizeBytes) => {
    const content = createRandomPdfContent(sizeBytes);
    const file = await store.get(await putContent(content));
    expect(file.content.equals(content)).toBe(true);
  });

  test('returns the uploader and the usage', async () => {
    const url = await putContent(undefined, { usage: 'document' });
    expect(await store.get(url)).toMatchObject({ uploadedBy, uploadedAt: 1000, usage: 'document' });
  });

  test.each([
    ['application/pdf', createRandomPdfContent()],
    ['image/png', Buffer.from(PNG_BASE64, 'base64')],
    ['image/jpeg', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ])('detects %s by content', async (mimeType, content) => {
    expect((await store.get(await putContent(content))).mimeType).toBe(mimeType);
  });

  test.each([
    ['10 MB and one byte', 'file_too_large', () => createRandomPdfContent(TEN_MEGABYTES + 1)],
    ['an empty file', 'file_empty', () => Buffer.alloc(0)],
    ['a text file', 'file_type_unsupported', () => Buffer.from('This is not a PDF')],
    ['a GIF', 'file_type_unsupported', () => Buffer.from('GIF89a000000')],
  ])('refuses %s as %s and stores nothing', async (_description, code, createContent) => {
    await expect(putContent(createContent())).rejects.toMatchObject({ violation: { code } });
    expect(await listTemporary()).toEqual([]);
  });

  test('returns null for a deleted file', async () => {
    const url = await putContent();
    await store.delete(url);
    expect(await store.get(url)).toBeNull();
  });

  test('ignores an unknown url in delete and setTemporary', async () => {
    await store.delete('unknown');
    await store.setTemporary('unknown', true);
    expect(await store.get('unknown')).toBeNull();
  });

  test("lists one uploader's temporary files before an instant, oldest first", async () => {
    const newerUrl = await putContent(undefined, { uploadedAt: 2000 });
    const olderUrl = await putContent(undefined, { uploadedAt: 1000 });
    await putContent(undefined, { uploadedAt: 5000 });
    await putContent(undefined, { uploadedBy: createRandomId() });
    await store.setTemporary(await putContent(), false);
    expect(await listTemporary()).toEqual([olderUrl, newerUrl]);
  });

  test('lists at most `limit` files', async () => {
    await putContent();
    await putContent();
    expect(await listTemporary({ limit: 1 })).toHaveLength(1);
  });
});

describe('the Firestore store after an interrupted upload', () => {
  let url;
  let chunks;

  beforeEach(async () => {
    const { db } = createTestContext();
    store = createFirestoreFileStore(db);
    url = await putContent(createRandomPdfContent(1_000_000));
    chunks = db.collection(`files/${url}/chunks`);
    await chunks.doc('1').delete();
  });

  test('returns no partial file', async () => {
    expect(await store.get(url)).toBeNull();
  });

  test('lets the cleanup delete the remaining chunks', async () => {
    const [temporaryUrl] = await listTemporary();
    await store.delete(temporaryUrl);
    expect((await chunks.get()).size).toBe(0);
  });
});
