import { z } from 'zod';

import { companyCodeSchema } from '../company/company';
import { emailSchema } from '../records/fieldSchemas';

export const credentialsSchema = z.object({
  companyCode: companyCodeSchema,
  email: emailSchema,
  password: z.string().min(1),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordResetSchema = credentialsSchema.pick({ email: true });
