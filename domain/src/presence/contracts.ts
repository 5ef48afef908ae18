import { z } from 'zod';

import { instantSchema } from '../records/fieldSchemas';
import { LISTED_PRESENCE_STATUSES } from './presence';

const presenceSummarySchema = z.object({
  counts: z.record(z.enum(LISTED_PRESENCE_STATUSES), z.number().int()),
  countedAt: instantSchema,
  /** The newest `updatedAt` among the counted records. */
  lastUpdatedAt: instantSchema,
  /** The first instant at which the passage of time alone can change a count. */
  nextChangeAt: instantSchema.nullable(),
});
export type PresenceSummary = z.infer<typeof presenceSummarySchema>;

export const getPresenceSummaryContract = {
  name: 'getPresenceSummary',
  roles: ['hr'],
  input: z.strictObject({}),
  output: presenceSummarySchema,
  /** One call can have to rebuild the record of every employee. */
  timeoutSeconds: 120,
} as const;
