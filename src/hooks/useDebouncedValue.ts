import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Follows `value` once it has stopped changing, so that a search is not sent per keystroke. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
