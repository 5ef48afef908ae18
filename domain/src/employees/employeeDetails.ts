import { z } from 'zod';

import { emailSchema } from '../records/fieldSchemas';
import { DEFAULT_ANNUAL_LEAVE_DAYS, DEFAULT_WORK_WEEKDAYS, employeeSchema } from './employee';

const fields = employeeSchema.shape;

/** The fields of an employee that HR edits. */
export const employeeDetailsSchema = z.strictObject({
  fullName: fields.fullName,
  employeeNo: fields.employeeNo,
  position: fields.position,
  department: fields.department,
  role: fields.role,
  managerId: fields.managerId,
  defaultCenterId: fields.defaultCenterId,
  workWeekdays: fields.workWeekdays.transform((weekdays) => [...new Set(weekdays)].sort()),
  annualLeaveDays: fields.annualLeaveDays,
});
export type EmployeeDetails = z.infer<typeof employeeDetailsSchema>;

export const DEFAULT_EMPLOYEE_DETAILS: Omit<EmployeeDetails, 'fullName' | 'employeeNo'> = {
  position: '',
  department: '',
  role: 'employee',
  managerId: null,
  defaultCenterId: null,
  workWeekdays: DEFAULT_WORK_WEEKDAYS,
  annualLeaveDays: DEFAULT_ANNUAL_LEAVE_DAYS,
};

export const inviteeSchema = employeeDetailsSchema.extend({ email: emailSchema });
export type Invitee = z.infer<typeof inviteeSchema>;
