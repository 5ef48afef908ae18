import { useIsFirstRender } from '../useIsFirstRender';
import type { QueryResult } from './queryResult';

/** Reports cached data as loading in the first render. */
export function useDeferredResult<Data>(result: QueryResult<Data>): QueryResult<Data> {
  const isDeferred = useIsFirstRender() && result.status === 'ready';
  return isDeferred ? { ...result, status: 'loading', data: undefined } : result;
}
