import { toInstant } from '@larkshift/domain/time/wallClock';

import {
  createRandomId,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
} from '../../dev/fixtures/records';
import { findRecords } from './serverRecords';

export async function createPlanningCompany() {
  const company = await createTestCompany();
  const [hr, employee, center] = await Promise.all([
    createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz' }),
    createTestEmployee(company),
    createTestCenter(company),
  ]);
  return { company, hr, employee, center };
}

export function buildDetails(center, overrides = {}) {
  const hours = { startTime: '09:00', endTime: '17:30', theoreticalMinutes: 480 };
  return { centerId: center.id, ...hours, note: '', ...overrides };
}

/** Defaults to one day shift on Monday 2027-03-01. */
export function buildPlan(
  { employee, center },
  { startDate = '2027-03-01', repeat = null, details = {}, ...overrides } = {},
) {
  return {
    changeId: createRandomId(),
    employeeIds: [employee.id],
    source: { type: 'pattern', startDate, repeat, details: buildDetails(center, details) },
    includesHolidays: false,
    includesLeave: true,
    ...overrides,
  };
}

/** Stores a shift that starts and ends on `date`. */
export function createDayShift({ company, employee, center }, date, overrides = {}) {
  const { startTime = '09:00', endTime = '17:30', ...fields } = overrides;
  return createTestShift(company, {
    employeeId: employee.id,
    centerId: center.id,
    start: toInstant({ date, time: startTime }, company.timezone),
    end: toInstant({ date, time: endTime }, company.timezone),
    theoreticalMinutes: 480,
    ...fields,
  });
}

export async function findShifts(employee) {
  const shifts = await findRecords('shifts', { employeeId: employee.id });
  return shifts.sort((first, second) => first.start - second.start);
}

export async function listShiftDates(employee) {
  return (await findShifts(employee)).map((shift) => shift.date);
}
