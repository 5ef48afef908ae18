import { z } from 'zod';

import { companyCodeSchema } from '../company/company';
import { ROLES } from '../employees/employee';

export const checkCompanyCodeContract = {
  name: 'checkCompanyCode',
  input: z.strictObject({ code: companyCodeSchema }),
  output: z.object({ exists: z.boolean() }),
  maxCallsPerMinute: 120,
};

export const recordFirstSignInContract = {
  name: 'recordFirstSignIn',
  roles: ROLES,
  input: z.strictObject({}),
  output: z.null(),
};
