import { z } from 'zod';

import { companyRecordSchema, nameSchema } from '../records/fieldSchemas';

export const activitySchema = companyRecordSchema.extend({
  name: nameSchema,
  requiresLocation: z.boolean(),
  active: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;
