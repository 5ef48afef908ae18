import { selectChangedValues } from '@larkshift/domain/audit/selectChangedValues';
import {
  applyEmployeeChanges,
  changesLeaveCount,
} from '@larkshift/domain/employees/applyEmployeeChanges';
import { MANAGER_ROLES } from '@larkshift/domain/employees/employee';
import type { EmployeeDetails } from '@larkshift/domain/employees/employeeDetails';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { prepareLeaveRecount } from '../requests/prepareLeaveRecount';
import { assertEmployeeNoUnused, assertNotLastHr } from './employeeAssertions';
import { getEmployeeAuditValues } from './getEmployeeAuditValues';
import { assertAssignable, loadAssignments } from './loadAssignments';
import { prepareManagerChange } from './prepareManagerChange';
import { prepareRename } from './prepareRename';
import { prepareReportRelease } from './prepareReportRelease';

export async function handleUpdateEmployee(
  context: CallerContext,
  { employeeId, changes }: { employeeId: string; changes: Partial<EmployeeDetails> },
): Promise<null> {
  const { db, caller, now } = context;
  const today = getLocalDate(now, (await loadCompany(context, caller.companyId)).timezone);

  await db.runTransaction(async (transaction) => {
    const previous = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    const edited = applyEmployeeChanges(previous, changes, today);
    const previousAssignments = await loadAssignments(context, transaction, previous);
    const { manager, center } = await loadAssignments(context, transaction, edited);
    const canManage = MANAGER_ROLES.includes(edited.role);
    const employee = {
      ...edited,
      managerName: manager?.fullName ?? null,
      reportIds: canManage ? edited.reportIds : [],
    };

    assertAssignable({ manager, center }, previousAssignments);
    if (employee.role !== 'hr') await assertNotLastHr(context, transaction, previous);
    if (employee.employeeNoKey !== previous.employeeNoKey) {
      await assertEmployeeNoUnused(context, transaction, employee);
    }

    // A transaction must finish its reads before its first write.
    const writers: (() => void)[] = [];
    if (employee.managerId !== previous.managerId) {
      writers.push(await prepareManagerChange(context, transaction, previous, manager));
    }
    if (!canManage && previous.reportIds.length > 0) {
      writers.push(await prepareReportRelease(context, transaction, previous));
    }
    if (employee.fullName !== previous.fullName) {
      writers.push(await prepareRename(context, transaction, employee));
    }
    if (changesLeaveCount(previous, employee)) {
      writers.push(await prepareLeaveRecount(context, transaction, { employee, startDate: today }));
    }

    const values = selectChangedValues(
      getEmployeeAuditValues(previous, previousAssignments.center),
      getEmployeeAuditValues(employee, center),
    );
    // A change between two managers with the same name has writers but no changed value.
    if (!values && writers.length === 0) return;
    transaction.set(getCollection(db, 'employees').doc(employeeId), employee);
    for (const writeRecords of writers) writeRecords();
    appendAuditEntry(context, transaction, {
      action: 'employee_updated',
      subjectName: employee.fullName,
      ...values,
    });
  });
  return null;
}
