import { z } from 'zod';

const DECIMAL_PATTERN = /^[-+]?\d+([.,]\d{1,2})?$/;

/**
 * For a number typed into a text field, with a decimal point or a decimal comma. "1,000" is refused,
 * because it is a thousand in English and one in Spanish.
 */
export function createNumberTextSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text) => (DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN))
    .pipe(numberSchema);
}
