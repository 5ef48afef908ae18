import { createTestContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../../dev/fixtures/records';
import {
  importEmployees,
  markInvitesSent,
  previewEmployeeImport,
} from '../../../functions/src/employeeImport';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

let company;
let hr;
let csv;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' });
  csv = [
    'Name;Email;Employee ID;Manager',
    `Ana Gil;${createRandomId()}@example.com;0042;0009`,
    `Leo Paz;${createRandomId()}@example.com;0009;`,
  ].join('\n');
});

function previewFile(text = csv) {
  return runCallable(previewEmployeeImport, hr, { base64: Buffer.from(text).toString('base64') });
}

async function importBatches(batches) {
  for (const people of batches) await runCallable(importEmployees, hr, { people });
}

async function findPeople() {
  const people = await findRecords('employees', { companyId: company.id });
  return people.sort((first, second) => first.fullName.localeCompare(second.fullName));
}

test('creates nobody during the preview', async () => {
  await previewFile();
  expect(await findPeople()).toHaveLength(1);
});

test('creates a report and their manager from a later row, with invites to send', async () => {
  await importBatches((await previewFile()).batches);
  const [ana, , leo] = await findPeople();
  expect([ana, leo]).toMatchObject([
    { employeeNo: '0042', managerId: leo.id, managerName: 'Leo Paz', hasUnsentInvite: true },
    { employeeNo: '0009', role: 'manager', reportIds: [ana.id], hasUnsentInvite: true },
  ]);
});

test('creates nobody twice when the batches are sent again', async () => {
  const { batches } = await previewFile();
  await importBatches([...batches, ...batches]);
  expect(await findPeople()).toHaveLength(3);
});

test('creates one account when two imports of a row run at once', async () => {
  const [people] = (await previewFile()).batches;
  await Promise.all([importBatches([people]), importBatches([people])]);
  expect(await findPeople()).toHaveLength(2);
});

test('previews only the rest after an interrupted import', async () => {
  await importBatches((await previewFile()).batches.slice(0, 1));
  expect(await previewFile()).toMatchObject({
    existingCount: 1,
    batches: [[{ fullName: 'Ana Gil' }]],
  });
});

test('reports an address that belongs to another company', async () => {
  const outsider = await createTestEmployee(await createTestCompany());
  const { problems } = await previewFile(`${csv}\nEva Sol;${outsider.email};0100;`);
  expect(problems).toMatchObject([{ code: 'email_in_use', rowNumber: 4, columnName: 'Email' }]);
});

test('reports an address whose unused account no invite created', async () => {
  const email = `${createRandomId()}@example.com`;
  await createTestContext().auth.createUser({ email });
  const { problems } = await previewFile(`${csv}\nEva Sol;${email};0100;`);
  expect(problems).toMatchObject([{ code: 'email_in_use', rowNumber: 4 }]);
});

test('accepts an address whose account an interrupted invite left without a record', async () => {
  const email = `${createRandomId()}@example.com`;
  await createTestContext().auth.createUser({ uid: `invite-${createRandomId()}`, email });
  expect((await previewFile(`${csv}\nEva Sol;${email};0100;`)).problems).toEqual([]);
});

test.each([
  ['center', async (other) => ({ defaultCenterId: (await createTestCenter(other)).id })],
  [
    'manager',
    async (other) => ({ managerEmail: (await createTestEmployee(other, { role: 'hr' })).email }),
  ],
])("creates none of a batch that names another company's %s", async (_name, buildFields) => {
  const [leo, ana] = (await previewFile()).batches.flat();
  const foreignFields = await buildFields(await createTestCompany());
  const people = [leo, { ...ana, managerEmail: null, ...foreignFields }];
  await expect(importBatches([people])).rejects.toThrow('not_found');
  expect(await findPeople()).toHaveLength(1);
});

test("marks no invite as sent when one id is another company's", async () => {
  const invitee = await createTestEmployee(company, { hasUnsentInvite: true });
  const outsider = await createTestEmployee(await createTestCompany(), { hasUnsentInvite: true });
  const employeeIds = [invitee.id, outsider.id];
  await expect(runCallable(markInvitesSent, hr, { employeeIds })).rejects.toThrow('not_found');
  const records = await Promise.all(employeeIds.map((id) => readRecord('employees', id)));
  expect(records).toMatchObject([{ hasUnsentInvite: true }, { hasUnsentInvite: true }]);
});
