import { spawnSync } from 'node:child_process';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createRandomId } from '../../../dev/fixtures/records';

// The command rebuilds every company of a project, so each test has a project of its own.
let projectId;

beforeEach(() => {
  projectId = `demo-${createRandomId()}`;
});

function runCommand() {
  const args = ['run', '--silent', 'rebuild-shift-buckets', '--', '--project', projectId];
  return spawnSync('npm', args, { encoding: 'utf8', env: process.env });
}

test('rebuilds each company and reports its number of shifts', async () => {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  await db.doc('companies/harbour').set({
    name: 'Harbour Foods',
    code: 'HARBOUR',
    allocateByCenter: false,
    locationPolicy: 'off',
    timezone: 'Europe/Madrid',
  });
  await db.doc('employees/ana').set({ companyId: 'harbour' });
  await db.doc('shifts/monday').set({
    companyId: 'harbour',
    employeeId: 'ana',
    centerId: 'warehouse',
    date: '2027-03-08',
    start: new Date('2027-03-08T08:00Z'),
    end: new Date('2027-03-08T16:00Z'),
    theoreticalMinutes: 480,
    note: '',
    seriesId: null,
  });
  await deleteApp(app);

  expect(runCommand()).toMatchObject({
    status: 0,
    stdout: 'Rebuilt the buckets of Harbour Foods. Shifts: 1.\n',
  });
});

test('refuses a project without a company', () => {
  expect(runCommand()).toMatchObject({
    status: 1,
    stderr: `rebuild-shift-buckets: --project ${projectId} has no company\n`,
  });
});
