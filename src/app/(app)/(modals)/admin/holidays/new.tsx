import { getDateYear, getYearRange } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';

import { NewHolidayForm } from '@/components/screens/holidays/NewHolidayForm';
import { useHolidayParams } from '@/hooks/holidays/useHolidayParams';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function NewHolidayScreen(): ReactNode {
  const { year, centerId } = useHolidayParams();
  const today = useToday();
  const initialDate = getDateYear(today) === year ? today : getYearRange(year).startDate;
  return <NewHolidayForm initialDate={initialDate} initialCenterId={centerId} />;
}
