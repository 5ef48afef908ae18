import { z } from 'zod';

import { LANGUAGES } from '@/i18n/language';

/** These belong to the phone, not to a user, and survive sign-out. */
export const COMPANY_CODE_PREFERENCE = {
  key: 'larkshift.companyCode',
  version: 1,
  schema: z.string(),
};

export const LANGUAGE_PREFERENCE = {
  key: 'larkshift.language',
  version: 1,
  schema: z.enum(LANGUAGES),
};
