import { z } from 'zod';

import { companyRecordSchema, idSchema, nameSchema } from '../records/fieldSchemas';

/** The limit on a company's centers, and on its activities. */
export const MAX_SETTING_RECORD_COUNT = 500;

export const companyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .regex(/^[A-Z0-9][A-Z0-9-]{1,19}$/);

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  code: companyCodeSchema,
  allocateByCenter: z.boolean(),
  locationPolicy: z.enum(['off', 'flag', 'block']),
  timezone: z.string(),
  /** True when the buckets hold every shift. Shifts from before version 1.2.0 need a rebuild. */
  hasShiftBuckets: z.boolean().default(false),
});
export type Company = z.infer<typeof companySchema>;

/** The id is the company code, which makes codes unique. */
export const companyCodeRecordSchema = companyRecordSchema;
