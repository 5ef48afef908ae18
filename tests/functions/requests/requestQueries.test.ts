import { deleteApp } from 'firebase/app';

import {
  buildDecidedRequestsQuery,
  buildPendingApprovalsQuery,
  buildTeamRequestsInRangeQuery,
} from '@/services/approvals.service';
import { subscribeToRecords } from '@/services/recordQuery';
import { buildRequestsQuery } from '@/services/requests.service';

import { createTestEmployee } from '../../../dev/fixtures/records';
import {
  createApprovedTestRequest,
  submitTestRequest,
  writeTestRequest,
} from '../../../dev/fixtures/requests';
import { connectAsEmployee } from '../../support/connectAsEmployee';
import { createTestTeam } from '../../support/createTestTeam';

const MARCH_RANGE = { startDate: '2027-03-02', endDate: '2027-03-31' };

let company, hr, manager, employee, outsider;

beforeAll(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
  outsider = await createTestEmployee(company);
  const vacation = { startDate: '2027-03-01', endDate: '2027-03-02', note: 'approved' };
  await createApprovedTestRequest(employee, manager, vacation);
  await submitTestRequest(employee, { category: 'sick', startDate: '2027-04-05', note: 'pending' });
  await submitTestRequest(employee, { startDate: '2027-04-03', note: 'refused' });
  await writeTestRequest(employee, { startDate: '2027-05-03', note: 'unverified' });
  await submitTestRequest(outsider, { startDate: '2027-03-15', note: 'outsider' });
});

async function listNotes(reader, recordQuery) {
  const db = connectAsEmployee(reader);
  try {
    const requests = await new Promise((resolve, reject) => {
      subscribeToRecords(db, recordQuery, resolve, reject);
    });
    return requests.map(({ note }) => note);
  } finally {
    await deleteApp(db.app);
  }
}

test("a category selects the employee's own requests, newest first", async () => {
  expect(await listNotes(employee, buildRequestsQuery(employee, 'vacation'))).toEqual([
    'unverified',
    'refused',
    'approved',
  ]);
});

test("a manager's pending list holds their reports' verified requests only", async () => {
  expect(await listNotes(manager, buildPendingApprovalsQuery(manager))).toEqual(['pending']);
});

test("HR's pending list holds the whole company, oldest first", async () => {
  expect(await listNotes(hr, buildPendingApprovalsQuery(hr))).toEqual(['pending', 'outsider']);
});

test('the decided list omits pending and automatically declined requests', async () => {
  expect(await listNotes(manager, buildDecidedRequestsQuery(manager))).toEqual(['approved']);
  expect(await listNotes(hr, buildDecidedRequestsQuery(hr))).toEqual(['approved']);
});

test('a range includes leave that began before it', async () => {
  const teamQuery = buildTeamRequestsInRangeQuery(company.id, manager.reportIds, MARCH_RANGE);
  const companyQuery = buildTeamRequestsInRangeQuery(company.id, undefined, MARCH_RANGE);
  expect(await listNotes(manager, teamQuery)).toEqual(['approved']);
  expect(await listNotes(hr, companyQuery)).toEqual(['approved', 'outsider']);
});

test('a manager who adds an outsider to the query is denied', async () => {
  const query = buildPendingApprovalsQuery({ ...manager, reportIds: [employee.id, outsider.id] });
  await expect(listNotes(manager, query)).rejects.toMatchObject({ code: 'permission-denied' });
});
