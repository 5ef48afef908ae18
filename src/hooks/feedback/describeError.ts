import { type Violation, ViolationError } from '@larkshift/domain/violations/violation';

import { i18n } from '@/i18n/i18n';
import { OfflineError, UnreachableError } from '@/services/networkErrors';

export function describeViolation({ code, params }: Violation): string {
  return i18n.t(`violations.${code}`, { replace: params });
}

/** Returns text for the user. An error's own message is technical and is never shown. */
export function describeError(error: unknown): string {
  if (error instanceof ViolationError) return describeViolation(error.violation);
  if (error instanceof OfflineError) return i18n.t('common.offline.title');
  if (error instanceof UnreachableError) return i18n.t('common.errors.unreachable');
  return i18n.t('common.errors.unexpected');
}
