import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getLiveRecordKey } from '../queries/useLiveQuery';

/** Seeds the detail screen's query with a list's copy, so that it opens at once and offline. */
export function useOpenRequest(): (request: EmployeeRequest) => void {
  const queryClient = useQueryClient();
  return (request) => {
    queryClient.setQueryData(getLiveRecordKey('requests', request.id), request);
    router.push(`/requests/${request.id}`);
  };
}
