import { type Violation, ViolationError } from './violation';

export function assertNoViolation(violation: Violation | null): void {
  if (violation) throw new ViolationError(violation.code, violation.params);
}
