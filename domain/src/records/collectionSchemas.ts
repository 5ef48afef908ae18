import type { z } from 'zod';

import { auditEntrySchema } from '../audit/auditEntry';
import { clockEventSchema, rejectedClockEventSchema } from '../clock/clockEvent';
import { clockStateSchema } from '../clock/clockState';
import { workDaySchema } from '../clock/workDay';
import { activitySchema } from '../company/activity';
import { centerSchema } from '../company/center';
import { companyCodeRecordSchema, companySchema } from '../company/company';
import { employeeDocumentSchema } from '../documents/employeeDocument';
import { employeeSchema } from '../employees/employee';
import { holidaySchema } from '../holidays/holiday';
import { messageSchema, messageThreadSchema } from '../messages/message';
import { deviceTokenSchema, notificationSchema } from '../notifications/notification';
import { presenceRecordSchema } from '../presence/presenceRecord';
import { leaveBalanceSchema } from '../requests/leaveBalance';
import { employeeRequestSchema } from '../requests/employeeRequest';
import { shiftSchema } from '../shifts/shift';
import { shiftBucketSchema } from '../shifts/shiftBucket';
import { payrollPeriodSchema } from '../timesheets/payrollPeriod';
import { timesheetSchema } from '../timesheets/timesheet';
import { fromStoredFields } from './storedFields';

const schemas = {
  activities: activitySchema,
  auditLog: auditEntrySchema,
  centers: centerSchema,
  clockEvents: clockEventSchema,
  clockStates: clockStateSchema,
  companies: companySchema,
  companyCodes: companyCodeRecordSchema,
  deviceTokens: deviceTokenSchema,
  documents: employeeDocumentSchema,
  employees: employeeSchema,
  holidays: holidaySchema,
  leaveBalances: leaveBalanceSchema,
  messages: messageSchema,
  messageThreads: messageThreadSchema,
  notifications: notificationSchema,
  payrollPeriods: payrollPeriodSchema,
  presences: presenceRecordSchema,
  rejectedClockEvents: rejectedClockEventSchema,
  requests: employeeRequestSchema,
  shiftBuckets: shiftBucketSchema,
  shifts: shiftSchema,
  timesheets: timesheetSchema,
  workDays: workDaySchema,
};

export type CollectionName = keyof typeof schemas;
export type CollectionRecords = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };

export const collectionSchemas: { [Name in CollectionName]: z.ZodType<CollectionRecords[Name]> } =
  schemas;

/** Parses a Firestore document. A record's `id` is its document id and is not stored as a field. */
export function parseStoredRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
  storedFields: Record<string, unknown>,
): CollectionRecords[Name] {
  return collectionSchemas[collectionName].parse({ ...fromStoredFields(storedFields), id });
}
