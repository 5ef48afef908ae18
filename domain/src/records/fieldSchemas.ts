import { z } from 'zod';

/** Excludes "/" and ".", so an id cannot address another Firestore path, and "__" at the start. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Epoch milliseconds, up to 2100-01-01. */
export const instantSchema = z.number().int().min(0).max(4_102_444_800_000);

/** A calendar date in the company's timezone, as YYYY-MM-DD. */
export const dateSchema = z.iso.date().regex(/^20/);

/** A calendar month, as YYYY-MM. */
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const yearSchema = z.number().int().min(2000).max(2099);

/** A wall-clock time, as HH:mm. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.number().int().min(1).max(7);

export const intervalSchema = z.object({ start: instantSchema, end: instantSchema });
export type Interval = z.infer<typeof intervalSchema>;

export const MAX_NAME_LENGTH = 120;
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const MAX_NOTE_LENGTH = 1000;
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const companyRecordSchema = z.object({ id: idSchema, companyId: idSchema });
export const employeeRecordSchema = companyRecordSchema.extend({ employeeId: idSchema });
