import { z } from 'zod';

import { emailSchema, idSchema } from '../records/fieldSchemas';
import { employeeDetailsSchema, inviteeSchema } from './employeeDetails';

export const inviteEmployeeContract = {
  name: 'inviteEmployee',
  roles: ['hr'] as const,
  input: inviteeSchema.extend({ inviteId: idSchema }),
  output: z.object({ employeeId: idSchema }),
};

export const updateEmployeeContract = {
  name: 'updateEmployee',
  roles: ['hr'] as const,
  /** Takes the changed fields only, so that an edit does not undo a concurrent one. */
  input: z.strictObject({ employeeId: idSchema, changes: employeeDetailsSchema.partial() }),
  output: z.null(),
  timeoutSeconds: 60,
};

export const changeEmployeeEmailContract = {
  name: 'changeEmployeeEmail',
  roles: ['hr'] as const,
  input: z.strictObject({ employeeId: idSchema, email: emailSchema }),
  output: z.null(),
};

export const deactivateEmployeeContract = {
  name: 'deactivateEmployee',
  roles: ['hr'] as const,
  input: z.strictObject({ employeeId: idSchema, removesUpcomingShifts: z.boolean() }),
  output: z.null(),
  timeoutSeconds: 60,
};

export const reactivateEmployeeContract = {
  name: 'reactivateEmployee',
  roles: ['hr'] as const,
  input: z.strictObject({ employeeId: idSchema }),
  output: z.null(),
};
