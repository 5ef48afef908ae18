import { z } from 'zod';

import { attachmentFieldsSchema } from '../files/storedFile';
import { employeeRecordSchema, idSchema, instantSchema } from '../records/fieldSchemas';

export const MAX_MESSAGE_LENGTH = 4000;

const fromRoleSchema = z.enum(['employee', 'hr']);

/** `employeeId` names the thread's employee, whoever the sender is. */
export const messageSchema = employeeRecordSchema.extend({
  senderId: idSchema,
  senderName: z.string(),
  fromRole: fromRoleSchema,
  body: z.string(),
  ...attachmentFieldsSchema.shape,
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** The id is the employee's id. */
export const messageThreadSchema = employeeRecordSchema.extend({
  employeeName: z.string(),
  lastMessagePreview: z.string(),
  lastMessageFromRole: fromRoleSchema,
  lastMessageAt: instantSchema,
  employeeUnreadCount: z.number().int(),
  hrUnreadCount: z.number().int(),
});
export type MessageThread = z.infer<typeof messageThreadSchema>;
