import { z } from 'zod';

import { dateSchema, noteSchema } from '../records/fieldSchemas';
import { correctionTimesSchema } from './correctionTimes';

export const correctionFormSchema = z.object({
  date: dateSchema,
  didNotWork: z.boolean(),
  /** Null until the user edits a time. Until then, the form follows the recorded day. */
  editedTimes: correctionTimesSchema.nullable(),
  note: noteSchema.min(1),
});
export type CorrectionFormValues = z.infer<typeof correctionFormSchema>;
