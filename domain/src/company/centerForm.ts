import { z } from 'zod';

import { createNumberTextSchema } from '../records/createNumberTextSchema';
import { centerSchema } from './center';
import { parseCoordinates } from './coordinatesText';

const coordinatesTextSchema = z.string().transform((text, context) => {
  const coordinates = parseCoordinates(text);
  if (coordinates) return coordinates;
  context.addIssue({ code: 'custom', params: { code: 'invalid_coordinates', params: {} } });
  return z.NEVER;
});

export const centerFormSchema = z.object({
  name: centerSchema.shape.name,
  coordinates: coordinatesTextSchema,
  radiusM: createNumberTextSchema(centerSchema.shape.radiusM),
});
