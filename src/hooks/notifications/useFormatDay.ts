import { addDaysToDate, getDateYear } from '@larkshift/domain/time/calendarDates';
import { useTranslation } from 'react-i18next';

import { capitalizeText } from '@/i18n/formatters';

import { useToday } from '../time/useCurrentTime';
import { useFormatters } from '../time/useFormatters';

/** Returns a formatter of past dates: "Today", "Yesterday", "Fri 8 Jan" or "8 Jan 2026". */
export function useFormatDay(): (date: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (date) => {
    if (date === today) return t('notifications.today');
    if (date === addDaysToDate(today, -1)) return t('notifications.yesterday');
    const isThisYear = getDateYear(date) === getDateYear(today);
    return capitalizeText(formatDate(date, isThisYear ? 'medium' : 'shortWithYear'));
  };
}
