import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';

/** Returns a function that gives server time, estimated from the phone's clock. */
export function useServerClock(): () => number {
  const { getDeviceTime } = useDependencies();
  const { serverOffsetMs } = useSession();
  return useCallback(() => getDeviceTime() + serverOffsetMs, [getDeviceTime, serverOffsetMs]);
}

/** Evaluates `read` each minute and on return to the foreground; renders only on a change. */
function useMinuteValue<Value>(read: () => Value): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const refreshValue = (): void => setValue(read());
    refreshValue();
    const timer = setInterval(refreshValue, MINUTE_MS);
    const subscription = AppState.addEventListener('change', refreshValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [read]);
  return value;
}

/** Server time, at most one minute old. */
export function useNow(): number {
  return useMinuteValue(useServerClock());
}

/** Today's date in the company's timezone. */
export function useToday(): string {
  const getNow = useServerClock();
  const { timezone } = useSession().company;
  return useMinuteValue(useCallback(() => getLocalDate(getNow(), timezone), [getNow, timezone]));
}
