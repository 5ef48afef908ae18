import { z } from 'zod';

import type { Violation, ViolationCode } from '../violations/violation';

const MIN_PASSWORD_LENGTH = 8;

/** Firebase Authentication's limit. */
const MAX_PASSWORD_LENGTH = 4096;

export const PASSWORD_REQUIREMENTS = ['length', 'letter', 'digit'] as const;
type PasswordRequirement = (typeof PASSWORD_REQUIREMENTS)[number];

export function checkPasswordRequirements(password: string): Record<PasswordRequirement, boolean> {
  return {
    length: [...password].length >= MIN_PASSWORD_LENGTH,
    letter: /\p{L}/u.test(password),
    digit: /\d/.test(password),
  };
}

function buildIssue(field: string, code: ViolationCode): { path: string[]; params: Violation } {
  return { path: [field], params: { code, params: {} } };
}

export const passwordChangeSchema = z
  .object({
    currentPassword: z.string().min(1),
    newPassword: z.string().max(MAX_PASSWORD_LENGTH),
    confirmation: z.string(),
  })
  .refine(
    ({ newPassword }) => Object.values(checkPasswordRequirements(newPassword)).every(Boolean),
    buildIssue('newPassword', 'password_too_weak'),
  )
  .refine(
    ({ currentPassword, newPassword }) => newPassword !== currentPassword,
    buildIssue('newPassword', 'password_unchanged'),
  )
  .refine(
    ({ newPassword, confirmation }) => confirmation === newPassword,
    buildIssue('confirmation', 'password_mismatch'),
  );
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
