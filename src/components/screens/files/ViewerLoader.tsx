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
  result: { status, data, retry },
  children,
}: ViewerLoaderProps<Data>): ReactNode {
  if (status === 'ready' && data !== undefined) return children(data);
  // The security rules answer a read of a deleted record with an error.
  const isUnavailable = status === 'error';
  return (
    <Screen title={title} showsOfflineNotice={false}>
      <ViewerPlaceholder
        result={
          isUnavailable
            ? { status: 'ready', data: null, retry }
            : { status, data: undefined, retry }
        }
      />
    </Screen>
  );
}
