import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { activitySchema } from './activity';
import { centerSchema } from './center';
import { companySchema } from './company';
import { timezoneSchema } from './timezoneSchema';

export const companyDetailsSchema = z.strictObject({
  name: companySchema.shape.name,
  timezone: timezoneSchema,
});

const companyChangesSchema = companyDetailsSchema
  .extend(companySchema.pick({ allocateByCenter: true, locationPolicy: true }).shape)
  .partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

export const updateCompanyContract = {
  name: 'updateCompany',
  roles: ['hr'] as const,
  input: z.strictObject({ changes: companyChangesSchema }),
  output: z.null(),
  timeoutSeconds: 60,
};

/** Hermes has no Intl.supportedValuesOf, so the app asks the server. */
export const listTimezonesContract = {
  name: 'listTimezones',
  roles: ['hr'] as const,
  input: z.strictObject({}),
  output: z.array(z.object({ timezone: z.string(), offsetMinutes: z.number() })),
};

/** Creates the center when its id is new. */
export const saveCenterContract = {
  name: 'saveCenter',
  roles: ['hr'] as const,
  input: centerSchema.omit({ companyId: true, archived: true }).strict(),
  output: z.null(),
};

export const removeCenterContract = {
  name: 'removeCenter',
  roles: ['hr'] as const,
  input: z.strictObject({ centerId: idSchema }),
  output: z.object({ outcome: z.enum(['archived', 'deleted']) }),
};

export const restoreCenterContract = {
  name: 'restoreCenter',
  roles: ['hr'] as const,
  input: z.strictObject({ centerId: idSchema }),
  output: z.null(),
};

/** Creates the activity when its id is new. */
export const saveActivityContract = {
  name: 'saveActivity',
  roles: ['hr'] as const,
  input: activitySchema.omit({ companyId: true }).strict(),
  output: z.null(),
};
