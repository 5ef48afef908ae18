import { z } from 'zod';

import {
  companyRecordSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  weekdaySchema,
} from '../records/fieldSchemas';

export const ROLES = ['employee', 'manager', 'hr'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that can have reports. */
export const MANAGER_ROLES: readonly Role[] = ['manager', 'hr'];

export const DEFAULT_WORK_WEEKDAYS = [1, 2, 3, 4, 5];
export const DEFAULT_ANNUAL_LEAVE_DAYS = 22;

/** The id is the Firebase Auth uid. */
export const employeeSchema = companyRecordSchema.extend({
  fullName: nameSchema,
  email: z.string(),
  employeeNo: z.string().trim().min(1).max(30),
  position: z.string().trim().max(MAX_NAME_LENGTH),
  department: z.string().trim().max(MAX_NAME_LENGTH),
  defaultCenterId: idSchema.nullable(),
  /** Earlier values of defaultCenterId, oldest first, each with the last date that it covers. */
  pastDefaultCenters: z
    .array(z.object({ lastDate: dateSchema, centerId: idSchema.nullable() }))
    .default([]),
  managerId: idSchema.nullable(),
  /** Copied from the manager's record, which an employee cannot read. */
  managerName: z.string().nullable(),
  /** The security rules grant a manager access through this list. */
  reportIds: z.array(idSchema),
  role: z.enum(ROLES),
  annualLeaveDays: z.number().min(0).max(366).multipleOf(0.5),
  /** Earlier values of annualLeaveDays, oldest first, each with the last year that it covers. */
  pastAllowances: z.array(z.object({ lastYear: z.number().int(), days: z.number() })),
  workWeekdays: z.array(weekdaySchema).min(1).max(7),
  /** Earlier values of workWeekdays, oldest first, each with the last date that it covers. */
  pastWorkWeekdays: z
    .array(z.object({ lastDate: dateSchema, weekdays: z.array(weekdaySchema) }))
    .default([]),
  active: z.boolean(),
  /** The security rules deny a new request or message before these instants. See WRITE_LIMITS. */
  requestBlockEndsAt: instantSchema.nullable().default(null),
  messageBlockEndsAt: instantSchema.nullable().default(null),
  invitedAt: instantSchema,
  /** Present from an import until the app has sent the person's set-password mail. */
  hasUnsentInvite: z.boolean().optional(),
  firstSignInAt: instantSchema.nullable(),
  deactivatedAt: instantSchema.nullable(),
  sortName: z.string(),
  /** employeeNo without letter case or accents. Unique within the company. */
  employeeNoKey: z.string().default(''),
  searchPrefixes: z.array(z.string()),
});
export type Employee = z.infer<typeof employeeSchema>;
