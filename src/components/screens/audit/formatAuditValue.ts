import type { AuditField, AuditValues } from '@larkshift/domain/audit/auditEntry';
import { companySchema } from '@larkshift/domain/company/company';
import { DOCUMENT_TYPES } from '@larkshift/domain/documents/employeeDocument';
import { ROLES } from '@larkshift/domain/employees/employee';
import {
  employeeRequestSchema,
  REQUEST_CATEGORIES,
} from '@larkshift/domain/requests/employeeRequest';

import type { Formatters } from '@/hooks/time/useFormatters';
import { capitalizeText, formatDuration } from '@/i18n/formatters';
import { formatTimezone } from '@/i18n/formatTimezone';
import { formatWeekdays } from '@/i18n/formatWeekdays';
import { i18n } from '@/i18n/i18n';

/** An entry outlives the app version that wrote it, so an unknown code is shown as it is. */
function translateCode<Code extends string>(
  text: string,
  codes: readonly Code[],
  translate: (code: Code) => string,
): string {
  const code = codes.find((candidate) => candidate === text);
  return code ? translate(code) : text;
}

function formatText(field: AuditField, text: string, formatters: Formatters): string {
  const { t } = i18n;
  switch (field) {
    case 'date':
    case 'startDate':
    case 'endDate':
      return formatters.formatDate(text, 'shortWithYear');
    case 'month':
      return capitalizeText(formatters.formatMonth(text));
    case 'timeRange':
      return text.replace(/\d\d:\d\d/g, formatters.formatTimeOfDay).replace(/\s*–\s*/g, ' – ');
    case 'timezone':
      return formatTimezone(text);
    case 'role':
      return translateCode(text, ROLES, (role) => t(`common.roles.${role}`));
    case 'category':
      return translateCode(text, REQUEST_CATEGORIES, (name) => t(`common.categories.${name}`));
    case 'documentType':
      return translateCode(text, DOCUMENT_TYPES, (type) => t(`documents.types.${type}`));
    case 'status':
      return translateCode(text, employeeRequestSchema.shape.status.options, (status) =>
        t(`requests.status.${status}`),
      );
    case 'locationPolicy':
      return translateCode(text, companySchema.shape.locationPolicy.options, (policy) =>
        t(`company.locationPolicies.${policy}.title`),
      );
    default:
      return text;
  }
}

function formatQuantity(field: AuditField, value: number, formatters: Formatters): string {
  switch (field) {
    case 'theoreticalMinutes':
    case 'workedMinutes':
      return formatDuration(value);
    case 'radiusM':
      return i18n.t('company.centers.meters', { value });
    case 'year':
      return String(value);
    default:
      return formatters.formatNumber(value);
  }
}

export function formatAuditValue(
  field: AuditField,
  value: Exclude<AuditValues[AuditField], undefined>,
  formatters: Formatters,
): string {
  if (value === null || value === '') return i18n.t('common.none');
  if (typeof value === 'boolean') return i18n.t(value ? 'audit.yes' : 'audit.no');
  if (typeof value === 'number') return formatQuantity(field, value, formatters);
  if (typeof value === 'string') return formatText(field, value, formatters);
  return formatWeekdays(formatters.language, value);
}
