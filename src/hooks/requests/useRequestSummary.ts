import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../time/useFormatters';
import { useToday } from '../time/useCurrentTime';

const MAX_NOTE_PREVIEW_LENGTH = 60;

function truncateNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('');
  return characters.length > MAX_NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

/** One line on what a request asks for, such as "18 – 19 Feb · 2 days". */
export function useRequestSummary(request: EmployeeRequest, style: 'short' | 'long'): string {
  const { t } = useTranslation();
  const { formatDateRange, formatTimeRange } = useFormatters();
  const currentYear = getDateYear(useToday());
  const { category, startDate, endDate, correction } = request;
  if (category === 'documentation') return truncateNote(request.note);

  const isCurrentYear = [startDate, endDate].every((date) => getDateYear(date) === currentYear);
  const dates = formatDateRange(request, isCurrentYear ? style : 'shortWithYear');
  if (category === 'correction') {
    return `${dates} · ${correction ? formatTimeRange(correction) : t('requests.didNotWork')}`;
  }
  if (!request.verified) return dates;
  const isHalfDay = request.halfDay && request.days > 0;
  const length = isHalfDay ? t('requests.halfDay') : t('common.dayCount', { count: request.days });
  return `${dates} · ${length}`;
}
