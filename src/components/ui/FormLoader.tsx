import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/queries/queryResult';

import { CancelFormButton } from './CancelFormButton';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormLoaderProps<Data> {
  title: string;
  result: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a form once its data has loaded. A later query error keeps the form and its input. */
export function FormLoader<Data>({ title, result, children }: FormLoaderProps<Data>): ReactNode {
  if (result.data !== undefined) return children(result.data);
  return (
    <Screen title={title}>
      <Stack.Screen options={{ headerLeft: () => <CancelFormButton /> }} />
      <ScrollContent>
        <QueryView result={result}>{children}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
