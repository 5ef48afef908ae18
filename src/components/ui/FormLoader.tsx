import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CancelFormButton } from './CancelFormButton';
import { ScreenLoader, type ScreenLoaderProps } from './ScreenLoader';

/** Renders a form once its data has loaded. A later query error keeps the form and its input. */
export function FormLoader<Data>(props: ScreenLoaderProps<Data>): ReactNode {
  return (
    <>
      {props.result.data === undefined && (
        <Stack.Screen options={{ headerLeft: () => <CancelFormButton /> }} />
      )}
      <ScreenLoader {...props} />
    </>
  );
}
