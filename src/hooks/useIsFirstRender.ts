import { useDeferredValue } from 'react';

/**
 * True in a component's first render, which React follows with a second at low priority. A screen
 * that shows its skeleton meanwhile opens without waiting for its content.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
