import type { Invitee } from '@larkshift/domain/employees/employeeDetails';
import {
  employeeFormSchema,
  type EmployeeFormValues,
} from '@larkshift/domain/employees/employeeForm';
import { type ViolationCode, ViolationError } from '@larkshift/domain/violations/violation';
import type { UseFormReturn } from 'react-hook-form';

import { describeError } from '../feedback/describeError';
import { useSchemaForm } from '../forms/useSchemaForm';

const FIELDS_BY_VIOLATION: Partial<Record<ViolationCode, keyof EmployeeFormValues>> = {
  email_in_use: 'email',
  employee_no_in_use: 'employeeNo',
};

export type EmployeeForm = UseFormReturn<EmployeeFormValues, unknown, Invitee>;

function findErrorField(error: unknown): keyof EmployeeFormValues | undefined {
  return error instanceof ViolationError ? FIELDS_BY_VIOLATION[error.violation.code] : undefined;
}

/** Shows a refusal that concerns one text field beside that field, and scrolls to it. */
export function showFieldError(form: EmployeeForm, error: unknown): void {
  const name = findErrorField(error);
  if (name) form.setError(name, { message: describeError(error) }, { shouldFocus: true });
}

/** Removes an error that showFieldError displays, so that the form does not show it twice. */
export function omitFieldError<Mutation extends { error: unknown }>(mutation: Mutation): Mutation {
  return findErrorField(mutation.error) ? { ...mutation, error: null } : mutation;
}

export function useEmployeeForm(initialValues: Invitee): EmployeeForm {
  // The schema is strict, and initialValues can be a whole employee record.
  return useSchemaForm(employeeFormSchema, {
    fullName: initialValues.fullName,
    email: initialValues.email,
    employeeNo: initialValues.employeeNo,
    position: initialValues.position,
    department: initialValues.department,
    role: initialValues.role,
    managerId: initialValues.managerId,
    defaultCenterId: initialValues.defaultCenterId,
    workWeekdays: initialValues.workWeekdays,
    annualLeaveDays: String(initialValues.annualLeaveDays),
  });
}
