import { readFileSync } from 'node:fs';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionSchemas } from '@larkshift/domain/records/collectionSchemas';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { OWNED_FIELDS } from './newRecords';
import { createRulesEnvironment, EMPLOYEES } from './rulesEnvironment';

const COMPANY = ['owner', 'colleague', 'manager', 'otherManager', 'demotedManager', 'hr'];
const OWNER_MANAGER_HR = ['owner', 'manager', 'hr'];
const OWNER_HR = ['owner', 'hr'];

/** Who can read the owner's record in each collection. The permitted writes are in ownerWrites. */
const READERS = {
  activities: COMPANY,
  auditLog: ['hr'],
  centers: COMPANY,
  clockEvents: OWNER_MANAGER_HR,
  clockStates: OWNER_MANAGER_HR,
  companies: COMPANY,
  companyCodes: [],
  deviceTokens: ['owner'],
  documents: OWNER_HR,
  employees: OWNER_MANAGER_HR,
  files: [],
  'files/record/chunks': [],
  holidays: COMPANY,
  leaveBalances: OWNER_MANAGER_HR,
  messages: OWNER_HR,
  messageThreads: OWNER_HR,
  notifications: ['owner'],
  payrollPeriods: COMPANY,
  presences: ['hr'],
  rejectedClockEvents: OWNER_MANAGER_HR,
  requests: OWNER_MANAGER_HR,
  shiftBuckets: [],
  shifts: OWNER_MANAGER_HR,
  timesheets: OWNER_MANAGER_HR,
  workDays: OWNER_MANAGER_HR,
};

const RECORD_IDS = { companies: 'harbour', employees: 'owner' };

const getRecordPath = (name) => `${name}/${RECORD_IDS[name] ?? 'record'}`;

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment('demo-rules-matrix');
  const names = Object.keys(READERS).filter((name) => name !== 'employees');
  await rules.seedDocuments(
    Object.fromEntries(names.map((name) => [getRecordPath(name), OWNED_FIELDS])),
  );
});

afterAll(() => rules.cleanup());

test('the matrix has a row for each collection of the schemas and of the rules', () => {
  const ruleCollections = readFileSync('firestore.rules', 'utf8').match(/(?<=^ {4}match \/)\w+/gm);
  const collectionNames = [...Object.keys(collectionSchemas), ...ruleCollections];
  expect(collectionNames.filter((name) => !(name in READERS))).toEqual([]);
});

describe.each(Object.entries(READERS))('%s', (name, readers) => {
  const path = getRecordPath(name);

  test(`a record is read by [${readers}] only`, async () => {
    expect(await rules.listAllowedCallers((db) => getDoc(doc(db, path)))).toEqual(readers);
  });

  test('nobody lists it without a filter', async () => {
    expect(await rules.listAllowedCallers((db) => getDocs(collection(db, name)))).toEqual([]);
  });

  test('nobody creates an arbitrary record', async () => {
    expect(
      await rules.listAllowedCallers((db) => setDoc(doc(db, name, 'new'), OWNED_FIELDS)),
    ).toEqual([]);
  });

  test('nobody updates an arbitrary field', async () => {
    expect(
      await rules.listAllowedCallers((db) => updateDoc(doc(db, path), { role: 'hr' })),
    ).toEqual([]);
  });
});

test.each(Object.keys(READERS).filter((name) => name !== 'deviceTokens'))(
  'nobody deletes from %s',
  async (name) => {
    expect(await rules.listAllowedCallers((db) => deleteDoc(doc(db, getRecordPath(name))))).toEqual(
      [],
    );
  },
);

describe.each(
  Object.entries(READERS)
    .filter(([, readers]) => readers.includes('owner') && readers !== COMPANY)
    .filter(([name]) => name !== 'employees'),
)('a query of %s', (name, readers) => {
  const companyFilter = where('companyId', '==', 'harbour');

  test(`for one employee is allowed for [${readers}] only`, async () => {
    const runQuery = (db) =>
      getDocs(query(collection(db, name), companyFilter, where('employeeId', '==', 'owner')));
    expect(await rules.listAllowedCallers(runQuery)).toEqual(readers);
  });

  test('for the whole company is allowed for nobody but HR', async () => {
    const runQuery = (db) => getDocs(query(collection(db, name), companyFilter));
    expect(await rules.listAllowedCallers(runQuery)).toEqual(
      readers.filter((caller) => caller === 'hr'),
    );
  });
});

test('a user without an employee record cannot create their own', async () => {
  await assertFails(
    setDoc(doc(rules.databases.noEmployeeRecord, 'employees/noEmployeeRecord'), EMPLOYEES.hr),
  );
});

test('a deactivated employee cannot read their own record', async () => {
  await assertFails(getDoc(doc(rules.databases.deactivatedHr, 'employees/deactivatedHr')));
});

test('only the manager lists the employees who report to them', async () => {
  const runQuery = (db) =>
    getDocs(query(collection(db, 'employees'), where('managerId', '==', 'manager')));
  expect(await rules.listAllowedCallers(runQuery)).toEqual(['manager']);
});

test("a manager queries their reports' shifts together", async () => {
  const shifts = collection(rules.databases.manager, 'shifts');
  await assertSucceeds(getDocs(query(shifts, where('employeeId', 'in', ['owner', 'colleague']))));
});

test('a manager cannot add someone outside the team to that query', async () => {
  const shifts = collection(rules.databases.manager, 'shifts');
  await assertFails(getDocs(query(shifts, where('employeeId', 'in', ['owner', 'hr']))));
});
