import type { z } from 'zod';

import { createNumberTextSchema } from '../records/createNumberTextSchema';
import { employeeSchema } from './employee';
import { type EmployeeDetails, employeeDetailsSchema, inviteeSchema } from './employeeDetails';

export const employeeFormSchema = inviteeSchema.extend({
  annualLeaveDays: createNumberTextSchema(employeeSchema.shape.annualLeaveDays),
});
export type EmployeeFormValues = z.input<typeof employeeFormSchema>;

export function selectChangedDetails(
  previous: EmployeeDetails,
  current: EmployeeDetails,
): Partial<EmployeeDetails> {
  const changedEntries = employeeDetailsSchema
    .keyof()
    .options.filter((name) => JSON.stringify(previous[name]) !== JSON.stringify(current[name]))
    .map((name) => [name, current[name]]);
  return employeeDetailsSchema.partial().parse(Object.fromEntries(changedEntries));
}
