import {
  createRandomId,
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../../dev/fixtures/records';
import * as companyCallables from '../../../functions/src/company';
import * as employeeCallables from '../../../functions/src/employees';
import { buildInvite, findAccount } from '../../support/employeeAccounts';
import { findRecords, runCallable } from '../../support/serverRecords';

const CALLABLES = { ...companyCallables, ...employeeCallables };
const UNUSED_EMAIL = `${createRandomId()}@example.com`;

let hr;
let foreignHr;
const foreignIds = {};

beforeAll(async () => {
  hr = await createTestEmployee(await createTestCompany(), { role: 'hr' });
  const foreignCompany = await createTestCompany();
  foreignHr = await createTestEmployee(foreignCompany, { role: 'hr' });
  foreignIds.person = (await createTestEmployee(foreignCompany, { role: 'manager' })).id;
  foreignIds.center = (await createTestCenter(foreignCompany)).id;
  foreignIds.activity = (await createTestActivity(foreignCompany)).id;
});

function readBothCompanies() {
  return Promise.all(
    [hr, foreignHr].flatMap(({ companyId }) =>
      ['employees', 'centers', 'activities', 'auditLog'].map((collectionName) =>
        findRecords(collectionName, { companyId }),
      ),
    ),
  );
}

test.each([
  ['inviteEmployee', 'person', (id) => buildInvite({ email: UNUSED_EMAIL, managerId: id })],
  ['inviteEmployee', 'center', (id) => buildInvite({ email: UNUSED_EMAIL, defaultCenterId: id })],
  ['updateEmployee', 'person', (id) => ({ employeeId: id, changes: { role: 'hr' } })],
  ['updateEmployee', 'person', (id) => ({ employeeId: hr.id, changes: { managerId: id } })],
  ['updateEmployee', 'center', (id) => ({ employeeId: hr.id, changes: { defaultCenterId: id } })],
  ['changeEmployeeEmail', 'person', (id) => ({ employeeId: id, email: UNUSED_EMAIL })],
  ['deactivateEmployee', 'person', (id) => ({ employeeId: id, removesUpcomingShifts: true })],
  ['reactivateEmployee', 'person', (id) => ({ employeeId: id })],
  ['saveCenter', 'center', (id) => ({ id, name: 'Depot', lat: 1, lng: 1, radiusM: 50 })],
  ['removeCenter', 'center', (id) => ({ centerId: id })],
  ['restoreCenter', 'center', (id) => ({ centerId: id })],
  ['saveActivity', 'activity', (id) => ({ id, name: 'A', requiresLocation: false, active: true })],
])("%s refuses another company's %s and writes nothing (%#)", async (name, idName, buildInput) => {
  const recordsBefore = await readBothCompanies();

  const call = runCallable(CALLABLES[name], hr, buildInput(foreignIds[idName]));

  await expect(call).rejects.toThrow('not_found');
  expect(await readBothCompanies()).toEqual(recordsBefore);
  expect(await findAccount(UNUSED_EMAIL)).toBeUndefined();
});
