import { createCallerContext } from '../../../dev/fixtures/context';
import {
  createTestCenter,
  createTestEmployee,
  createTestHoliday,
} from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { handleUpdateEmployee } from '../../../functions/src/employees/handleUpdateEmployee';
import { createTestTeam } from '../../support/createTestTeam';
import { submitDecision } from '../../support/leaveScenario';
import { findRecords, readRecord } from '../../support/serverRecords';

const NOW = Date.parse('2026-11-02T10:00Z');
const LEAVE_WEEK = { startDate: '2026-11-09', endDate: '2026-11-13' };

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

function updateEmployee({ id }, changes) {
  return handleUpdateEmployee(createCallerContext(hr, NOW), { employeeId: id, changes });
}

test('logs the changed values only, before and after', async () => {
  await updateEmployee(employee, { position: 'Team lead', department: 'Logistics' });
  const [entry] = await findRecords('auditLog', { companyId: company.id });
  expect([entry.actorName, entry.before, entry.after]).toEqual([
    'Elena Ruiz',
    { position: 'Warehouse operator' },
    { position: 'Team lead' },
  ]);
});

test('a repeated edit logs nothing more', async () => {
  await updateEmployee(employee, { annualLeaveDays: 25 });
  await updateEmployee(employee, { annualLeaveDays: 25 });
  expect(await findRecords('auditLog', { companyId: company.id })).toHaveLength(1);
});

test('a new allowance keeps the old one for the years before this one', async () => {
  await updateEmployee(employee, { annualLeaveDays: 25 });
  expect((await readRecord('employees', employee.id)).pastAllowances).toEqual([
    { lastYear: 2025, days: 22 },
  ]);
});

test("a manager's new name reaches their reports", async () => {
  await updateEmployee(manager, { fullName: 'Marco Rossi' });
  expect((await readRecord('employees', employee.id)).managerName).toBe('Marco Rossi');
});

test("refuses a colleague's employee number", async () => {
  await expect(updateEmployee(employee, { employeeNo: manager.employeeNo })).rejects.toThrow(
    'employee_no_in_use',
  );
});

describe('a change of manager', () => {
  let newManager;
  let request;

  beforeEach(async () => {
    newManager = await createTestEmployee(company, { fullName: 'Carmen Vidal', role: 'manager' });
    request = await submitTestRequest(employee, LEAVE_WEEK, NOW);
    await updateEmployee(employee, { managerId: newManager.id });
  });

  test('moves the access that the security rules grant', async () => {
    expect((await readRecord('employees', manager.id)).reportIds).toEqual([]);
    expect((await readRecord('employees', newManager.id)).reportIds).toEqual([employee.id]);
  });

  test('stops the former manager from deciding a pending request', async () => {
    await expect(submitDecision(manager, request)).rejects.toThrow('forbidden');
  });

  test('lets the new manager decide a pending request', async () => {
    await submitDecision(newManager, request);
    expect((await readRecord('requests', request.id)).decidedByName).toBe('Carmen Vidal');
  });

  test('notifies the new manager of a pending request', async () => {
    expect(await findRecords('notifications', { employeeId: newManager.id })).toMatchObject([
      { content: { type: 'request_pending', requestId: request.id } },
    ]);
  });
});

describe('reporting lines', () => {
  test('nobody manages themselves', async () => {
    await expect(updateEmployee(manager, { managerId: manager.id })).rejects.toThrow(
      'reporting_cycle',
    );
  });

  test('cannot form a cycle through a third person', async () => {
    await updateEmployee(employee, { role: 'manager' });
    await updateEmployee(manager, { managerId: hr.id });
    await expect(updateEmployee(hr, { managerId: employee.id })).rejects.toThrow('reporting_cycle');
  });

  test('the reports of a demoted manager have no manager', async () => {
    await updateEmployee(manager, { role: 'employee' });
    expect((await readRecord('employees', manager.id)).reportIds).toEqual([]);
    expect(await readRecord('employees', employee.id)).toMatchObject({
      managerId: null,
      managerName: null,
    });
  });
});

describe('the last active HR administrator', () => {
  test('cannot be demoted, even beside a deactivated one', async () => {
    await createTestEmployee(company, { role: 'hr', active: false });
    await expect(updateEmployee(hr, { role: 'manager' })).rejects.toThrow('last_hr_administrator');
  });

  test('can be demoted once someone else has the role', async () => {
    await updateEmployee(manager, { role: 'hr' });
    await updateEmployee(hr, { role: 'employee' });
    expect((await readRecord('employees', hr.id)).role).toBe('employee');
  });
});

describe('leave', () => {
  test('is counted again on the new working weekdays', async () => {
    await createApprovedTestRequest(employee, hr, LEAVE_WEEK, NOW);
    await updateEmployee(employee, { workWeekdays: [1, 2, 3] });
    expect((await readRecord('leaveBalances', `${employee.id}_2026`)).takenDays).toBe(3);
  });

  test('is counted again with the holidays of the new default center', async () => {
    const center = await createTestCenter(company);
    await createTestHoliday(company, { date: '2026-11-09', centerId: center.id });
    const request = await createApprovedTestRequest(employee, hr, LEAVE_WEEK, NOW);
    await updateEmployee(employee, { defaultCenterId: center.id });
    expect((await readRecord('requests', request.id)).days).toBe(4);
  });

  test('that was taken before the change keeps its count', async () => {
    const pastWeek = { startDate: '2026-10-19', endDate: '2026-10-23' };
    const request = await createApprovedTestRequest(employee, hr, pastWeek, NOW);
    await updateEmployee(employee, { workWeekdays: [1, 2, 3] });
    expect((await readRecord('requests', request.id)).days).toBe(5);
  });
});

test('a person whose default center was archived can still be edited', async () => {
  const center = await createTestCenter(company, { archived: true });
  const colleague = await createTestEmployee(company, { defaultCenterId: center.id });
  await updateEmployee(colleague, { position: 'Buyer' });
  expect((await readRecord('employees', colleague.id)).position).toBe('Buyer');
});
