import type { Employee } from '@larkshift/domain/employees/employee';
import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';

import { useEmployee } from '../employees/useEmployee';
import type { QueryResult } from '../queries/queryResult';

/** The employee that the route's employeeId names, else the user. */
export function useViewedEmployee(): QueryResult<Employee> {
  return useEmployee(idSchema.safeParse(useLocalSearchParams().employeeId).data);
}
