import { DAY_MS } from '@larkshift/domain/time/durations';

import { createMemoryFileStore } from '../../../dev/fakes/createMemoryFileStore';
import { createCallerContext } from '../../../dev/fixtures/context';
import { createTestCompany, createTestEmployee } from '../../../dev/fixtures/records';
import { handleUploadDocument } from '../../../functions/src/documents/handleUploadDocument';
import { handleWithdrawDocument } from '../../../functions/src/documents/handleWithdrawDocument';
import { createTestTeam } from '../../support/createTestTeam';
import { createRandomPdfContent } from '../../support/fileFixtures';
import { findRecords, readRecord } from '../../support/serverRecords';

const NO_WRITES = { documents: 0, notifications: 0, auditLog: 0, files: 0 };
const ONE_UPLOAD = { documents: 1, notifications: 1, auditLog: 1, files: 1 };

let company, hr, employee, fileStore, base64;

beforeEach(async () => {
  ({ company, hr, employee } = await createTestTeam());
  fileStore = createMemoryFileStore();
  base64 = createRandomPdfContent().toString('base64');
});

function uploadPayslip({ caller = hr, now = Date.now(), ...overrides } = {}) {
  const draft = { employeeId: employee.id, type: 'payslip', title: 'May', period: '2026-05' };
  const context = { ...createCallerContext(caller, now), fileStore };
  return handleUploadDocument(context, { ...draft, base64, ...overrides });
}

function withdrawDocument({ documentId }, caller = hr) {
  return handleWithdrawDocument({ ...createCallerContext(caller), fileStore }, { documentId });
}

async function countWrites() {
  const counts = { files: fileStore.files.size };
  for (const collectionName of ['documents', 'notifications', 'auditLog']) {
    counts[collectionName] = (await findRecords(collectionName, { companyId: company.id })).length;
  }
  return counts;
}

async function createForeignHr() {
  return createTestEmployee(await createTestCompany(), { role: 'hr' });
}

describe('uploadDocument', () => {
  test('stores an unopened document with the detected type and size', async () => {
    const { documentId } = await uploadPayslip();
    expect(await readRecord('documents', documentId)).toMatchObject({
      employeeId: employee.id,
      employeeName: 'Lucía Moreno',
      mimeType: 'application/pdf',
      sizeBytes: 64,
      openedAt: null,
    });
  });

  test('notifies the employee', async () => {
    const { documentId } = await uploadPayslip();
    expect(await findRecords('notifications', { employeeId: employee.id })).toMatchObject([
      { content: { type: 'document_added', documentId, title: 'May' } },
    ]);
  });

  test('indexes a document without a period under the month of its upload', async () => {
    const now = Date.parse('2026-10-31T23:30Z');
    const { documentId } = await uploadPayslip({ type: 'contract', period: null, now });
    expect((await readRecord('documents', documentId)).searchText).toContain('2026-11');
  });

  test('adds nothing on a retry, even under another title', async () => {
    await uploadPayslip();
    expect(await uploadPayslip({ title: 'Nómina de mayo' })).toMatchObject({ isNew: false });
    expect(await countWrites()).toEqual(ONE_UPLOAD);
  });

  test('stores one document when two identical calls race', async () => {
    await Promise.all([uploadPayslip(), uploadPayslip()]);
    expect(await countWrites()).toEqual(ONE_UPLOAD);
  });

  test('accepts a second, different payslip for the same month', async () => {
    await uploadPayslip();
    const result = await uploadPayslip({ base64: createRandomPdfContent().toString('base64') });
    expect(result.isNew).toBe(true);
  });

  test('sends the same file to a second employee', async () => {
    await uploadPayslip();
    expect((await uploadPayslip({ employeeId: hr.id })).isNew).toBe(true);
  });

  test("refuses another company's employee and writes nothing", async () => {
    await expect(uploadPayslip({ employeeId: (await createForeignHr()).id })).rejects.toMatchObject(
      {
        violation: { code: 'not_found' },
      },
    );
    expect(await countWrites()).toEqual(NO_WRITES);
  });

  test('refuses a renamed text file and writes nothing', async () => {
    await expect(uploadPayslip({ base64: btoa('Dear HR') })).rejects.toMatchObject({
      violation: { code: 'file_type_unsupported' },
    });
    expect(await countWrites()).toEqual(NO_WRITES);
  });

  test('leaves no record when storing the file fails', async () => {
    fileStore.put = () => Promise.reject(new Error('Interrupted'));
    await expect(uploadPayslip()).rejects.toThrow('Interrupted');
    expect(await countWrites()).toEqual(NO_WRITES);
  });

  test('keeps the file of a document whose upload was interrupted after the commit', async () => {
    const { documentId } = await uploadPayslip({ now: Date.now() - 2 * DAY_MS });
    const { fileUrl } = await readRecord('documents', documentId);
    await fileStore.setTemporary(fileUrl, true);
    await uploadPayslip({ period: '2026-06' });
    expect(fileStore.files.has(fileUrl)).toBe(true);
  });
});

describe('withdrawDocument', () => {
  test('deletes the document, its file and its notification', async () => {
    await withdrawDocument(await uploadPayslip());
    expect(await countWrites()).toEqual({ ...NO_WRITES, auditLog: 2 });
  });

  test('logs who withdrew what', async () => {
    await withdrawDocument(await uploadPayslip());
    const filter = { companyId: company.id, action: 'document_withdrawn' };
    expect(await findRecords('auditLog', filter)).toMatchObject([
      { actorName: 'Elena Ruiz', subjectName: 'Lucía Moreno', before: { month: '2026-05' } },
    ]);
  });

  test("refuses another company's HR and changes nothing", async () => {
    const upload = await uploadPayslip();
    await expect(withdrawDocument(upload, await createForeignHr())).rejects.toMatchObject({
      violation: { code: 'not_found' },
    });
    expect(await countWrites()).toEqual(ONE_UPLOAD);
  });

  test('leaves the file to the cleanup when its deletion fails', async () => {
    const upload = await uploadPayslip({ now: Date.now() - 2 * DAY_MS });
    jest.spyOn(fileStore, 'delete').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(withdrawDocument(upload)).rejects.toThrow('Interrupted');
    await uploadPayslip({ period: '2026-06' });
    expect(fileStore.files.size).toBe(1);
  });

  test('allows the same file to be uploaded again', async () => {
    await withdrawDocument(await uploadPayslip());
    expect((await uploadPayslip()).isNew).toBe(true);
  });
});
