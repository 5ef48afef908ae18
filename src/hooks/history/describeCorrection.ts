import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { TFunction } from 'i18next';

import type { DayTimeFormatter } from './useDayTimeFormatter';

interface CorrectionFormat {
  timezone: string;
  formatDayTime: DayTimeFormatter;
}

interface CorrectionDescription {
  times: string;
  /** The reason, then who filed and who decided the correction, where they are known. */
  details: string[];
}

export function describeCorrection(
  t: TFunction,
  request: EmployeeRequest,
  { timezone, formatDayTime }: CorrectionFormat,
): CorrectionDescription {
  const { correction, startDate, note, status, filedByName, decidedByName, decidedAt } = request;
  const details = [t('requests.quotedNote', { note })];
  if (filedByName) details.push(t('requests.detail.filedBy', { name: filedByName }));
  if (decidedByName && decidedAt) {
    const date = getLocalDate(decidedAt, timezone);
    const decision = { name: decidedByName, date, time: formatDayTime(decidedAt, date) };
    details.push(
      t(status === 'approved' ? 'history.day.approvedBy' : 'history.day.declinedBy', decision),
    );
  }
  const times = correction
    ? `${formatDayTime(correction.start, startDate)} – ${formatDayTime(correction.end, startDate)}`
    : t('corrections.didNotWork');
  return { times, details };
}
