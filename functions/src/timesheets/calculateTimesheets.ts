import type { Employee } from '@larkshift/domain/employees/employee';
import { buildMonthContext } from '@larkshift/domain/history/buildMonthContext';
import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import { summarizeMonth } from '@larkshift/domain/history/summarizeMonth';
import type { Interval } from '@larkshift/domain/records/fieldSchemas';
import type { TimesheetContent } from '@larkshift/domain/timesheets/timesheet';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { getMonthInterval } from './getMonthInterval';
import { loadMonthRecords } from './loadMonthRecords';
import { loadScopedRecords } from './timesheetScope';

function wasEmployed({ invitedAt, deactivatedAt }: Employee, { start, end }: Interval): boolean {
  return invitedAt < end && (deactivatedAt === null || deactivatedAt >= start);
}

function hasCountedTime(day: DaySummary): boolean {
  return day.sessionCount > 0 || day.scheduledMinutes > 0 || day.leave.length > 0;
}

function selectNames(
  records: { id: string; name: string }[],
  ids: string[],
): Record<string, string> {
  return Object.fromEntries(
    records.filter(({ id }) => ids.includes(id)).map(({ id, name }) => [id, name]),
  );
}

/**
 * Calculates the month from its current records, for `employees` or else for the whole company.
 * It covers everyone who was employed in the month or has time in it, leavers included.
 */
export async function calculateTimesheets(
  context: CallerContext,
  month: string,
  employees?: Employee[],
): Promise<TimesheetContent[]> {
  const { db, caller, now } = context;
  const companyScope = { companyId: caller.companyId, employeeIds: null };
  const employeeIds = employees?.map(({ id }) => id) ?? null;
  const [{ timezone }, centers, activities, people, selectRecords] = await Promise.all([
    loadCompany(context, caller.companyId),
    loadScopedRecords(getCollection(db, 'centers'), companyScope),
    loadScopedRecords(getCollection(db, 'activities'), companyScope),
    employees ?? loadScopedRecords(getCollection(db, 'employees'), companyScope),
    loadMonthRecords(db, { ...companyScope, employeeIds }, month),
  ]);

  const monthContext = buildMonthContext({ month, timezone, now });
  const monthInterval = getMonthInterval(month, timezone);
  return people.flatMap((employee) => {
    const summary = summarizeMonth(monthContext, selectRecords(employee));
    if (!wasEmployed(employee, monthInterval) && !summary.days.some(hasCountedTime)) return [];
    const centerIds = summary.days.flatMap((day) => day.centerIds);
    const activityIds = summary.days.flatMap((day) => day.activityIds);
    return {
      employeeId: employee.id,
      fullName: employee.fullName,
      employeeNo: employee.employeeNo,
      department: employee.department,
      active: employee.active,
      centerNames: selectNames(centers, centerIds),
      activityNames: selectNames(activities, activityIds),
      summary,
    };
  });
}
