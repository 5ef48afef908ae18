import {
  type CloseBlockerList,
  listCloseBlockersContract,
} from '@larkshift/domain/timesheets/contracts';

import { callFunction } from '@/services/callFunction';

import type { QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';

export function useCloseBlockers(month: string): QueryResult<CloseBlockerList> {
  return useFetchedQuery(['closeBlockers', month], (backend) =>
    callFunction(backend, listCloseBlockersContract, { month }),
  );
}
