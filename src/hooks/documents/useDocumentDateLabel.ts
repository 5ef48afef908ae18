import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

import { capitalizeText } from '@/i18n/formatters';

import { useSession } from '../session/useSession';
import { useFormatters } from '../time/useFormatters';

/** The document's period, or else the day of its upload. */
export function useDocumentDateLabel({ period, uploadedAt }: EmployeeDocument): string {
  const { formatDate, formatMonth } = useFormatters();
  const { timezone } = useSession().company;
  return period
    ? capitalizeText(formatMonth(period))
    : formatDate(getLocalDate(uploadedAt, timezone));
}
