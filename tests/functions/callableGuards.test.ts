import { existsSync, readdirSync } from 'node:fs';

import { Firestore, WriteBatch } from 'firebase-admin/firestore';

import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import * as cloudFunctions from '../../functions/src';
import { runCallable } from '../support/serverRecords';

/** Any callable that these lists leave out is for HR alone. */
const PUBLIC_CALLABLES = ['checkCompanyCode'];
const EMPLOYEE_CALLABLES = [
  'getFile',
  'markMessagesRead',
  'putFile',
  'recordClockEvents',
  'recordFirstSignIn',
];
const MANAGER_CALLABLES = [
  'decideRequest',
  'decideRequests',
  'getTimesheetTotals',
  'listCloseBlockers',
  'listTimesheets',
  'revokeLeave',
  'shortenLeave',
];

const OVERSIZED_TEXT = 'x'.repeat(25_000_000);

const CONTRACTS = readdirSync('domain/src')
  .filter((feature) => existsSync(`domain/src/${feature}/contracts.ts`))
  .flatMap((feature) => Object.values(jest.requireActual(`@larkshift/domain/${feature}/contracts`)))
  .filter((value) => value.name && value.input && value.output);

let callers;
let commitSpy;

beforeAll(async () => {
  const company = await createTestCompany();
  callers = {
    employee: await createTestEmployee(company),
    manager: await createTestEmployee(company, { role: 'manager' }),
    hr: await createTestEmployee(company, { role: 'hr' }),
    deactivatedHr: await createTestEmployee(company, { role: 'hr', active: false }),
    noEmployeeRecord: { id: 'no-employee-record' },
  };
  // Each write of the Admin SDK goes through one of these.
  commitSpy = jest.fn();
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(commitSpy);
  jest.spyOn(Firestore.prototype, 'runTransaction').mockImplementation(commitSpy);
  jest.spyOn(Firestore.prototype, 'bulkWriter').mockImplementation(commitSpy);
});

async function expectRefusal(name, caller, input, expectedError) {
  await expect(runCallable(cloudFunctions[name], caller, input)).rejects.toMatchObject(
    expectedError,
  );
  expect(commitSpy).not.toHaveBeenCalled();
}

test('each deployed callable has a contract of the same name', () => {
  const callableNames = Object.keys(cloudFunctions).filter(
    (name) => cloudFunctions[name].__endpoint.callableTrigger,
  );
  expect(callableNames.sort()).toEqual(CONTRACTS.map(({ name }) => name).sort());
});

describe.each(CONTRACTS.filter(({ name }) => !PUBLIC_CALLABLES.includes(name)))(
  '$name',
  ({ name }) => {
    test('refuses a signed-out caller', () =>
      expectRefusal(name, null, {}, { code: 'unauthenticated' }));

    test.each(['deactivatedHr', 'noEmployeeRecord'])('refuses the caller %s', (caller) =>
      expectRefusal(name, callers[caller], {}, { details: { code: 'account_inactive' } }),
    );

    if (EMPLOYEE_CALLABLES.includes(name)) return;
    const refusedRoles = MANAGER_CALLABLES.includes(name) ? ['employee'] : ['employee', 'manager'];
    test.each(refusedRoles)('refuses the role %s', (role) =>
      expectRefusal(name, callers[role], {}, { details: { code: 'forbidden' } }),
    );
  },
);

describe.each(CONTRACTS)('the input of $name', ({ name, input }) => {
  const fieldNames = Object.keys(input.shape);
  const fillFields = (value) =>
    Object.fromEntries(fieldNames.map((fieldName) => [fieldName, value]));
  const expectInvalidInput = (data, expectedDetail) =>
    expectRefusal(name, callers.hr, data, {
      code: 'invalid-argument',
      details: { params: { detail: expect.stringMatching(expectedDetail) } },
    });

  test('cannot be absent', () => expectInvalidInput(null, /expected object/));

  test('cannot have an unknown field', () => {
    expect(input.safeParse({ isAdmin: true }).error.issues).toContainEqual(
      expect.objectContaining({ code: 'unrecognized_keys' }),
    );
  });

  if (fieldNames.length === 0) return;
  test.each([
    ['missing', undefined],
    ['mistyped', [[[]]]],
    ['oversized', OVERSIZED_TEXT],
  ])('is refused by field name when its fields are %s', (_description, value) =>
    expectInvalidInput(fillFields(value), new RegExp(`at (${fieldNames.join('|')})`)),
  );

  test.each(fieldNames)('bounds the field %s', (fieldName) => {
    expect(input.shape[fieldName].safeParse(OVERSIZED_TEXT).success).toBe(false);
  });
});
