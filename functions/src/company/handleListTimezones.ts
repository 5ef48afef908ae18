import { getUtcOffsetMinutes } from '@larkshift/domain/time/wallClock';

import type { ServerContext } from '../core/context';

export async function handleListTimezones({
  now,
}: ServerContext): Promise<{ timezone: string; offsetMinutes: number }[]> {
  // V8's list holds regional zones only.
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((timezone) => ({
    timezone,
    offsetMinutes: getUtcOffsetMinutes(now, timezone),
  }));
}
