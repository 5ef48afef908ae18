import { z } from 'zod';

import { companyRecordSchema, nameSchema } from '../records/fieldSchemas';

const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 2000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const centerSchema = companyRecordSchema.extend({
  name: nameSchema,
  ...coordinatesSchema.shape,
  radiusM: z.number().int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  archived: z.boolean(),
});
export type Center = z.infer<typeof centerSchema>;
