import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/queries/queryResult';

import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export interface ScreenLoaderProps<Data> {
  title: string;
  result: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a pushed screen once its data has loaded. A modal uses FormLoader, which adds Cancel. */
export function ScreenLoader<Data>({
  title,
  result,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  if (result.data !== undefined) return children(result.data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryView result={result}>{children}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
