import { z } from 'zod';

import { isValidTimezone } from '../time/wallClock';

/** An IANA name. The pattern excludes offsets such as "+01:00", which only some runtimes accept. */
export const timezoneSchema = z
  .string()
  .regex(/^[A-Z][\w+/-]{1,63}$/, { abort: true })
  .refine(isValidTimezone);
