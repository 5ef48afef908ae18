import { z } from 'zod';

import { ROLES } from '../employees/employee';
import { idSchema, instantSchema } from '../records/fieldSchemas';

export const markMessagesReadContract = {
  name: 'markMessagesRead',
  roles: ROLES,
  input: z.strictObject({
    employeeId: idSchema,
    /** The sentAt of the newest message on screen. Later messages stay unread. */
    lastSentAt: instantSchema,
  }),
  output: z.null(),
};
