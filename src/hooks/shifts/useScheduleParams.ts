import { dateSchema, idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';

/** The route's `date` and `employeeId` parameters. An invalid one counts as absent. */
export function useScheduleParams(): { date: string | undefined; employeeId: string | undefined } {
  const params = useLocalSearchParams();
  return {
    date: dateSchema.safeParse(params.date).data,
    employeeId: idSchema.safeParse(params.employeeId).data,
  };
}
