import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { cancelRequest } from '@/services/requests.service';

import type { QueryResult } from '../queries/queryResult';
import { getLiveRecordKey, useLiveRecord } from '../queries/useLiveQuery';
import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';

export function useRequest(requestId: string): QueryResult<EmployeeRequest> {
  return useLiveRecord('requests', requestId);
}

/** Hands the detail screen the copy that a list holds, so that it opens at once and offline. */
export function useOpenRequest(): (request: EmployeeRequest) => void {
  const queryClient = useQueryClient();
  return (request) => {
    queryClient.setQueryData(getLiveRecordKey('requests', request.id), request);
    router.push(`/requests/${request.id}`);
  };
}

export function useCancelRequest(): ServerMutation<string, void> {
  return useServerMutation(cancelRequest);
}
