import { idSchema, yearSchema } from '@larkshift/domain/records/fieldSchemas';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { useLocalSearchParams } from 'expo-router';

import { useToday } from '../time/useCurrentTime';

/** The year and the center that a holiday route opens with. */
export function useHolidayParams(): { year: number; centerId: string | null } {
  const params = useLocalSearchParams();
  return {
    year: yearSchema.catch(getDateYear(useToday())).parse(Number(params.year)),
    centerId: idSchema.nullable().catch(null).parse(params.centerId),
  };
}
