import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { QueryResult } from '@/hooks/queries/queryResult';

import { ViewerPlaceholder } from './ViewerPlaceholder';

interface ViewerLoaderProps<Data> {
  title: string;
  /** The record that refers to the file. */
  result: QueryResult<Data>;
  children: (record: Data) => ReactNode;
}

export function ViewerLoader<Data>({
  title,
  result,
  children,
}: ViewerLoaderProps<Data>): ReactNode {
  if (result.status === 'ready' && result.data !== undefined) return children(result.data);
  return (
    <Screen title={title}>
      <ViewerPlaceholder result={result} />
    </Screen>
  );
}
