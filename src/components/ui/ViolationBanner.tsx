import { type Violation, ViolationError } from '@larkshift/domain/violations/violation';
import type { ReactNode } from 'react';

import { ErrorBanner } from './Banner';

/** Explains and announces the rule that a form breaks. Renders nothing without one. */
export function ViolationBanner({ violation }: { violation: Violation | null }): ReactNode {
  return <ErrorBanner error={violation && new ViolationError(violation.code, violation.params)} />;
}
