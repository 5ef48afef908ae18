import { z } from 'zod';

import { inviteeSchema } from '../employees/employeeDetails';
import { emailSchema, idSchema } from '../records/fieldSchemas';
import { exportedFileSchema, exportLanguageSchema } from '../spreadsheets/exportedFile';
import { importProblemSchema } from './importProblem';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_SIZE_MB = 2;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1024 * 1024;

/** Fits one Firestore `in` filter. */
export const IMPORT_BATCH_SIZE = 25;

/** The manager is named by address, because their account may be created by the same import. */
const importedPersonSchema = inviteeSchema
  .omit({ managerId: true })
  .extend({ managerEmail: emailSchema.nullable() });
export type ImportedPerson = z.infer<typeof importedPersonSchema>;

export const getEmployeeImportTemplateContract = {
  name: 'getEmployeeImportTemplate',
  roles: ['hr'] as const,
  input: z.strictObject({ language: exportLanguageSchema }),
  output: exportedFileSchema,
  maxCallsPerMinute: 20,
};

export const previewEmployeeImportContract = {
  name: 'previewEmployeeImport',
  roles: ['hr'] as const,
  input: z.strictObject({
    base64: z
      .string()
      .max(Math.ceil(MAX_IMPORT_SIZE_BYTES / 3) * 4)
      .pipe(z.base64()),
  }),
  output: z.object({
    /** The people to create, each after their manager's batch. Empty when there is a problem. */
    batches: z.array(z.array(importedPersonSchema)),
    /** The rows whose address already belongs to someone in the company. */
    existingCount: z.number().int(),
    /** The new people whose allowance cell is empty. */
    defaultAllowanceCount: z.number().int(),
    problems: z.array(importProblemSchema),
    ignoredColumnNames: z.array(z.string()),
  }),
  timeoutSeconds: 120,
  maxCallsPerMinute: 20,
};
export type ImportPreview = z.infer<typeof previewEmployeeImportContract.output>;

export const importEmployeesContract = {
  name: 'importEmployees',
  roles: ['hr'] as const,
  input: z.strictObject({ people: z.array(importedPersonSchema).min(1).max(IMPORT_BATCH_SIZE) }),
  output: z.null(),
  timeoutSeconds: 120,
};

export const markInvitesSentContract = {
  name: 'markInvitesSent',
  roles: ['hr'] as const,
  input: z.strictObject({ employeeIds: z.array(idSchema).min(1).max(IMPORT_BATCH_SIZE) }),
  output: z.null(),
};
