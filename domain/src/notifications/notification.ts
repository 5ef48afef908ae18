import { z } from 'zod';

import { dateSchema, employeeRecordSchema, idSchema, instantSchema } from '../records/fieldSchemas';
import { REQUEST_CATEGORIES } from '../requests/employeeRequest';

const requestParameters = { requestId: idSchema, category: z.enum(REQUEST_CATEGORIES) };

/** A type and its parameters. The recipient's app turns these into text in its own language. */
const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('request_pending'), ...requestParameters, employeeName: z.string() }),
  z.object({ type: z.literal('request_approved'), ...requestParameters }),
  z.object({ type: z.literal('request_declined'), ...requestParameters }),
  z.object({ type: z.literal('request_filed'), ...requestParameters, filedByName: z.string() }),
  z.object({ type: z.literal('leave_shortened'), ...requestParameters }),
  z.object({ type: z.literal('leave_revoked'), ...requestParameters }),
  z.object({ type: z.literal('leave_recounted'), ...requestParameters, days: z.number() }),
  z.object({ type: z.literal('document_added'), documentId: idSchema, title: z.string() }),
  z.object({
    type: z.literal('shifts_changed'),
    change: z.enum(['added', 'edited', 'removed']),
    startDate: dateSchema,
  }),
  z.object({
    type: z.literal('message_received'),
    threadEmployeeId: idSchema,
    senderName: z.string(),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

/** `employeeId` names the recipient. */
export const notificationSchema = employeeRecordSchema.extend({
  content: notificationContentSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const deviceTokenSchema = employeeRecordSchema.extend({
  token: z.string(),
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
